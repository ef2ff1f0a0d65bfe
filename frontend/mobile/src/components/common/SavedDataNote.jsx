import { isStale } from '@badlo/domain/staleness';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Tag } from './Tag';

/** Says how old a query's data is when it is stale or could not be refreshed. */
export function SavedDataNote({ query }) {
  const { t } = useTranslation();
  const { nowMs, formatAge } = useFormatters();
  const isOutdated = query.error || isStale(query.fetchedAtMs ?? null, nowMs);
  if (!query.data || !isOutdated) return null;

  const label = query.fetchedAtMs
    ? t('common.savedData', { age: formatAge(query.fetchedAtMs) })
    : t('common.notRefreshed');
  return <Tag tone="warning" icon="history" label={label} />;
}

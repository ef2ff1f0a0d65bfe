import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Tag } from './Tag';

/** Says how old a query's data is when it could not be refreshed. */
export function SavedDataNote({ query }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  if (!query.error || !query.data) return null;

  const label = query.fetchedAtMs
    ? t('common.savedData', { age: formatAge(query.fetchedAtMs) })
    : t('common.notRefreshed');
  return <Tag tone="warning" icon="history" label={label} />;
}

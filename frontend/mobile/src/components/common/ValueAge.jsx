import { isStale } from '@badlo/domain/staleness';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Caption } from './Caption';
import { Row } from './Row';
import { Tag } from './Tag';

/** The age of a live value, with the "stale" badge after five minutes. */
export function ValueAge({ updatedAt, style }) {
  const { t } = useTranslation();
  const { nowMs, formatAge } = useFormatters();

  return (
    <Row wrap style={style}>
      <Caption>
        {updatedAt ? formatAge(updatedAt) : t('common.neverReported')}
      </Caption>
      {isStale(updatedAt, nowMs) && (
        <Tag
          tone="warning"
          icon="clock-alert-outline"
          label={t('common.stale')}
        />
      )}
    </Row>
  );
}

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { translateError } from '../../locales/translateError';
import { selectIsOnline } from '../../store/slices/connectivity';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { LoadingBlocks } from './LoadingBlocks';

/** Stands where a query has no data yet: loading, offline or failed. */
export function QueryPlaceholder({ query }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

  if (!isOnline)
    return (
      <EmptyState
        icon="wifi-off"
        title={t('common.needsConnection')}
        hint={t('common.notSaved')}
      />
    );
  if (!query.error) return <LoadingBlocks />;
  return (
    <EmptyState
      icon="cloud-alert"
      title={t('common.loadFailed')}
      hint={translateError(t, query.error)}
    >
      <ActionButton
        variant="tonal"
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

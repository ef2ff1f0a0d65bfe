import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Caption } from '../../components/common/Caption';
import { EmptyState } from '../../components/common/EmptyState';
import { OnlineButton } from '../../components/common/OnlineButton';
import { PagedList } from '../../components/common/PagedList';
import { OutboxItem } from '../../components/issue/OutboxItem';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useRuntime } from '../../hooks/useRuntime';
import {
  selectOutboxItems,
  selectSendingItemId,
} from '../../store/slices/offline';

export function Outbox() {
  const { t } = useTranslation();
  const { outboxSender } = useRuntime();
  const items = useSelector(selectOutboxItems);
  const isSending = useSelector(selectSendingItemId) !== null;
  const hasWaitingItems = items.some(item => !item.refusal);
  const footer = (
    <OnlineButton
      icon="send"
      label={t('outbox.sendNow')}
      isBusy={isSending}
      onPress={outboxSender.sendItems}
    />
  );

  return (
    <ScreenLayout
      isList
      title={t('outbox.title')}
      footer={hasWaitingItems ? footer : null}
    >
      <PagedList
        query={{ data: items, refetch: outboxSender.sendItems }}
        header={
          hasWaitingItems && (
            <Caption variant="bodyMedium">{t('outbox.hint')}</Caption>
          )
        }
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title={t('outbox.emptyTitle')}
            hint={t('outbox.emptyHint')}
          />
        }
        renderItem={item => <OutboxItem item={item} />}
      />
    </ScreenLayout>
  );
}

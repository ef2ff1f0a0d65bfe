import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import { getOutboxStatus } from '../../hooks/useIssues';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { getCorrectionDraftKey } from '../../offline/drafts';
import { selectSendingItemId } from '../../store/slices/offline';
import { ActionButton } from '../common/ActionButton';
import { Caption } from '../common/Caption';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ErrorCallout } from '../common/ErrorCallout';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { IssueStatusTag } from './IssueStatusTag';
import { RefusedNoteForm } from './RefusedNoteForm';

function RefusalActions({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, outbox, submitItem } = useRuntime();
  const { runTask, error } = useTask();
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardItem() {
    await drafts.removeDraft(getCorrectionDraftKey(item.id));
    await outbox.discardItem(item);
  }

  return (
    <>
      <ErrorCallout error={error ?? item.refusal} />
      {item.kind === 'report' ? (
        <ActionButton
          icon="pencil"
          label={t('outbox.correct')}
          onPress={() =>
            navigation.navigate('ReportIssue', {
              vehicle: item.vehicle,
              refusedItem: item,
            })
          }
        />
      ) : (
        <RefusedNoteForm
          text={item.body.text}
          onSubmit={values =>
            runTask(() =>
              submitItem({ ...item, body: { ...item.body, ...values } }),
            )
          }
        />
      )}
      <ActionButton
        variant="text"
        icon="trash-can-outline"
        label={t('outbox.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('outbox.discardQuestion')}
          message={t(`outbox.discardEffects.${item.kind}`, item.vehicle)}
          confirmLabel={t('outbox.discard')}
          onConfirm={() => runTask(discardItem)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function OutboxItem({ item }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const isSending = useSelector(selectSendingItemId) === item.id;
  const { kind, body, photoIds, uploadedPhotoIds } = item;

  return (
    <Panel>
      <Row wrap spread>
        <Text variant="titleMedium">
          {kind === 'report'
            ? t(`issues.categories.${body.category}`)
            : t('issues.note')}
        </Text>
        {isSending ? (
          <Tag icon="progress-upload" label={t('outbox.sending')} />
        ) : (
          <IssueStatusTag status={getOutboxStatus(item)} />
        )}
      </Row>
      <Text numberOfLines={3}>{body.description ?? body.text}</Text>
      <Caption>{`${item.vehicle.registration} · ${formatAge(item.queuedAt)}`}</Caption>
      {photoIds.length > 0 && (
        <Caption>
          {t('outbox.photoProgress', {
            sent: uploadedPhotoIds.length,
            total: photoIds.length,
          })}
        </Caption>
      )}
      {item.refusal ? <RefusalActions item={item} /> : null}
    </Panel>
  );
}

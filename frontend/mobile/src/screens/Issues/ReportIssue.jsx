import { ISSUE_CATEGORIES } from '@badlo/domain/enums';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../components/common/ActionButton';
import { Callout } from '../../components/common/Callout';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { ErrorCallout } from '../../components/common/ErrorCallout';
import { LongTextField } from '../../components/common/LongTextField';
import { PickerField } from '../../components/common/PickerField';
import { LocationStatus } from '../../components/issue/LocationStatus';
import { PhotoField } from '../../components/issue/PhotoField';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { VehicleLink } from '../../components/vehicle/VehicleLink';
import { useFinish } from '../../hooks/useFinish';
import { useOpenIssues } from '../../hooks/useIssues';
import { useReportDraft } from '../../hooks/useReportDraft';
import { useTask } from '../../hooks/useTask';
import { selectIsOnline } from '../../store/slices/connectivity';

function OpenIssuesReminder({ vehicleId, reportId }) {
  const { t } = useTranslation();
  const openIssues = useOpenIssues(vehicleId).filter(
    ({ id }) => id !== reportId,
  );
  const categories = [
    ...new Set(
      openIssues.map(({ category }) => t(`issues.categories.${category}`)),
    ),
  ].join(', ');
  return categories ? (
    <Callout message={t('report.alreadyOpen', { categories })} />
  ) : null;
}

export function ReportIssue({ route }) {
  const { t } = useTranslation();
  const finishTask = useFinish();
  const isOnline = useSelector(selectIsOnline);
  const draft = useReportDraft(route.params);
  const submission = useTask();
  const photoTask = useTask();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isCorrection = Boolean(route.params.refusedItem);
  const { form, vehicle } = draft;

  async function submitReport(values) {
    await draft.submitReport(values);
    finishTask(isOnline ? t('report.saved') : t('report.queued'));
  }

  async function discardDraft() {
    await draft.discardDraft();
    finishTask(t('report.discarded'));
  }

  const categoryOptions = ISSUE_CATEGORIES.map(value => ({
    value,
    label: t(`issues.categories.${value}`),
  }));
  const discardAction = {
    icon: 'trash-can-outline',
    label: t('report.discard'),
    onPress: () => setIsConfirmingDiscard(true),
  };
  const footer = (
    <>
      <ErrorCallout error={submission.error} />
      <ActionButton
        icon="send"
        label={isCorrection ? t('outbox.sendAgain') : t('report.submit')}
        disabled={photoTask.isRunning}
        isBusy={submission.isRunning}
        onPress={() => submission.runTask(form.handleSubmit(submitReport))}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t('actions.report')}
      titleAction={isCorrection ? null : discardAction}
      footer={footer}
    >
      <VehicleLink {...vehicle} />
      <OpenIssuesReminder vehicleId={vehicle.id} reportId={draft.id} />
      <PickerField
        control={form.control}
        name="category"
        label={t('report.category')}
        options={[
          { value: '', label: t('report.chooseCategory') },
          ...categoryOptions,
        ]}
        onChange={draft.saveDraft}
      />
      <LongTextField
        control={form.control}
        name="description"
        label={t('report.description')}
        onChangeText={draft.saveDraft}
      />
      <PhotoField
        photoIds={draft.photoIds}
        isAdding={photoTask.isRunning}
        error={photoTask.error}
        onAdd={source => photoTask.runTask(() => draft.addPhoto(source))}
        onRemove={draft.removePhoto}
      />
      {!isCorrection && <LocationStatus />}
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t('outbox.discardQuestion')}
          message={t('outbox.discardEffects.report', vehicle)}
          confirmLabel={t('outbox.discard')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScreenLayout>
  );
}

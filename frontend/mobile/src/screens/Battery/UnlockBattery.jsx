import { UNLOCK_REASONS } from '@badlo/domain/enums';
import { unlockFormSchema } from '@badlo/domain/schemas/roadside';
import { listUnlockableSlots } from '@badlo/domain/vehicleActions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SlotOptions } from '../../components/battery/SlotOptions';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { OnlineButton } from '../../components/common/OnlineButton';
import { PickerField } from '../../components/common/PickerField';
import { TaskLayout } from '../../components/vehicle/TaskLayout';
import { VehicleIdentity } from '../../components/vehicle/VehicleIdentity';
import { VehicleTask } from '../../components/vehicle/VehicleTask';
import { useCommand } from '../../hooks/useCommand';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSlotChoice } from '../../hooks/useSlotChoice';
import { useTask } from '../../hooks/useTask';

function UnlockForm({ title, vehicle }) {
  const { t } = useTranslation();
  const finishTask = useFinish();
  const { runTask, error } = useTask();
  const { sendCommand, progress } = useCommand(vehicle.id);
  const slots = listUnlockableSlots(vehicle);
  const [choice, chooseSlot] = useSlotChoice(slots);
  const form = useSchemaForm(unlockFormSchema, { reason: 'swap' });
  // Fixed when the question is asked, so that a poll cannot change what is confirmed.
  const [request, setRequest] = useState(null);

  const askToConfirm = form.handleSubmit(({ reason }) =>
    setRequest({ slot: choice.slot, targetId: choice.battery.serial, reason }),
  );

  async function unlockBattery() {
    await sendCommand({ type: 'unlock', ...request });
    finishTask(t('unlock.done', { slot: request.slot }));
  }

  const footer = (
    <OnlineButton
      icon="lock-open-variant"
      label={t('unlock.submit')}
      disabled={!choice}
      onPress={askToConfirm}
    />
  );

  return (
    <TaskLayout
      title={title}
      vehicle={vehicle}
      progress={progress}
      error={error}
      footer={footer}
    >
      <SlotOptions slots={slots} value={choice?.slot} onChange={chooseSlot} />
      <PickerField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        options={UNLOCK_REASONS.map(value => ({
          value,
          label: t(`unlock.reasons.${value}`),
        }))}
      />
      {request ? (
        <ConfirmSheet
          title={t('unlock.question', { slot: request.slot })}
          message={t('unlock.warning', { serial: request.targetId })}
          confirmLabel={t('unlock.confirm')}
          onConfirm={() => runTask(unlockBattery)}
          onClose={() => setRequest(null)}
        >
          <VehicleIdentity vehicle={vehicle} />
        </ConfirmSheet>
      ) : null}
    </TaskLayout>
  );
}

export function UnlockBattery() {
  const { t } = useTranslation();
  return <VehicleTask title={t('actions.unlock')} Form={UnlockForm} />;
}

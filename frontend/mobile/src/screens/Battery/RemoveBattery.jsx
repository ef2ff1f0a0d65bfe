import {
  optionalReasonSchema,
  REMOVAL_STATUSES,
  requiredReasonSchema,
} from '@badlo/domain/schemas/roadside';
import { listRemovableSlots } from '@badlo/domain/vehicleActions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SlotOptions } from '../../components/battery/SlotOptions';
import { Callout } from '../../components/common/Callout';
import { OnlineButton } from '../../components/common/OnlineButton';
import { OptionList } from '../../components/common/OptionList';
import { TextField } from '../../components/common/TextField';
import { TaskLayout } from '../../components/vehicle/TaskLayout';
import { VehicleTask } from '../../components/vehicle/VehicleTask';
import { useBatteryRemoval } from '../../hooks/useBatteryRemoval';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSlotChoice } from '../../hooks/useSlotChoice';
import { useTask } from '../../hooks/useTask';
import { selectRole } from '../../store/slices/session';

function RemovalForm({ title, vehicle }) {
  const { t } = useTranslation();
  const finishTask = useFinish();
  const { runTask, isRunning, error } = useTask();
  const removeBattery = useBatteryRemoval(vehicle.id);
  const slots = listRemovableSlots(vehicle, useSelector(selectRole));
  const [choice, chooseSlot] = useSlotChoice(slots);
  const [status, setStatus] = useState('in_transit');
  const isLocked = choice?.battery.lockState === 'locked';
  const form = useSchemaForm(
    isLocked ? requiredReasonSchema : optionalReasonSchema,
    { reason: '' },
  );

  async function saveRemoval({ reason }) {
    const { serial } = choice.battery;
    await removeBattery({ serial, status, reason });
    finishTask(t('removal.done', { serial }));
  }

  const footer = (
    <OnlineButton
      icon="battery-minus"
      label={t('removal.submit')}
      disabled={!choice}
      isBusy={isRunning}
      onPress={() => runTask(form.handleSubmit(saveRemoval))}
    />
  );

  return (
    <TaskLayout title={title} vehicle={vehicle} error={error} footer={footer}>
      <SlotOptions slots={slots} value={choice?.slot} onChange={chooseSlot} />
      {isLocked && (
        <Callout
          tone="warning"
          icon="lock-alert"
          message={t('removal.lockedWarning')}
        />
      )}
      <OptionList
        label={t('removal.condition')}
        options={REMOVAL_STATUSES.map(value => ({
          value,
          label: t(`removal.conditions.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={isLocked ? undefined : t('common.optional')}
      />
    </TaskLayout>
  );
}

export function RemoveBattery() {
  const { t } = useTranslation();
  return <VehicleTask title={t('actions.remove')} Form={RemovalForm} />;
}

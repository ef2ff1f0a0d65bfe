import { vehicleStatusSchema } from '@badlo/domain/schemas/roadside';
import {
  listNextStatuses,
  VEHICLE_TRANSITIONS,
} from '@badlo/domain/statusTransitions';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Fact } from '../../components/common/Fact';
import { OnlineButton } from '../../components/common/OnlineButton';
import { OptionList } from '../../components/common/OptionList';
import { TextField } from '../../components/common/TextField';
import { TaskLayout } from '../../components/vehicle/TaskLayout';
import { VehicleTask } from '../../components/vehicle/VehicleTask';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { useChangeVehicleMutation } from '../../services/vehicles';
import { selectRole } from '../../store/slices/session';

function StatusForm({ title, vehicle }) {
  const { t } = useTranslation();
  const finishTask = useFinish();
  const { runTask, isRunning, error } = useTask();
  const [changeVehicle] = useChangeVehicleMutation();
  const statuses = listNextStatuses(
    VEHICLE_TRANSITIONS,
    vehicle.status,
    useSelector(selectRole),
  );
  const form = useSchemaForm(vehicleStatusSchema, {
    status: statuses[0],
    reason: '',
  });
  const { field } = useController({ control: form.control, name: 'status' });

  async function saveStatus({ status, reason }) {
    await changeVehicle({ id: vehicle.id, status, reason }).unwrap();
    finishTask(t('status.saved', { status: t(`vehicle.statuses.${status}`) }));
  }

  const options = statuses.map(value => ({
    value,
    label: t(`vehicle.statuses.${value}`),
    hint: t(`status.hints.${value}`),
  }));
  const footer = (
    <OnlineButton
      label={t('status.save')}
      disabled={!statuses.includes(field.value)}
      isBusy={isRunning}
      onPress={() => runTask(form.handleSubmit(saveStatus))}
    />
  );

  return (
    <TaskLayout title={title} vehicle={vehicle} error={error} footer={footer}>
      <Fact
        label={t('status.current')}
        value={t(`vehicle.statuses.${vehicle.status}`)}
      />
      <OptionList
        label={t('status.new')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
      />
    </TaskLayout>
  );
}

export function ChangeStatus() {
  const { t } = useTranslation();
  return <VehicleTask title={t('actions.changeStatus')} Form={StatusForm} />;
}

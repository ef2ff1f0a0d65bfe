import { toIndianDay } from '@badlo/domain/days';
import { findRedeploymentProblem } from '@badlo/domain/redeployment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/common/Caption';
import { DayField } from '../../components/common/DayField';
import { OnlineButton } from '../../components/common/OnlineButton';
import { TaskLayout } from '../../components/vehicle/TaskLayout';
import { VehicleTask } from '../../components/vehicle/VehicleTask';
import { useFinish } from '../../hooks/useFinish';
import { useFormatters } from '../../hooks/useFormatters';
import { useTask } from '../../hooks/useTask';
import { useChangeVehicleMutation } from '../../services/vehicles';

function RedeploymentForm({ title, vehicle }) {
  const { t } = useTranslation();
  const finishTask = useFinish();
  const { nowMs, formatDate } = useFormatters();
  const { runTask, isRunning, error } = useTask();
  const [changeVehicle] = useChangeVehicleMutation();
  const today = toIndianDay(nowMs);
  const [day, setDay] = useState(
    vehicle.redeploymentDate > today ? vehicle.redeploymentDate : today,
  );
  const problem = findRedeploymentProblem(day, nowMs);

  async function saveDate() {
    await changeVehicle({ id: vehicle.id, redeploymentDate: day }).unwrap();
    finishTask(t('redeployment.saved', { date: formatDate(day) }));
  }

  const footer = (
    <OnlineButton
      label={t('redeployment.save')}
      disabled={Boolean(problem)}
      isBusy={isRunning}
      onPress={() => runTask(saveDate)}
    />
  );

  return (
    <TaskLayout title={title} vehicle={vehicle} error={error} footer={footer}>
      <DayField
        label={t('vehicle.redeploymentDate')}
        day={day}
        minimumDay={today}
        error={problem}
        onChange={setDay}
      />
      <Caption variant="bodyMedium">{t('redeployment.hint')}</Caption>
    </TaskLayout>
  );
}

export function SetRedeploymentDate() {
  const { t } = useTranslation();
  return <VehicleTask title={t('actions.redeploy')} Form={RedeploymentForm} />;
}

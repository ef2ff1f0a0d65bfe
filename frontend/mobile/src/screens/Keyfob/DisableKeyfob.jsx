import { requiredReasonSchema } from '@badlo/domain/schemas/roadside';
import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { OnlineButton } from '../../components/common/OnlineButton';
import { TextField } from '../../components/common/TextField';
import { TaskLayout } from '../../components/vehicle/TaskLayout';
import { VehicleTask } from '../../components/vehicle/VehicleTask';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { useDisableKeyfobMutation } from '../../services/keyfobs';

function DisableForm({ title, vehicle }) {
  const { t } = useTranslation();
  const { uid } = useRoute().params;
  const finishTask = useFinish();
  const { runTask, isRunning, error } = useTask();
  const [disableKeyfob] = useDisableKeyfobMutation();
  const form = useSchemaForm(requiredReasonSchema, { reason: '' });

  async function saveDisabling({ reason }) {
    await disableKeyfob({ uid, reason }).unwrap();
    finishTask(t('keyfob.disabled', { uid }));
  }

  const footer = (
    <OnlineButton
      variant="danger"
      icon="key-remove"
      label={t('keyfob.disable')}
      isBusy={isRunning}
      onPress={() => runTask(form.handleSubmit(saveDisabling))}
    />
  );

  return (
    <TaskLayout title={title} vehicle={vehicle} error={error} footer={footer}>
      <Callout tone="warning" message={t('keyfob.disableEffect', { uid })} />
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t('keyfob.reasonHint')}
      />
    </TaskLayout>
  );
}

export function DisableKeyfob() {
  const { t } = useTranslation();
  return <VehicleTask title={t('keyfob.disableTitle')} Form={DisableForm} />;
}

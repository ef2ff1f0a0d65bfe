import { KEYFOB_SOURCES } from '@badlo/domain/enums';
import { keyfobValidationSchema } from '@badlo/domain/schemas/roadside';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { OnlineButton } from '../../components/common/OnlineButton';
import { OptionList } from '../../components/common/OptionList';
import {
  IDENTIFIER_INPUT_PROPS,
  TextField,
} from '../../components/common/TextField';
import { TaskLayout } from '../../components/vehicle/TaskLayout';
import { VehicleIdentity } from '../../components/vehicle/VehicleIdentity';
import { VehicleTask } from '../../components/vehicle/VehicleTask';
import { useFinish } from '../../hooks/useFinish';
import { useKeyfobProvisioning } from '../../hooks/useKeyfobProvisioning';
import { useScanner } from '../../hooks/useScanner';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { useValidateKeyfobMutation } from '../../services/keyfobs';

function ValidationResult({ keyfob }) {
  const { t } = useTranslation();
  return (
    <>
      <Callout
        tone="success"
        message={t('keyfob.valid', {
          uid: keyfob.uid,
          source: t(`keyfob.sources.${keyfob.source}`),
        })}
      />
      {keyfob.warnings.map(warning => (
        <Callout
          key={warning}
          tone="warning"
          message={t(`keyfob.warnings.${warning}`)}
        />
      ))}
    </>
  );
}

function ProvisionForm({ title, vehicle }) {
  const { t } = useTranslation();
  const finishTask = useFinish();
  const { runTask, clearError, isRunning, error } = useTask();
  const { activeUid, isLeftWithoutFob, progress, provisionKeyfob } =
    useKeyfobProvisioning(vehicle);
  const [validateKeyfob, { data: keyfob, reset: resetValidation }] =
    useValidateKeyfobMutation();
  const [uidToReplace, setUidToReplace] = useState(null);
  const form = useSchemaForm(keyfobValidationSchema, {
    uid: '',
    source: 'own',
  });
  const { field: source } = useController({
    control: form.control,
    name: 'source',
  });

  function clearValidation() {
    resetValidation();
    clearError();
  }

  const openScanner = useScanner('keyfob', code => {
    clearValidation();
    form.setValue('uid', code, { shouldValidate: true });
  });

  const validateUid = () =>
    runTask(form.handleSubmit(values => validateKeyfob(values).unwrap()));

  const finishProvisioning = () =>
    finishTask(t('keyfob.provisioned', { uid: keyfob.uid }));

  async function submitKeyfob() {
    await provisionKeyfob(keyfob.uid, uidToReplace);
    finishProvisioning();
  }

  function startProvisioning() {
    // A late confirmation may have activated this very fob, which must not be replaced by itself.
    if (activeUid === keyfob.uid) finishProvisioning();
    else if (activeUid) setUidToReplace(activeUid);
    else runTask(submitKeyfob);
  }

  const footer = keyfob ? (
    <OnlineButton
      icon="key-plus"
      label={t('keyfob.provision')}
      isBusy={isRunning}
      onPress={startProvisioning}
    />
  ) : (
    <OnlineButton
      icon="check-decagram"
      label={t('keyfob.validate')}
      isBusy={isRunning}
      onPress={validateUid}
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
      {isLeftWithoutFob && !isRunning ? (
        <Callout
          tone="warning"
          icon="key-remove"
          message={t('keyfob.leftWithoutFob')}
        />
      ) : null}
      <TextField
        {...IDENTIFIER_INPUT_PROPS}
        control={form.control}
        name="uid"
        label={t('keyfob.uid')}
        action={{
          icon: 'qrcode-scan',
          label: t('keyfob.scan'),
          onPress: openScanner,
        }}
        onChangeText={clearValidation}
        onSubmitEditing={validateUid}
      />
      {keyfob ? (
        <ValidationResult keyfob={keyfob} />
      ) : (
        <OptionList
          label={t('keyfob.source')}
          options={KEYFOB_SOURCES.map(value => ({
            value,
            label: t(`keyfob.sources.${value}`),
          }))}
          value={source.value}
          onChange={source.onChange}
        />
      )}
      {uidToReplace ? (
        <ConfirmSheet
          isDestructive
          title={t('keyfob.replaceQuestion')}
          message={t('keyfob.replaceEffect', {
            oldUid: uidToReplace,
            uid: keyfob.uid,
          })}
          confirmLabel={t('keyfob.replace')}
          onConfirm={() => runTask(submitKeyfob)}
          onClose={() => setUidToReplace(null)}
        >
          <VehicleIdentity vehicle={vehicle} />
        </ConfirmSheet>
      ) : null}
    </TaskLayout>
  );
}

export function ProvisionKeyfob() {
  const { t } = useTranslation();
  return <VehicleTask title={t('actions.provision')} Form={ProvisionForm} />;
}

import {
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@badlo/domain/schemas/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/common/ActionButton';
import { Callout } from '../../components/common/Callout';
import { EmailField } from '../../components/common/EmailField';
import { ErrorCallout } from '../../components/common/ErrorCallout';
import { OptionList } from '../../components/common/OptionList';
import { PasswordField } from '../../components/common/PasswordField';
import { TextField } from '../../components/common/TextField';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { showToast } from '../../components/layout/ToastHost';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import {
  useRequestCodeMutation,
  useSetPasswordMutation,
} from '../../services/passwords';

export function SetPassword({ route }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { runTask, isRunning, error } = useTask();
  const [requestCode, { isSuccess: wasCodeRequested }] =
    useRequestCodeMutation();
  const [setPassword, lastAttempt] = useSetPasswordMutation();
  const [via, setVia] = useState('email');
  const [hasCode, setHasCode] = useState(false);
  const form = useSchemaForm(newPasswordSchema, {
    email: route.params.email,
    code: '',
    password: '',
  });

  async function sendCode() {
    if (!(await form.trigger('email'))) return;
    await requestCode({ email: form.getValues('email'), via }).unwrap();
    setHasCode(true);
  }

  async function savePassword({ email, code, password }) {
    // A code works once, so a retry after a failed sign-in must not send it again.
    const isCodeUsed =
      lastAttempt.isSuccess && lastAttempt.originalArgs.code === code;
    if (!isCodeUsed) {
      await setPassword({ email, code, password }).unwrap();
      showToast(t('access.passwordSaved'));
    }
    await session.signIn({ email, password });
  }

  const footer = (
    <>
      <ErrorCallout error={error} />
      <ActionButton
        label={hasCode ? t('access.savePassword') : t('access.sendCode')}
        isBusy={isRunning}
        onPress={() =>
          runTask(hasCode ? form.handleSubmit(savePassword) : sendCode)
        }
      />
    </>
  );

  return (
    <ScreenLayout title={t('access.setPassword')} footer={footer}>
      {!hasCode && <Text variant="bodyLarge">{t('access.codeIntro')}</Text>}
      {hasCode && wasCodeRequested ? (
        <Callout icon="email-fast" message={t('access.codeSent')} />
      ) : null}
      <EmailField control={form.control} />
      {hasCode ? (
        <>
          <TextField
            control={form.control}
            name="code"
            label={t('access.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <PasswordField
            control={form.control}
            label={t('access.newPassword')}
            hint={t('access.passwordHint', { min: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
          />
        </>
      ) : (
        <OptionList
          label={t('access.sendBy')}
          options={[
            { value: 'email', label: t('access.byEmail') },
            {
              value: 'sms',
              label: t('access.bySms'),
              hint: t('access.bySmsHint'),
            },
          ]}
          value={via}
          onChange={setVia}
        />
      )}
      <ActionButton
        variant="text"
        label={hasCode ? t('access.needCode') : t('access.haveCode')}
        onPress={() => setHasCode(!hasCode)}
      />
    </ScreenLayout>
  );
}

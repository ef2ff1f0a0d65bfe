import { signInSchema } from '@badlo/domain/schemas/auth';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../components/common/ActionButton';
import { Callout } from '../../components/common/Callout';
import { EmailField } from '../../components/common/EmailField';
import { ErrorCallout } from '../../components/common/ErrorCallout';
import { PasswordField } from '../../components/common/PasswordField';
import { BrandMark } from '../../components/layout/BrandMark';
import { LanguageButton } from '../../components/layout/LanguageButton';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { spacing } from '../../config/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { selectSession } from '../../store/slices/session';

function Welcome() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.welcome}>
      <LanguageButton style={styles.language} />
      <BrandMark size={64} />
      <Text
        variant="headlineLarge"
        role="heading"
        style={[styles.name, { color: colors.onPrimary }]}
      >
        {t('common.appName')}
      </Text>
      <Text variant="bodyLarge" style={{ color: colors.onPrimaryMuted }}>
        {t('access.tagline')}
      </Text>
    </View>
  );
}

export function SignIn({ navigation }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { wasRevoked } = useSelector(selectSession);
  const { runTask, isRunning, error } = useTask();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const signIn = () =>
    runTask(form.handleSubmit(credentials => session.signIn(credentials)));

  const footer = (
    <>
      <ErrorCallout error={error}>
        {error?.code === 'not_authorised' && (
          <Text>{t('access.notAuthorisedHint')}</Text>
        )}
      </ErrorCallout>
      <ActionButton
        label={t('access.signIn')}
        isBusy={isRunning}
        onPress={signIn}
      />
    </>
  );

  return (
    <ScreenLayout hero={<Welcome />} footer={footer}>
      {wasRevoked && !error ? (
        <Callout tone="warning" message={t('errors.not_signed_in')} />
      ) : null}
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        label={t('access.password')}
        autoComplete="current-password"
        onSubmitEditing={signIn}
      />
      <ActionButton
        variant="text"
        label={t('access.setPassword')}
        onPress={() =>
          navigation.navigate('SetPassword', { email: form.getValues('email') })
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  welcome: {
    paddingTop: spacing.md,
    paddingLeft: spacing.sm,
    paddingBottom: spacing.md,
  },
  language: { alignSelf: 'flex-end' },
  name: { paddingTop: spacing.md },
});

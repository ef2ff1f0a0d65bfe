import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { translateError } from '../../locales/translateError';
import { Caption } from './Caption';

/** The line below a form field: its validation error, or else its hint. */
export function FieldMessage({ label, error, hint }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (!error)
    return hint ? <Caption style={styles.message}>{hint}</Caption> : null;
  const { code, params } = error;
  return (
    <Text
      variant="labelMedium"
      role="alert"
      aria-live="polite"
      style={[styles.message, { color: colors.error }]}
    >
      {translateError(t, { code, params: { ...params, field: label } })}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});

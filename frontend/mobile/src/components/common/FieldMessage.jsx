import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translateError } from '../../locales/translateError';
import { Caption } from './Caption';

/** The line below a form field: its validation error, or else its hint. */
export function FieldMessage({ label, error, hint }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message =
    error &&
    translateError(t, {
      code: error.code,
      params: { ...error.params, field: label },
    });
  useAnnouncement(message);

  if (!error)
    return hint ? <Caption style={styles.message}>{hint}</Caption> : null;

  return (
    <Text
      variant="labelMedium"
      role="alert"

      style={[styles.message, { color: colors.error }]}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});

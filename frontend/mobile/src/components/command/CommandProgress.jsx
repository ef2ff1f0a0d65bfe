import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { Caption } from '../common/Caption';

export function CommandProgress({ type, hasContact }) {
  const { t } = useTranslation();
  const title = t(`commands.progress.${type}`);

  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator size={64} aria-label={title} />
      <Text variant="titleLarge" style={styles.centered}>
        {title}
      </Text>
      <Caption variant="bodyLarge" style={styles.centered}>
        {hasContact ? t('commands.waiting') : t('commands.outcomeUnknown')}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  centered: { textAlign: 'center' },
});

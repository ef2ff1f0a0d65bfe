import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { Caption } from './Caption';
import { IconDisc } from './IconDisc';

export function EmptyState({ icon, title, hint, children }) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} size={80} />
      <Text variant="titleLarge" role="heading" style={styles.centered}>
        {title}
      </Text>
      <Caption variant="bodyLarge" style={styles.centered}>
        {hint}
      </Caption>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  centered: { textAlign: 'center' },
});

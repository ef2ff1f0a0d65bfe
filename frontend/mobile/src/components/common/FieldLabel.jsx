import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing } from '../../config/theme';

/** Hidden from screen readers, because the field itself carries the same label. */
export function FieldLabel({ label }) {
  return (
    <Text variant="labelLarge" aria-hidden style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { padding: spacing.xs } });

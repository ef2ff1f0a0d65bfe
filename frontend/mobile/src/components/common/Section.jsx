import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing } from '../../config/theme';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="titleMedium" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

/** Lays its children out side by side. With `wrap`, what does not fit moves to the next line. */
export function Row({ wrap = false, spread = false, style, ...props }) {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

/** Takes the width that a Row's other children leave. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrap: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1, minWidth: 0, gap: 2 },
});

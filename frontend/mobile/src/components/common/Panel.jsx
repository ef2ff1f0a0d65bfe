import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  MIN_TOUCH_SIZE,
  PRESSED_STYLE,
  radius,
  spacing,
} from '../../config/theme';

/** A card. With `onPress`, the whole card is one button. */
export function Panel({ onPress, style, ...props }) {
  const { colors } = useTheme();
  const panelStyle = [styles.panel, { backgroundColor: colors.surface }, style];

  if (!onPress) return <View style={panelStyle} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [panelStyle, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});

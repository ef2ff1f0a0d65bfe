import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import {
  MIN_TOUCH_SIZE,
  PRESSED_STYLE,
  radius,
  spacing,
} from '../../config/theme';

function getVariantColors(colors, variant, isDisabled) {
  if (isDisabled)
    return {
      backgroundColor: variant === 'text' ? undefined : colors.surfaceVariant,
      color: colors.onSurfaceVariant,
    };
  return {
    filled: { backgroundColor: colors.primary, color: colors.onPrimary },
    tonal: { backgroundColor: colors.primaryContainer, color: colors.primary },
    danger: { backgroundColor: colors.error, color: colors.onPrimary },
    inverse: {
      backgroundColor: colors.onPrimaryTranslucent,
      color: colors.onPrimary,
    },
    text: { color: colors.primary },
  }[variant];
}

/** Unlike Paper's Button, it wraps a long or enlarged label instead of cutting it off. */
export function ActionButton({
  label,
  icon,
  variant = 'filled',
  isBusy = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { backgroundColor, color } = getVariantColors(
    colors,
    variant,
    disabled,
  );

  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        pressed && PRESSED_STYLE,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {!isBusy && icon ? <Icon source={icon} size={22} color={color} /> : null}
      <Text variant="titleMedium" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.action,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, PRESSED_STYLE, spacing } from '../../config/theme';

/** One scrolling row of exclusive `{ value, label }` choices, running to the screen's edges. */
export function FilterChips({ label, options, value, onChange }) {
  const { colors } = useTheme();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={label}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.primary : colors.surface;
        const color = isSelected ? colors.onPrimary : colors.onSurface;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.chip,
              { backgroundColor },
              pressed && PRESSED_STYLE,
            ]}
          >
            {isSelected && <Icon source="check" size={16} color={color} />}
            <Text variant="labelLarge" style={{ color }}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});

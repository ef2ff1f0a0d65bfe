import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { fontFamilies, radius, spacing } from '../../config/theme';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';

/** `options` are `{ value, label }`. One of them must match `value`, or the picker shows the first. */
export function ChoicePicker({ label, value, options, error, onChange }) {
  const { colors } = useTheme();
  const textStyle = [
    styles.text,
    { color: colors.onSurface, backgroundColor: colors.background },
  ];

  return (
    <View>
      <FieldLabel label={label} />
      <View
        style={[
          styles.frame,
          {
            borderColor: error ? colors.error : colors.outline,
            backgroundColor: colors.background,
          },
        ]}
      >
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          dropdownIconColor={colors.primary}
          style={[styles.picker, textStyle]}
          itemStyle={[styles.wheel, textStyle]}
        >
          {options.map(option => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
      <FieldMessage label={label} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
  },
  picker: { minHeight: 54, borderWidth: 0 },
  wheel: { height: 132 },
  text: { fontFamily: fontFamilies.regular, fontSize: 16 },
});

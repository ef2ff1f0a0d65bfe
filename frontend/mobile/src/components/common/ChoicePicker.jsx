import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { fontFamilies, radius, spacing } from '../../config/theme';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { SelectBox } from './SelectBox';

/** `options` are `{ value, label }`, and one of them must match `value`. */
export function ChoicePicker({ label, value, options, error, onChange }) {
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  // Android reads an item's style only as a plain object.
  const textStyle = {
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.onSurface,
  };

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      dropdownIconColor={colors.primary}
      style={[styles.picker, textStyle, { backgroundColor: colors.background }]}
      itemStyle={textStyle}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} style={textStyle} />
      ))}
    </Picker>
  );

  return (
    <View>
      <FieldLabel label={label} />
      {Platform.OS === 'ios' ? (
        // The iOS picker is a wheel, which would catch the form's scrolling if it were always shown.
        <>
          <SelectBox
            label={label}
            text={options.find(option => option.value === value)?.label}
            icon="chevron-down"
            hasError={Boolean(error)}
            onPress={() => setIsWheelOpen(!isWheelOpen)}
          />
          {isWheelOpen && picker}
        </>
      ) : (
        <View
          style={[
            styles.frame,
            { borderColor: error ? colors.error : colors.outline },
          ]}
        >
          {picker}
        </View>
      )}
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
});

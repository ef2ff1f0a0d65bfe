import { useState } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { SelectBox } from './SelectBox';

/** Shows a `YYYY-MM-DD` day, and opens the platform's date picker. */
export function DayField({
  label,
  day,
  minimumDay,
  maximumDay,
  error,
  onChange,
}) {
  const { DatePicker } = useRuntime().device;
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDay(selectedDay) {
    setIsPickerOpen(false);
    onChange(selectedDay);
  }

  return (
    <View>
      <FieldLabel label={label} />
      <SelectBox
        label={label}
        text={formatDate(day)}
        icon="calendar"
        hasError={Boolean(error)}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <DatePicker
          day={day}
          minimumDay={minimumDay}
          maximumDay={maximumDay}
          onSelect={selectDay}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      <FieldMessage label={label} error={error} />
    </View>
  );
}

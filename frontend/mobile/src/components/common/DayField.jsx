import { toIndianDay } from '@badlo/domain/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { Panel } from './Panel';
import { Row } from './Row';

/** Shows a `YYYY-MM-DD` day, and opens the platform's date picker. */
export function DayField({
  label,
  day,
  minimumDay,
  maximumDay,
  error,
  onChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { DatePicker } = useRuntime().device;
  const { nowMs, formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = day ? formatDate(day) : t('common.chooseDate');

  function selectDay(selectedDay) {
    setIsPickerOpen(false);
    onChange(selectedDay);
  }

  return (
    <View>
      <FieldLabel label={label} />
      <Panel
        aria-label={`${label}: ${text}`}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        style={[
          styles.field,
          {
            backgroundColor: colors.background,
            borderColor: error ? colors.error : colors.outline,
          },
        ]}
      >
        <Row spread>
          <Text variant="bodyLarge">{text}</Text>
          <Icon source="calendar" size={24} color={colors.primary} />
        </Row>
      </Panel>
      {isPickerOpen && (
        <DatePicker
          day={day ?? toIndianDay(nowMs)}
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

const styles = StyleSheet.create({
  field: { minHeight: 56, justifyContent: 'center', borderWidth: 1 },
});

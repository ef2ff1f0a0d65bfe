import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { toPickedDay, toPickerDates } from './pickerDates';

// The library's Android component resets the open dialog whenever a callback prop changes.
function AndroidDateDialog({ onSelect, onDismiss, ...days }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(days),
      mode: 'date',
      onValueChange: (_event, date) => onSelect(toPickedDay(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosCalendar({ day, minimumDay, maximumDay, onSelect }) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();

  return (
    <DateTimePicker
      {...toPickerDates({ day, minimumDay, maximumDay })}
      mode="date"
      display="inline"
      locale={`${i18n.language}-IN`}
      accentColor={colors.primary}
      onValueChange={(_event, date) => onSelect(toPickedDay(date))}
    />
  );
}

/** Open while mounted. `day`, `minimumDay`, `maximumDay` and the argument of `onSelect` are `YYYY-MM-DD`. */
export const DatePicker = Platform.select({
  android: AndroidDateDialog,
  ios: IosCalendar,
});

import dayjs from 'dayjs';

// Native pickers work in the phone's time zone. Converting both ways in that zone preserves the day.

/** Converts `YYYY-MM-DD` days to the Date props of the native picker. Both limits are optional and inclusive. */
export function toPickerDates({ day, minimumDay, maximumDay }) {
  return {
    value: dayjs(day).hour(12).toDate(),
    minimumDate: minimumDay ? dayjs(minimumDay).toDate() : undefined,
    maximumDate: maximumDay
      ? dayjs(maximumDay).endOf('day').toDate()
      : undefined,
  };
}

export function toPickedDay(date) {
  return dayjs(date).format('YYYY-MM-DD');
}

import { isValidDay } from '@badlo/domain/days';

const INPUT_STYLE = {
  marginTop: 8,
  padding: 14,
  font: '16px NotoSansDevanagari-Regular',
  border: '1px solid #68708a',
  borderRadius: 12,
};

export function DatePicker({ day, minimumDay, maximumDay, onSelect }) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      autoFocus
      defaultValue={day}
      min={minimumDay}
      max={maximumDay}
      onChange={({ target }) =>
        isValidDay(target.value) && onSelect(target.value)
      }
      style={INPUT_STYLE}
    />
  );
}

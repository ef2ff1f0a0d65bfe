import { useController } from 'react-hook-form';
import { ChoicePicker } from './ChoicePicker';

export function PickerField({ control, name, onChange, ...props }) {
  const { field, fieldState } = useController({ control, name });

  function changeValue(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <ChoicePicker
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={changeValue}
    />
  );
}

import { countCharacters } from '@badlo/domain/schemas/fields';
import { MAX_TEXT_LENGTH } from '@badlo/domain/schemas/issues';
import { useWatch } from 'react-hook-form';
import { TextField } from './TextField';

/** A multiline field with a counter. It never cuts pasted text; validation reports the excess. */
export function LongTextField({ control, name, ...props }) {
  const text = useWatch({ control, name });
  return (
    <TextField
      control={control}
      name={name}
      multiline
      hint={`${countCharacters(text.trim())} / ${MAX_TEXT_LENGTH}`}
      {...props}
    />
  );
}

import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../config/theme';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { IconAction } from './IconAction';

/** Keyboard settings for serials, UIDs and registrations. */
export const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
};

/** `action` is an optional `{ icon, label, onPress }` button inside the field. */
export function TextField({
  control,
  name,
  label,
  hint,
  action,
  onChangeText,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function changeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <View>
      <FieldLabel label={label} />
      <View style={styles.box}>
        <TextInput
          ref={ref}
          mode="outlined"
          aria-label={label}
          value={value}
          error={Boolean(error)}
          onChangeText={changeText}
          onBlur={onBlur}
          outlineStyle={styles.outline}
          contentStyle={[
            styles.content,
            action && styles.besideAction,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {action ? <IconAction {...action} style={styles.action} /> : null}
      </View>
      <FieldMessage label={label} error={error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  outline: { borderRadius: radius.card },
  content: { minWidth: 0 },
  besideAction: { marginRight: MIN_TOUCH_SIZE - spacing.md },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  action: { position: 'absolute', right: spacing.xs },
});

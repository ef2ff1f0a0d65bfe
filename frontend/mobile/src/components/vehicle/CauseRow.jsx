import { formatPaise } from '@badlo/domain/money';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import {
  MIN_TOUCH_SIZE,
  PRESSED_STYLE,
  radius,
  spacing,
} from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import { Fill, Row } from '../common/Row';

/** The action that fixes each cause. A cause with no entry has only advice. */
const REMEDIES = {
  blocked: { action: 'changeStatus' },
  in_repair: { action: 'changeStatus' },
  awaiting_redeploy: { action: 'changeStatus' },
  no_keyfob: { action: 'provision' },
  balance_negative: { action: 'statement' },
  slot_empty: { action: 'issue' },
  battery_low: { action: 'exchange' },
  battery_unlocked: { action: 'exchange' },
  battery_silent: { action: 'report', category: 'other' },
  keyfob_refused: { action: 'report', category: 'fob_rejected' },
};

export function CauseRow({ cause, vehicle }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatAge } = useFormatters();
  const getAction = useVehicleActions(vehicle);
  const textColor = { color: tones.warning.text };

  const { code, slot, balancePaise, command, refusal } = cause;
  const values = {
    slot,
    amount: balancePaise && formatPaise(-balancePaise),
    command: command && t(`commands.names.${command.type}`),
    station: refusal?.station,
    reason: refusal?.reason.replaceAll('_', ' '),
    age: refusal && formatAge(refusal.at),
  };
  const title = t(`diagnosis.causes.${code}`, values);
  const remedy = REMEDIES[code];
  const action = remedy && getAction(remedy.action);

  return (
    <Row>
      <Fill style={styles.text}>
        <Text variant="titleSmall" style={textColor}>
          {title}
        </Text>
        <Text variant="bodySmall" style={textColor}>
          {t(`diagnosis.advice.${code}`, values)}
        </Text>
      </Fill>
      {action && !action.blocker ? (
        <Pressable
          role="button"
          onPress={() =>
            action.open({
              slot,
              prefill: { category: remedy.category, description: title },
            })
          }
          style={({ pressed }) => [
            styles.button,
            { backgroundColor: colors.primary },
            pressed && PRESSED_STYLE,
          ]}
        >
          <Text
            variant="labelLarge"
            style={[styles.label, { color: colors.onPrimary }]}
          >
            {t(`diagnosis.remedies.${remedy.action}`)}
          </Text>
        </Pressable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { gap: 0 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 88,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  label: { textAlign: 'center' },
});

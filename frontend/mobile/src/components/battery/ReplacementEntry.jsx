import { useTranslation } from 'react-i18next';
import { ErrorCallout } from '../common/ErrorCallout';
import { IDENTIFIER_INPUT_PROPS, TextField } from '../common/TextField';
import { BatterySummary } from './BatterySummary';

/** The serial field of `useReplacementBattery`, with the battery that it found. */
export function ReplacementEntry({ replacement }) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        {...IDENTIFIER_INPUT_PROPS}
        control={replacement.control}
        name="serial"
        label={t('battery.serial')}
        action={{
          icon: 'qrcode-scan',
          label: t('battery.scan'),
          onPress: replacement.openScanner,
        }}
        onChangeText={replacement.clearBattery}
        onSubmitEditing={replacement.checkSerial}
      />
      <ErrorCallout error={replacement.problem} />
      {replacement.battery ? (
        <BatterySummary battery={replacement.battery} />
      ) : null}
    </>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/requestError';
import { OnlineButton } from '../common/OnlineButton';

/** Checks a typed serial. With none typed, or after a refusal, it opens the scanner. */
export function FindReplacementButton({ replacement }) {
  const { t } = useTranslation();
  const serial = useWatch({ control: replacement.control, name: 'serial' });
  const isRefused =
    Boolean(replacement.problem) && isRefusal(replacement.problem);

  if (serial && !isRefused) {
    return (
      <OnlineButton
        icon="magnify"
        label={t('battery.check')}
        isBusy={replacement.isChecking}
        onPress={replacement.checkSerial}
      />
    );
  }
  return (
    <OnlineButton
      icon="qrcode-scan"
      label={isRefused ? t('battery.scanAnother') : t('common.scan')}
      onPress={replacement.openScanner}
    />
  );
}

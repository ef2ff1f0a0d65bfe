import { useTranslation } from 'react-i18next';
import { OptionList } from '../common/OptionList';
import { ChargeRing } from './ChargeRing';

export function SlotOptions({ slots, value, onChange }) {
  const { t } = useTranslation();
  const options = slots.map(({ slot, battery }) => ({
    value: slot,
    label: t('battery.slot', { slot }),
    hint: battery
      ? `${battery.serial} · ${t(`battery.lockStates.${battery.lockState}`)}`
      : t('battery.empty'),
    accessory: battery && battery.socPercent !== null && (
      <ChargeRing socPercent={battery.socPercent} size={52} />
    ),
  }));

  return (
    <OptionList
      label={t('battery.chooseSlot')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

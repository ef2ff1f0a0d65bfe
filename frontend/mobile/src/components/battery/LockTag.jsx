import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

const LOCK_STYLES = {
  locked: { tone: 'info', icon: 'lock' },
  unlocked: { tone: 'warning', icon: 'lock-open-variant' },
};

export function LockTag({ lockState }) {
  const { t } = useTranslation();
  return (
    <Tag
      {...LOCK_STYLES[lockState]}
      label={t(`battery.lockStates.${lockState}`)}
    />
  );
}

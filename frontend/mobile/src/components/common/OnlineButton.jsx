import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/slices/connectivity';
import { ActionButton } from './ActionButton';
import { Callout } from './Callout';

/** A button for an action that is never queued: offline it is disabled, and says why. */
export function OnlineButton({ disabled = false, ...props }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

  return (
    <>
      {!isOnline && (
        <Callout
          tone="warning"
          icon="wifi-off"
          message={t('common.needsConnection')}
        />
      )}
      <ActionButton {...props} disabled={disabled || !isOnline} />
    </>
  );
}

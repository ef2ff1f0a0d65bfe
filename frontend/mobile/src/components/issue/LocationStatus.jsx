import { useTranslation } from 'react-i18next';
import { useLocationFix } from '../../hooks/useLocationFix';
import { ActionButton } from '../common/ActionButton';
import { Callout } from '../common/Callout';

/** Says whether the report being written will carry a position. */
export function LocationStatus() {
  const { t } = useTranslation();
  const { position, isLocating, retry } = useLocationFix();

  if (position)
    return (
      <Callout
        tone="success"
        icon="map-marker-check"
        message={t('location.attached')}
      />
    );
  if (isLocating)
    return (
      <Callout
        tone="neutral"
        icon="crosshairs-gps"
        message={t('location.locating')}
      />
    );
  return (
    <Callout
      tone="warning"
      icon="map-marker-off"
      message={t('location.unavailable')}
    >
      <ActionButton
        variant="text"
        icon="crosshairs-gps"
        label={t('common.tryAgain')}
        onPress={retry}
      />
    </Callout>
  );
}

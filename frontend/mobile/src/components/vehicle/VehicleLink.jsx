import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { VEHICLE_TYPE_ICONS } from '../../config/appearance';
import { Caption } from '../common/Caption';
import { LinkPanel } from '../common/LinkPanel';

export function VehicleLink({
  registration,
  type,
  riderName,
  matchedBy,
  onPress,
}) {
  const { t } = useTranslation();

  return (
    <LinkPanel
      icon={VEHICLE_TYPE_ICONS[type]}
      title={registration}
      onPress={onPress}
    >
      <Text>{riderName ?? t('vehicle.noRider')}</Text>
      {matchedBy ? (
        <Caption>{t(`search.matchedBy.${matchedBy}`)}</Caption>
      ) : null}
    </LinkPanel>
  );
}

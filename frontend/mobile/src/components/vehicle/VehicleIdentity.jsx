import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { VEHICLE_TYPE_ICONS } from '../../config/appearance';
import { IconDisc } from '../common/IconDisc';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { NumberPlate } from './NumberPlate';

/** Repeats the registration and the rider's name wherever the agent is about to act. */
export function VehicleIdentity({ vehicle }) {
  const { t } = useTranslation();

  return (
    <Panel>
      <Row>
        <IconDisc icon={VEHICLE_TYPE_ICONS[vehicle.type]} size={48} />
        <Fill>
          <NumberPlate registration={vehicle.registration} />
          <Text variant="titleMedium">
            {vehicle.rider?.name ?? t('vehicle.noRider')}
          </Text>
        </Fill>
      </Row>
    </Panel>
  );
}

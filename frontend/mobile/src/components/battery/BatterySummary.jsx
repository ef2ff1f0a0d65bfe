import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { BATTERY_STATUS_STYLES } from '../../config/appearance';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { ValueAge } from '../common/ValueAge';
import { ChargeRing } from './ChargeRing';
import { LockTag } from './LockTag';

export function BatterySummary({ battery }) {
  const { t } = useTranslation();

  return (
    <Panel>
      <Row>
        <ChargeRing socPercent={battery.socPercent} size={80} />
        <Fill>
          <Text variant="titleLarge">{battery.serial}</Text>
          <Row wrap>
            <Tag
              {...BATTERY_STATUS_STYLES[battery.status]}
              label={t(`battery.statuses.${battery.status}`)}
            />
            {battery.status === 'in_vehicle' && (
              <LockTag lockState={battery.lockState} />
            )}
          </Row>
          <ValueAge updatedAt={battery.socUpdatedAt} />
        </Fill>
      </Row>
    </Panel>
  );
}

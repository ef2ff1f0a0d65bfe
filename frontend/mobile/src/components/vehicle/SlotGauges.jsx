import { listSlots } from '@badlo/domain/slots';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { ChargeRing } from '../battery/ChargeRing';
import { LockTag } from '../battery/LockTag';
import { Caption } from '../common/Caption';
import { IconDisc } from '../common/IconDisc';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { ValueAge } from '../common/ValueAge';

const RING_SIZE = 80;

function SlotGauge({ slot, battery, pendingCommand }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openBattery = () =>
    navigation.navigate('BatteryDetail', { serial: battery.serial });

  return (
    <Panel onPress={battery ? openBattery : undefined} style={styles.gauge}>
      <Row wrap style={styles.centered}>
        <Text variant="labelLarge">{t('battery.slot', { slot })}</Text>
        {pendingCommand ? (
          <Tag tone="warning" icon="timer-sand" label={t('commands.pending')} />
        ) : null}
        {battery && !pendingCommand ? (
          <LockTag lockState={battery.lockState} />
        ) : null}
      </Row>
      {battery ? (
        <ChargeRing socPercent={battery.socPercent} size={RING_SIZE} />
      ) : (
        <IconDisc icon="battery-off-outline" size={RING_SIZE} />
      )}
      {battery ? (
        <ValueAge updatedAt={battery.socUpdatedAt} style={styles.centered} />
      ) : (
        <Caption>{t('battery.empty')}</Caption>
      )}
    </Panel>
  );
}

export function SlotGauges({ vehicle }) {
  return (
    <View style={styles.row}>
      {listSlots(vehicle).map(slotState => (
        <SlotGauge key={slotState.slot} {...slotState} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  gauge: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  centered: { alignSelf: 'stretch', justifyContent: 'center' },
});

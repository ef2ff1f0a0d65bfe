import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useHistoryAction } from '../../hooks/useHistoryAction';
import { ActionButton } from '../common/ActionButton';
import { Callout } from '../common/Callout';
import { Caption } from '../common/Caption';
import { IconAction } from '../common/IconAction';
import { IconDisc } from '../common/IconDisc';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Section } from '../common/Section';

export function KeyfobSection({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keyfob, disabledKeyfob } = vehicle;
  const historyAction = useHistoryAction('keyfob', keyfob?.uid);

  return (
    <Section title={t('keyfob.title')}>
      <Panel>
        <Row>
          <IconDisc icon={keyfob ? 'key-wireless' : 'key-remove'} />
          <Fill>
            <Text variant="titleMedium">{keyfob?.uid ?? t('keyfob.none')}</Text>
            {keyfob ? (
              <Caption>{`${t('keyfob.statuses.active')} · ${t(`keyfob.sources.${keyfob.source}`)}`}</Caption>
            ) : null}
          </Fill>
          {historyAction ? <IconAction {...historyAction} /> : null}
        </Row>
        {keyfob ? (
          <ActionButton
            variant="tonal"
            icon="key-remove"
            label={t('keyfob.disableLost')}
            onPress={() =>
              navigation.navigate('DisableKeyfob', {
                vehicleId: vehicle.id,
                uid: keyfob.uid,
              })
            }
          />
        ) : null}
      </Panel>
      {disabledKeyfob?.stationsUpdated === true && (
        <Callout
          tone="success"
          message={t('keyfob.stationsUpdated', disabledKeyfob)}
        />
      )}
      {disabledKeyfob?.stationsUpdated === false && (
        <Callout
          tone="warning"
          message={t('keyfob.stationsNotUpdated', disabledKeyfob)}
        />
      )}
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useFormatters } from '../../hooks/useFormatters';
import { Caption } from '../common/Caption';
import { IconDisc } from '../common/IconDisc';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { describeEntry } from './describeEntry';

export function AuditLine({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { icon, sentence, reason, outcome } = describeEntry(
    { t, formatDate },
    entry,
  );

  return (
    <Panel onPress={() => navigation.navigate('AuditEntry', { entry })}>
      <Text variant="titleSmall">{sentence}</Text>
      <Row wrap>
        <IconDisc icon={icon} size={26} />
        <Caption>{formatTime(entry.at)}</Caption>
        {outcome ? <Tag {...outcome} /> : null}
        {reason ? <Caption>{t('audit.because', { reason })}</Caption> : null}
      </Row>
    </Panel>
  );
}

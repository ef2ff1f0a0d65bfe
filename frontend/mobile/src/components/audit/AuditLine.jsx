import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useFormatters } from '../../hooks/useFormatters';
import { Caption } from '../common/Caption';
import { LinkPanel } from '../common/LinkPanel';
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
    <LinkPanel
      icon={icon}
      onPress={() => navigation.navigate('AuditEntry', { entry })}
    >
      <Text variant="titleSmall">{sentence}</Text>
      {reason ? <Text>{t('audit.because', { reason })}</Text> : null}
      <Row wrap>
        <Caption>{formatTime(entry.at)}</Caption>
        {outcome ? <Tag {...outcome} /> : null}
      </Row>
    </LinkPanel>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { ISSUE_CATEGORY_ICONS } from '../../config/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { Caption } from '../common/Caption';
import { IconDisc } from '../common/IconDisc';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { AssigneeTag } from './AssigneeTag';
import { IssueStatusTag } from './IssueStatusTag';

export function IssueLink({ issue, showsAssignee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();

  return (
    <Panel
      onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
    >
      <Row>
        <IconDisc icon={ISSUE_CATEGORY_ICONS[issue.category]} />
        <Fill>
          <Text variant="titleMedium">
            {t(`issues.categories.${issue.category}`)}
          </Text>
          <Caption>{`${issue.registration} · ${formatAge(issue.capturedAt)}`}</Caption>
        </Fill>
      </Row>
      <Text numberOfLines={2}>{issue.description}</Text>
      <Row wrap>
        <IssueStatusTag status={issue.status} />
        {showsAssignee ? <AssigneeTag issue={issue} /> : null}
      </Row>
    </Panel>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ISSUE_CATEGORY_ICONS } from '../../config/appearance';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenIssues } from '../../hooks/useIssues';
import { Caption } from '../common/Caption';
import { LinkPanel } from '../common/LinkPanel';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { IssueStatusTag } from '../issue/IssueStatusTag';

export function OpenIssuesSection({ vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const issues = useOpenIssues(vehicle.id);
  if (issues.length === 0) return null;

  return (
    <Section title={t('vehicle.openIssues')}>
      {issues.map(({ id, category, status, createdAt }) => (
        <LinkPanel
          key={id}
          icon={ISSUE_CATEGORY_ICONS[category]}
          title={t(`issues.categories.${category}`)}
          onPress={() => navigation.push('IssueDetail', { issueId: id })}
        >
          <Row wrap>
            <IssueStatusTag status={status} />
            <Caption>{formatAge(createdAt)}</Caption>
          </Row>
        </LinkPanel>
      ))}
    </Section>
  );
}

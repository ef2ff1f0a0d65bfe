import { useTranslation } from 'react-i18next';
import { ISSUE_STATUS_STYLES } from '../../config/appearance';
import { Tag } from '../common/Tag';

export function IssueStatusTag({ status }) {
  const { t } = useTranslation();
  return (
    <Tag
      {...ISSUE_STATUS_STYLES[status]}
      label={t(`issues.statuses.${status}`)}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

export function AssigneeTag({ issue: { assigneeName, assigneeActive } }) {
  const { t } = useTranslation();
  if (assigneeActive) return <Tag icon="account" label={assigneeName} />;
  return (
    <Tag
      tone="error"
      icon="account-off"
      label={t('issues.deactivated', { name: assigneeName })}
    />
  );
}

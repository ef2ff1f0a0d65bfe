import { ISSUE_STATUSES } from '@badlo/domain/enums';
import { UNRESOLVED_STATUSES } from '@badlo/domain/schemas/issues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { FilterChips } from '../../components/common/FilterChips';
import { PagedList } from '../../components/common/PagedList';
import { IssueLink } from '../../components/issue/IssueLink';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useIssueList } from '../../hooks/useIssues';

export function IssueList({ route }) {
  const { t } = useTranslation();
  const { scope } = route.params;
  const [filter, setFilter] = useState('unresolved');
  const query = useIssueList(
    scope,
    filter === 'unresolved' ? UNRESOLVED_STATUSES : [filter],
  );
  const options = [
    { value: 'unresolved', label: t('issues.toDo') },
    ...ISSUE_STATUSES.map(value => ({
      value,
      label: t(`issues.statuses.${value}`),
    })),
  ];

  return (
    <ScreenLayout isList title={t(`issues.scopes.${scope}`)}>
      <PagedList
        query={query}
        header={
          <FilterChips
            label={t('audit.fields.status')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        }
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title={t('issues.emptyTitle')}
            hint={t('issues.emptyHint')}
          />
        }
        renderItem={issue => (
          <IssueLink issue={issue} showsAssignee={scope === 'zone'} />
        )}
      />
    </ScreenLayout>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListStaffQuery } from '../../services/supervision';
import { Callout } from '../common/Callout';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { OptionList } from '../common/OptionList';
import { QueryPlaceholder } from '../common/QueryPlaceholder';

export function ReassignSheet({ issue, onReassign, onClose }) {
  const { t } = useTranslation();
  const query = useListStaffQuery();
  const [assigneeId, setAssigneeId] = useState(null);
  const options = query.data
    ?.filter(person => person.active && person.id !== issue.assigneeId)
    .map(person => ({
      value: person.id,
      label: person.name,
      hint: t(`roles.${person.role}`),
    }));

  return (
    <ConfirmSheet
      title={t('issues.reassignTitle', { registration: issue.registration })}
      message={issue.riderName}
      confirmLabel={t('issues.reassign')}
      canConfirm={assigneeId !== null}
      onConfirm={() => onReassign(assigneeId)}
      onClose={onClose}
    >
      {!options && <QueryPlaceholder query={query} />}
      {options?.length === 0 && <Callout message={t('issues.noColleagues')} />}
      {options?.length > 0 && (
        <OptionList
          label={t('issues.assignee')}
          options={options}
          value={assigneeId}
          onChange={setAssigneeId}
        />
      )}
    </ConfirmSheet>
  );
}

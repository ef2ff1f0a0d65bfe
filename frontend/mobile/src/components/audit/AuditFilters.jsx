import { STAFF_AUDIT_ACTIONS } from '@badlo/domain/schemas/audit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVehicleSearch } from '../../hooks/useVehicleSearch';
import { useListStaffQuery } from '../../services/supervision';
import { ChoicePicker } from '../common/ChoicePicker';
import { FieldLabel } from '../common/FieldLabel';
import { SearchBar } from '../home/SearchBar';
import { SearchResults } from '../home/SearchResults';

/** Edits the audit log's `agent`, `action`, `subject` and `sources` filters. */
export function AuditFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { data: staff = [] } = useListStaffQuery();
  const search = useVehicleSearch({
    onVehicle: ({ id, registration }) =>
      onChange({ subject: { type: 'vehicle', id, label: registration } }),
    onBattery: ({ serial }) =>
      onChange({ subject: { type: 'battery', id: serial, label: serial } }),
  });

  return (
    <>
      <ChoicePicker
        label={t('audit.agent')}
        value={filters.agent}
        options={[
          { value: '', label: t('audit.anyAgent') },
          ...staff.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        onChange={agent => onChange({ agent })}
      />
      <ChoicePicker
        label={t('audit.action')}
        value={filters.action}
        options={[
          { value: '', label: t('audit.anyAction') },
          ...STAFF_AUDIT_ACTIONS.map(value => ({
            value,
            label: t(`audit.actions.${value}`),
          })),
        ]}
        onChange={action => onChange({ action })}
      />
      <ChoicePicker
        label={t('audit.doneBy')}
        value={filters.sources}
        options={['staff', 'all'].map(value => ({
          value,
          label: t(`audit.sourceFilters.${value}`),
        }))}
        onChange={sources => onChange({ sources })}
      />
      <View>
        <FieldLabel label={t('audit.fields.vehicleId')} />
        <SearchBar
          value={search.text}
          onChangeText={search.changeText}
          onSubmit={search.submitQuery}
        />
      </View>
      <SearchResults search={search} />
    </>
  );
}

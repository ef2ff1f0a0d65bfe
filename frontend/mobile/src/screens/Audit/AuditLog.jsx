import { addDays, toIndianDay } from '@badlo/domain/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditFilters } from '../../components/audit/AuditFilters';
import { AuditLine } from '../../components/audit/AuditLine';
import { ActionButton } from '../../components/common/ActionButton';
import { DayField } from '../../components/common/DayField';
import { DayHeading } from '../../components/common/DayHeading';
import { EmptyState } from '../../components/common/EmptyState';
import { FilterChips } from '../../components/common/FilterChips';
import { PagedList } from '../../components/common/PagedList';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { usePagedQuery } from '../../hooks/useServerQuery';
import { useServerTime } from '../../hooks/useServerTime';
import { auditLogEndpoint } from '../../services/supervision';

const NO_FILTERS = { agent: '', action: '', sources: 'staff', subject: null };

function buildPeriods(today, range) {
  const yesterday = addDays(today, -1);
  return {
    all: {},
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week: { from: addDays(today, -6), to: today },
    range,
  };
}

function buildQuery({ agent, action, sources, subject }, period) {
  return {
    ...period,
    ...(subject && { [subject.type]: subject.id }),
    agent,
    action,
    system: sources === 'all',
  };
}

function renderEntry(entry, previousEntry) {
  return (
    <>
      <DayHeading time={entry.at} previousTime={previousEntry?.at} />
      <AuditLine entry={entry} />
    </>
  );
}

export function AuditLog({ route }) {
  const { t } = useTranslation();
  const today = toIndianDay(useServerTime());
  const subject = route.params?.subject;
  // A record's history includes stations' swaps, which answer "who had this battery last?".
  const [filters, setFilters] = useState(
    subject ? { ...NO_FILTERS, subject, sources: 'all' } : NO_FILTERS,
  );
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const [periodName, setPeriodName] = useState('all');
  const [range, setRange] = useState({ from: addDays(today, -30), to: today });

  const periods = buildPeriods(today, range);
  const query = usePagedQuery(
    auditLogEndpoint,
    buildQuery(filters, periods[periodName]),
  );
  const filterCount = Object.keys(NO_FILTERS).filter(
    name => filters[name] !== NO_FILTERS[name],
  ).length;

  const header = (
    <>
      <FilterChips
        label={t('audit.period')}
        options={Object.keys(periods).map(value => ({
          value,
          label: t(`audit.periods.${value}`),
        }))}
        value={periodName}
        onChange={setPeriodName}
      />
      {periodName === 'range' && (
        <>
          <DayField
            label={t('audit.from')}
            day={range.from}
            maximumDay={range.to}
            onChange={from => setRange({ ...range, from })}
          />
          <DayField
            label={t('audit.to')}
            day={range.to}
            minimumDay={range.from}
            maximumDay={today}
            onChange={to => setRange({ ...range, to })}
          />
        </>
      )}
      {areFiltersOpen && (
        <AuditFilters
          filters={filters}
          onChange={change => setFilters({ ...filters, ...change })}
        />
      )}
      {filterCount > 0 && (
        <ActionButton
          variant="tonal"
          icon="filter-remove"
          label={t('audit.clearFilters', { count: filterCount })}
          onPress={() => setFilters(NO_FILTERS)}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      isList
      title={
        filters.subject
          ? t('audit.historyOf', { label: filters.subject.label })
          : t('audit.title')
      }
      titleAction={{
        icon: areFiltersOpen ? 'chevron-up' : 'filter-variant',
        label: t('audit.filters'),
        onPress: () => setAreFiltersOpen(!areFiltersOpen),
      }}
    >
      <PagedList
        // Remounting scrolls back to the top, where the filters open.
        key={areFiltersOpen}
        query={query}
        header={header}
        emptyState={
          <EmptyState
            icon="text-box-search-outline"
            title={t('audit.emptyTitle')}
            hint={t('audit.emptyHint')}
          />
        }
        renderItem={renderEntry}
      />
    </ScreenLayout>
  );
}

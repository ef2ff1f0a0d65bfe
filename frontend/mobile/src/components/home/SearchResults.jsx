import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { ErrorCallout } from '../common/ErrorCallout';
import { LoadingBlocks } from '../common/LoadingBlocks';
import { Section } from '../common/Section';
import { Tag } from '../common/Tag';
import { VehicleLink } from '../vehicle/VehicleLink';

/** Shows the state of `useVehicleSearch`. */
export function SearchResults({ search }) {
  const { t } = useTranslation();
  if (search.isSearching) return <LoadingBlocks count={2} />;
  if (!search.result) return <ErrorCallout error={search.error} />;

  const { matches, isFromCache } = search.result;
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('search.noResult')}
        hint={isFromCache ? t('search.onlySaved') : t('search.noResultHint')}
      />
    );
  }
  return (
    <Section title={t('search.resultCount', { count: matches.length })}>
      {isFromCache ? (
        <Tag tone="warning" icon="history" label={t('search.onlySaved')} />
      ) : null}
      {matches.map(match => (
        <VehicleLink
          key={match.id}
          {...match}
          onPress={() => search.selectVehicle(match)}
        />
      ))}
    </Section>
  );
}

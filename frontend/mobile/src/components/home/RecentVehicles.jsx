import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCachedVehicles } from '../../services/vehicles';
import { EmptyState } from '../common/EmptyState';
import { Section } from '../common/Section';
import { VehicleLink } from '../vehicle/VehicleLink';

const MAX_RECENT_COUNT = 8;

export function RecentVehicles({ onSelect }) {
  const { t } = useTranslation();
  const vehicles = useSelector(selectCachedVehicles).slice(0, MAX_RECENT_COUNT);

  if (vehicles.length === 0)
    return (
      <EmptyState
        icon="rickshaw-electric"
        title={t('home.emptyTitle')}
        hint={t('home.emptyHint')}
      />
    );
  return (
    <Section title={t('home.recent')}>
      {vehicles.map(vehicle => (
        <VehicleLink
          key={vehicle.id}
          registration={vehicle.registration}
          type={vehicle.type}
          riderName={vehicle.rider?.name}
          onPress={() => onSelect(vehicle)}
        />
      ))}
    </Section>
  );
}

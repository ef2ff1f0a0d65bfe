import { useRoute } from '@react-navigation/native';
import { useLiveVehicle } from '../../hooks/useLiveVehicle';
import { useLocationFix } from '../../hooks/useLocationFix';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { ScreenLayout } from '../layout/ScreenLayout';

/** Loads the route's vehicle, keeps it live, and renders `Form` with `title` and `vehicle`. */
export function VehicleTask({ title, Form }) {
  const query = useLiveVehicle(useRoute().params.vehicleId);
  useLocationFix();

  if (query.data) return <Form title={title} vehicle={query.data} />;
  return (
    <ScreenLayout title={title}>
      <QueryPlaceholder query={query} />
    </ScreenLayout>
  );
}

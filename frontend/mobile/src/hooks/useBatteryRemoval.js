import { useRemoveBatteryMutation } from '../services/batteries';
import { useReloadVehicleMutation } from '../services/vehicles';
import { useRuntime } from './useRuntime';

/** Returns `removeBattery({ serial, status, reason })`, which also reloads the vehicle. */
export function useBatteryRemoval(vehicleId) {
  const { device } = useRuntime();
  const [sendRemoval] = useRemoveBatteryMutation();
  const [reloadVehicle] = useReloadVehicleMutation();

  return async function removeBattery(removal) {
    try {
      await sendRemoval({
        ...removal,
        id: device.createId(),
        vehicleId,
      }).unwrap();
    } finally {
      await reloadVehicle(vehicleId);
    }
  };
}

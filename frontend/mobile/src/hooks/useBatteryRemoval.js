import { useRemoveBatteryMutation } from '../services/batteries';
import { useReloadVehicleMutation } from '../services/vehicles';
import { useRuntime } from './useRuntime';

/** Returns `removeBattery({ serial, status, reason })`, which also reloads the vehicle. */
export function useBatteryRemoval(vehicleId) {
  const { device } = useRuntime();
  const [sendRemoval] = useRemoveBatteryMutation();
  const [reloadVehicle] = useReloadVehicleMutation();

  return async function removeBattery(removal) {
    const { error } = await sendRemoval({
      ...removal,
      id: device.createId(),
      vehicleId,
    });
    const { data: vehicle } = await reloadVehicle(vehicleId);
    // After a lost reply, the vehicle shows that the removal was recorded.
    const isRemoved = vehicle?.batteries.every(
      ({ serial }) => serial !== removal.serial,
    );
    if (error && !isRemoved) throw error;
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisableKeyfobMutation } from '../services/keyfobs';
import { useReloadVehicleMutation } from '../services/vehicles';
import { useCommand } from './useCommand';

/** Gives a vehicle's rider a keyfob, after disabling the one that it replaces. */
export function useKeyfobProvisioning(vehicle) {
  const { t } = useTranslation();
  const { sendCommand, progress } = useCommand(vehicle.id);
  const [disableKeyfob, { data: disabledKeyfob }] = useDisableKeyfobMutation();
  const [reloadVehicle] = useReloadVehicleMutation();
  const [hasTriedDisabling, setHasTriedDisabling] = useState(false);
  const activeUid =
    vehicle.keyfob?.uid === disabledKeyfob?.uid ? null : vehicle.keyfob?.uid;

  async function provisionKeyfob(uid, replacedUid) {
    if (replacedUid) {
      setHasTriedDisabling(true);
      const { error } = await disableKeyfob({
        uid: replacedUid,
        reason: t('keyfob.replacedBy', { uid }),
      });
      if (error) {
        // Perhaps only the reply was lost.
        await reloadVehicle(vehicle.id);
        throw error;
      }
    }
    await sendCommand({
      type: 'provision_fob',
      targetId: uid,
      riderId: vehicle.rider?.id,
    });
  }

  return {
    activeUid,
    isLeftWithoutFob: hasTriedDisabling && !activeUid,
    progress,
    provisionKeyfob,
  };
}

import { findRemovalProblem } from './commandRules.js';
import { listSlots } from './slots.js';
import { listNextStatuses, VEHICLE_TRANSITIONS } from './statusTransitions.js';

function listIdleSlots(vehicle) {
  return listSlots(vehicle).filter(({ pendingCommand }) => !pendingCommand);
}

export function listUnlockableSlots(vehicle) {
  return listIdleSlots(vehicle).filter(({ battery }) => battery);
}

export function listEmptySlots(vehicle) {
  return listIdleSlots(vehicle).filter(({ battery }) => !battery);
}

export function listRemovableSlots(vehicle, role) {
  return listSlots(vehicle).filter(
    ({ battery }) =>
      battery && !findRemovalProblem(vehicle, battery.serial, role),
  );
}

/** Returns, for each action on a vehicle detail, the code of what prevents it, or null. */
export function findActionBlockers(vehicle, role) {
  const selectFirst = (...codes) => codes.find(Boolean) ?? null;
  const blocked = vehicle.status === 'blocked' && 'blocked';
  const noBattery = vehicle.batteries.length === 0 && 'no_battery';
  const slotsFull =
    vehicle.batteries.length === vehicle.slotCount && 'slots_full';
  return {
    unlock: selectFirst(
      blocked,
      noBattery,
      listUnlockableSlots(vehicle).length === 0 && 'command_pending',
    ),
    exchange: selectFirst(
      blocked,
      listIdleSlots(vehicle).length === 0 && 'command_pending',
    ),
    issue: selectFirst(
      slotsFull,
      listEmptySlots(vehicle).length === 0 && 'command_pending',
    ),
    remove: selectFirst(
      noBattery,
      listRemovableSlots(vehicle, role).length === 0 && 'locked',
    ),
    provision: selectFirst(
      !vehicle.rider && 'no_rider',
      vehicle.pendingCommands.some(({ type }) => type === 'provision_fob') &&
        'command_pending',
    ),
    changeStatus: selectFirst(
      listNextStatuses(VEHICLE_TRANSITIONS, vehicle.status, role).length ===
        0 && 'supervisor_only',
    ),
  };
}

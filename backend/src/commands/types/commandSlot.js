export function isInCommandSlot(battery, command) {
  return (
    battery.vehicleId === command.vehicleId && battery.slot === command.slot
  );
}

export function buildSlotPlacement(
  { targetId, vehicleId, slot },
  lockState,
  at,
) {
  return {
    serial: targetId,
    status: 'in_vehicle',
    vehicleId,
    slot,
    lockState,
    at,
  };
}

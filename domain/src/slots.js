/** Returns `{ slot, battery, pendingCommand }` for each slot of a vehicle detail. */
export function listSlots(vehicle) {
  return Array.from({ length: vehicle.slotCount }, (_item, index) => {
    const slot = index + 1;
    return {
      slot,
      battery: vehicle.batteries.find(battery => battery.slot === slot) ?? null,
      pendingCommand:
        vehicle.pendingCommands.find(command => command.slot === slot) ?? null,
    };
  });
}

export const NOW_MS = Date.parse('2027-01-07T10:00:00Z');

export const getTimeAgo = minuteCount =>
  new Date(NOW_MS - minuteCount * 60_000).toISOString();

export function buildBattery(values) {
  return {
    serial: 'BX1',
    slot: 1,
    status: 'in_vehicle',
    lockState: 'locked',
    socPercent: 80,
    socUpdatedAt: getTimeAgo(1),
    ...values,
  };
}

/** A one-slot vehicle with nothing wrong. */
export function buildVehicle(values) {
  return {
    status: 'active',
    slotCount: 1,
    rider: { name: 'Rider' },
    wallet: { balancePaise: 0, updatedAt: getTimeAgo(1) },
    batteries: [buildBattery()],
    keyfob: { uid: '04A1B2C3' },
    keyfobRefusal: null,
    pendingCommands: [],
    lateCommand: null,
    serverTime: getTimeAgo(0),
    ...values,
  };
}

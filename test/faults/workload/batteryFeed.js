import { buildPlacedEvent } from '../../support/requests';
import { createRandom } from '../random';
import { createFeed } from './feed';

const READINGS_PER_BATCH = 20;
const STATION_STATUSES = ['at_station', 'in_transit', 'faulty'];

/** Sends readings, placements and command results, and remembers each battery's newest values. */
export function createBatteryFeed(system) {
  const { seed, fleet, batteryBackend, journal } = system;
  const random = createRandom(seed, 'battery feed');
  const batteries = fleet.vehicles.flatMap(vehicle => vehicle.batteries);
  const chargesBySerial = new Map();
  const statusesBySerial = new Map();

  function buildReading({ serial }) {
    const socPercent = random.drawInteger(15, 100);
    chargesBySerial.set(serial, socPercent);
    return { type: 'battery.reading', serial, socPercent, at: new Date() };
  }

  function buildPlacement(battery) {
    const status = random.pickItem(STATION_STATUSES);
    statusesBySerial.set(battery.serial, status);
    return buildPlacedEvent(battery, null, { status, at: new Date() });
  }

  function buildBatch() {
    const reportingBatteries = new Set(
      Array.from({ length: READINGS_PER_BATCH }, () =>
        random.pickItem(batteries),
      ),
    );
    const results = batteryBackend.unsentResults.splice(0);
    for (const { commandId } of results)
      journal.recordWrite('commandResult', commandId);
    return [
      ...[...reportingBatteries].map(buildReading),
      buildPlacement(random.pickItem(fleet.stationBatteries)),
      ...results,
    ];
  }

  return {
    chargesBySerial,
    statusesBySerial,
    sendBatch: createFeed(system, 'battery', buildBatch),
  };
}

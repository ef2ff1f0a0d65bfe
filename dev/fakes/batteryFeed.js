import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@badlo/domain/durations';
import {
  FIXED_CHARGES,
  REFUSED_KEYFOB_UID,
  SILENT_SERIAL,
  UNREPORTED_SERIAL,
} from '../sample/scenarios';

function buildReading(serial, socPercent, ageMs = 0) {
  return {
    type: 'battery.reading',
    serial,
    socPercent,
    at: new Date(Date.now() - ageMs),
  };
}

/** A battery in a vehicle drains and is then swapped for a full one; one at a station charges. */
function getNextCharge({ serial, status, socPercent }) {
  if (serial in FIXED_CHARGES) return FIXED_CHARGES[serial];
  if (socPercent === null)
    return status === 'in_vehicle' ? randomInt(55, 95) : 92;
  if (status !== 'in_vehicle')
    return status === 'at_station' ? Math.min(100, socPercent + 1) : socPercent;
  return socPercent > 35 ? socPercent - 1 : 98;
}

export function buildInitialBatteryEvents() {
  return [
    buildReading(SILENT_SERIAL, 46, 3 * HOUR_MS),
    {
      type: 'keyfob.refused',
      uid: REFUSED_KEYFOB_UID,
      station: 'Okhla Phase 2',
      reason: 'reader error',
      at: new Date(Date.now() - 12 * MINUTE_MS),
    },
  ];
}

export async function buildNextReadings(database) {
  const batteries = await database.queryRows(
    'SELECT serial, status, soc_percent AS "socPercent" FROM batteries',
  );
  return batteries
    .filter(
      ({ serial }) => serial !== SILENT_SERIAL && serial !== UNREPORTED_SERIAL,
    )
    .map(battery => buildReading(battery.serial, getNextCharge(battery)));
}

import { ProblemError } from '@badlo/domain/errors';
import { toRegistrationKey, toSerialKey } from '@badlo/domain/identifiers';
import { Dependencies, Injectable } from '@nestjs/common';
import { BATTERY_AUDIT_CONTEXT } from '../database/auditContext';
import { Database } from '../database/database';
import { VehiclesRepository } from '../vehicles/vehicles.repository';
import { BatteriesRepository } from './batteries.repository';

function isNewerReading(reading, other) {
  return reading.atMs === other.atMs
    ? reading.socPercent < other.socPercent
    : reading.atMs > other.atMs;
}

/** Returns each battery's newest reading, sorted by serial key. */
function selectNewestReadings(events, receivedAtMs) {
  const newestByKey = new Map();
  for (const event of events) {
    const serialKey = toSerialKey(event.serial);
    const newest = newestByKey.get(serialKey);
    if (!newest || isNewerReading(event, newest))
      newestByKey.set(serialKey, event);
  }
  return [...newestByKey.keys()].sort().map(serialKey => {
    const { socPercent, atMs } = newestByKey.get(serialKey);
    // Rounding 19.6 up would let the battery pass the 20% floor.
    return {
      serialKey,
      socPercent: Math.floor(socPercent),
      atMs: Math.min(atMs, receivedAtMs),
    };
  });
}

function buildPlacement(event, vehicle, receivedAtMs) {
  const { serial, status, lockState, atMs } = event;
  const slot = vehicle && event.slot;
  const content = [
    toSerialKey(serial),
    status,
    lockState,
    vehicle?.registrationKey,
    slot,
  ];
  return {
    serial,
    status,
    lockState,
    slot,
    vehicleId: vehicle?.id,
    at: new Date(Math.min(atMs, receivedAtMs)),
    eventKey: [new Date(atMs).toISOString(), ...content].join(' '),
  };
}

/**
 * Stores battery events. Each method resolves to the `{ index, problem }` of the
 * events that it rejects. An event dated after `receivedAtMs` counts as of then.
 */
@Injectable()
@Dependencies(Database, BatteriesRepository, VehiclesRepository)
export class BatteryEventsService {
  constructor(database, batteries, vehicles) {
    this.database = database;
    this.batteries = batteries;
    this.vehicles = vehicles;
  }

  async recordReadings(events, receivedAtMs) {
    const readings = selectNewestReadings(events, receivedAtMs);
    const updatedKeys = await this.database.runTransaction(
      BATTERY_AUDIT_CONTEXT,
      transaction => this.batteries.updateReadings(transaction, readings),
    );
    if (updatedKeys.length === readings.length) return [];

    const knownKeys = new Set(updatedKeys);
    const unchangedKeys = readings
      .map(reading => reading.serialKey)
      .filter(key => !knownKeys.has(key));
    const unknownKeys = new Set(
      await this.batteries.listUnknownSerialKeys(unchangedKeys),
    );
    const problem = new ProblemError('battery_unknown');
    return events
      .filter(event => unknownKeys.has(toSerialKey(event.serial)))
      .map(({ index }) => ({ index, problem }));
  }

  recordPlacements(events, receivedAtMs) {
    const getRegistrationKey = event =>
      event.status === 'in_vehicle'
        ? toRegistrationKey(event.registration)
        : null;

    return this.database.runTransaction(
      BATTERY_AUDIT_CONTEXT,
      async transaction => {
        const vehicles = await this.vehicles.findByRegistrationKeys(
          transaction,
          events.map(getRegistrationKey),
        );
        const placements = [];
        const rejections = [];
        for (const event of events) {
          const vehicle = vehicles.get(getRegistrationKey(event));
          if (event.status === 'in_vehicle' && !vehicle) {
            rejections.push({
              index: event.index,
              problem: new ProblemError('vehicle_unknown'),
            });
          } else if (vehicle && event.slot > vehicle.slotCount) {
            rejections.push({
              index: event.index,
              problem: new ProblemError('slot_unknown'),
            });
          } else {
            placements.push(buildPlacement(event, vehicle, receivedAtMs));
          }
        }
        await this.batteries.placeBatteries(transaction, placements);
        return rejections;
      },
    );
  }
}

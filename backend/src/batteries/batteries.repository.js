import { toSerialKey } from '@badlo/domain/identifiers';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

const BATTERY_COLUMNS = `
  serial, status, lock_state AS "lockState", soc_percent AS "socPercent",
  soc_updated_at AS "socUpdatedAt", vehicle_id AS "vehicleId", slot`;

@Injectable()
@Dependencies(Database)
export class BatteriesRepository {
  constructor(database) {
    this.database = database;
  }

  findBatteryWithZone(serial) {
    return this.database.queryRow(
      `SELECT ${BATTERY_COLUMNS}, (SELECT zone_id FROM vehicles WHERE id = vehicle_id) AS "zoneId"
       FROM batteries WHERE serial_key = $1`,
      [toSerialKey(serial)],
    );
  }

  lockBattery(transaction, serial) {
    return transaction.queryRow(
      `SELECT ${BATTERY_COLUMNS}, placed_at AS "placedAt", moved_at AS "movedAt"
       FROM batteries WHERE serial_key = $1 FOR NO KEY UPDATE`,
      [toSerialKey(serial)],
    );
  }

  async wasSlotFilledAfter(transaction, { vehicleId, slot }, time) {
    const row = await transaction.queryRow(
      'SELECT FROM vehicle_slots WHERE vehicle_id = $1 AND slot = $2 AND placed_at > $3',
      [vehicleId, slot, time],
    );
    return row !== null;
  }

  /** Applies `{ serial, status, vehicleId, slot, lockState, at, eventKey }` placements in order. */
  async placeBatteries(transaction, placements) {
    const rows = placements.map(placement => ({
      serial: placement.serial,
      serial_key: toSerialKey(placement.serial),
      status: placement.status,
      vehicle_id: placement.vehicleId,
      slot: placement.slot,
      lock_state: placement.lockState,
      at: placement.at,
      event_key: placement.eventKey,
    }));
    await transaction.queryRows(
      `SELECT place_batteries(ARRAY(SELECT json_populate_recordset(NULL::battery_placement, $1)))`,
      [JSON.stringify(rows)],
    );
  }

  /**
   * Stores readings that are newer than the stored ones; at equal times the lower
   * charge wins. Resolves to the serial keys that it changed. Serial keys must be
   * distinct, and sorted so that concurrent batches lock rows in one order.
   */
  async updateReadings(transaction, readings) {
    const { serialKeys } = await transaction.queryRow(
      `WITH updated AS (
         UPDATE batteries SET soc_percent = reading."socPercent", soc_updated_at = to_timestamp(reading."atMs" / 1000)
         FROM json_to_recordset($1) AS reading ("serialKey" text, "socPercent" smallint, "atMs" double precision)
         WHERE serial_key = reading."serialKey"
           AND (soc_updated_at IS NULL
             OR (to_timestamp(reading."atMs" / 1000)::timestamptz(3), soc_percent) > (soc_updated_at, reading."socPercent"))
         RETURNING serial_key
       )
       SELECT coalesce(json_agg(serial_key), '[]') AS "serialKeys" FROM updated`,
      [JSON.stringify(readings)],
    );
    return serialKeys;
  }

  async listUnknownSerialKeys(serialKeys) {
    const rows = await this.database.queryRows(
      `SELECT key FROM unnest($1::text[]) key
       WHERE NOT EXISTS (SELECT FROM batteries WHERE serial_key = key)`,
      [serialKeys],
    );
    return rows.map(row => row.key);
  }

  findRemoval(transaction, id) {
    return transaction.queryRow(
      `SELECT id, serial, vehicle_id AS "vehicleId", status, reason, removed_by AS "removedBy"
       FROM battery_removals WHERE id = $1`,
      [id],
    );
  }

  async insertRemoval(
    transaction,
    { id, serial, vehicleId, status, reason, removedBy },
  ) {
    await transaction.queryRows(
      `INSERT INTO battery_removals (id, serial, vehicle_id, status, reason, removed_by)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [id, serial, vehicleId, status, reason, removedBy],
    );
  }
}

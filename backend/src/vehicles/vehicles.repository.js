import { Dependencies, Injectable } from '@nestjs/common';
import { createBatchLoader } from '../database/batchLoader';
import { Database } from '../database/database';
import { VEHICLE_DETAILS_SQL } from './vehicleDetail.sql';

async function listDetailJson(connection, requests) {
  const rows = await connection.queryRows(VEHICLE_DETAILS_SQL, [
    requests.map(request => request.id),
    requests.map(request => request.zoneId),
  ]);
  return rows.map(row => row.json);
}

@Injectable()
@Dependencies(Database)
export class VehiclesRepository {
  constructor(database) {
    this.database = database;
    /** Takes `{ id, zoneId }` and resolves to the detail as JSON text, or null. */
    this.findDetailJson = createBatchLoader(requests =>
      listDetailJson(database, requests),
    );
  }

  /**
   * Locks a vehicle and resolves to the part of its detail that the rules read, or
   * to null if it is absent or outside the optional `zoneId`. Writers lock a vehicle
   * before its batteries, keyfobs and commands.
   */
  async lockVehicle(transaction, { id, zoneId }) {
    const { vehicle } = await transaction.queryRow(
      'SELECT lock_vehicle($1, $2) AS vehicle',
      [id, zoneId],
    );
    return vehicle;
  }

  async findDetail(transaction, { id, zoneId }) {
    const [json] = await listDetailJson(transaction, [{ id, zoneId }]);
    return JSON.parse(json);
  }

  /** Resolves to a Map from registration key to `{ id, slotCount }`. */
  async findByRegistrationKeys(transaction, registrationKeys) {
    const rows = await transaction.queryRows(
      `SELECT id, registration_key AS "registrationKey", slot_count AS "slotCount"
       FROM vehicles WHERE registration_key = ANY($1)`,
      [registrationKeys],
    );
    return new Map(rows.map(row => [row.registrationKey, row]));
  }

  async updateStatus(transaction, id, { status, reason }) {
    await transaction.queryRows(
      'UPDATE vehicles SET status = $2, status_reason = $3 WHERE id = $1',
      [id, status, reason],
    );
  }

  async updateRedeploymentDate(transaction, id, day) {
    await transaction.queryRows(
      'UPDATE vehicles SET redeployment_date = $2 WHERE id = $1',
      [id, day],
    );
  }
}

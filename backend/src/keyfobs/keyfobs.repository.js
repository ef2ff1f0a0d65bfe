import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

const KEYFOB_COLUMNS =
  'uid, source, status, rider_id AS "riderId", provisioned_at AS "provisionedAt"';

@Injectable()
@Dependencies(Database)
export class KeyfobsRepository {
  constructor(database) {
    this.database = database;
  }

  findRiderVehicle(uid, zoneId) {
    return this.database.queryRow(
      `SELECT id FROM vehicles
       WHERE rider_id = (SELECT rider_id FROM keyfobs WHERE uid = $1) AND zone_id = $2`,
      [uid, zoneId],
    );
  }

  lockKeyfob(transaction, uid) {
    return transaction.queryRow(
      `SELECT ${KEYFOB_COLUMNS} FROM keyfobs WHERE uid = $1 FOR NO KEY UPDATE`,
      [uid],
    );
  }

  /** Serialises provisioning for a rider without locking the row that billing updates. */
  async lockRiderProvisioning(transaction, riderId) {
    await transaction.queryRows(
      'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
      [`keyfob:${riderId}`],
    );
  }

  async isKnownUid(transaction, uid) {
    return (
      (await transaction.queryRow('SELECT FROM keyfobs WHERE uid = $1', [
        uid,
      ])) !== null
    );
  }

  findStationState(transaction, uid) {
    return transaction.queryRow(
      `SELECT uid, status, (SELECT ref FROM riders WHERE id = rider_id) AS "riderRef" FROM keyfobs WHERE uid = $1`,
      [uid],
    );
  }

  /** Captures a new keyfob as validated, or validates an unassigned one. Leaves any other alone. */
  async markValidated(transaction, { uid, source }) {
    await transaction.queryRows(
      `INSERT INTO keyfobs (uid, source, status) VALUES ($1, $2, 'validated')
       ON CONFLICT (uid) DO UPDATE SET status = 'validated' WHERE keyfobs.status = 'unassigned'`,
      [uid, source],
    );
  }

  /** Activates a validated keyfob, unless the rider's keyfobs have changed since `unchangedSince`. */
  async markActive(transaction, { uid, riderId, at, unchangedSince }) {
    await transaction.queryRows(
      `UPDATE keyfobs SET status = 'active', rider_id = $2, provisioned_at = $3, status_changed_at = $3
       WHERE uid = $1 AND status = 'validated' AND NOT EXISTS (
         SELECT FROM keyfobs WHERE rider_id = $2 AND (status = 'active' OR status_changed_at > $4)
       )`,
      [uid, riderId, at, unchangedSince],
    );
  }

  markDisabled(transaction, uid, at) {
    return transaction.queryRow(
      `UPDATE keyfobs SET status = 'disabled', status_changed_at = $2 WHERE uid = $1 RETURNING ${KEYFOB_COLUMNS}`,
      [uid, at],
    );
  }

  async insertRefusals(transaction, refusals) {
    await transaction.queryRows(
      `INSERT INTO keyfob_refusals SELECT * FROM json_populate_recordset(NULL::keyfob_refusals, $1)
       ORDER BY uid, at ON CONFLICT DO NOTHING`,
      [JSON.stringify(refusals)],
    );
  }
}

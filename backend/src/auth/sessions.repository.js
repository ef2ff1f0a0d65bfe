import { Dependencies, Injectable } from '@nestjs/common';
import { createBatchLoader } from '../database/batchLoader';
import { Database } from '../database/database';

const SESSION_LIFETIME = `interval '30 days'`;
const SESSION_COLUMNS =
  'id, staff_id AS "staffId", refresh_count AS "refreshCount"';

@Injectable()
@Dependencies(Database)
export class SessionsRepository {
  constructor(database) {
    this.database = database;
    /** Resolves to `{ id, role, zoneId }` if the session is unrevoked and its person active. */
    this.findActiveStaff = createBatchLoader(sessionIds =>
      this.listActiveStaff(sessionIds),
    );
  }

  async listActiveStaff(sessionIds) {
    const rows = await this.database.queryRows(
      `SELECT sessions.id AS "sessionId", staff.id, staff.role, staff.zone_id AS "zoneId"
       FROM sessions JOIN staff ON staff.id = sessions.staff_id
       WHERE sessions.id = ANY($1) AND sessions.revoked_at IS NULL AND staff.active`,
      [sessionIds],
    );
    return sessionIds.map(
      sessionId => rows.find(row => row.sessionId === sessionId) ?? null,
    );
  }

  findSession(id) {
    return this.database.queryRow(
      `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = $1`,
      [id],
    );
  }

  /** Resolves to null if the person was deactivated or changed their password since it was verified. */
  insertSession(transaction, { id, passwordHash }) {
    return transaction.queryRow(
      `INSERT INTO sessions (staff_id, expires_at)
       SELECT id, now() + ${SESSION_LIFETIME} FROM staff
       WHERE id = $1 AND password_hash = $2 AND active FOR SHARE
       RETURNING ${SESSION_COLUMNS}`,
      [id, passwordHash],
    );
  }

  lockOpenSession(transaction, id) {
    return transaction.queryRow(
      `SELECT ${SESSION_COLUMNS} FROM sessions
       WHERE id = $1 AND revoked_at IS NULL AND expires_at > now() FOR UPDATE`,
      [id],
    );
  }

  rotateSession(transaction, id) {
    return transaction.queryRow(
      `UPDATE sessions SET refresh_count = refresh_count + 1, expires_at = now() + ${SESSION_LIFETIME}
       WHERE id = $1 RETURNING ${SESSION_COLUMNS}`,
      [id],
    );
  }

  async revokeSession(transaction, id) {
    await transaction.queryRows(
      'UPDATE sessions SET revoked_at = now() WHERE id = $1 AND revoked_at IS NULL',
      [id],
    );
  }
}

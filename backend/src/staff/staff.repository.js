import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

@Injectable()
@Dependencies(Database)
export class StaffRepository {
  constructor(database) {
    this.database = database;
  }

  findActiveAccount(email) {
    return this.database.queryRow(
      `SELECT id, auth_subject AS email, name, phone, password_hash AS "passwordHash"
       FROM staff WHERE auth_subject = $1 AND active`,
      [email],
    );
  }

  findProfile(id) {
    return this.database.queryRow(
      `SELECT staff.id, staff.name, staff.role, staff.zone_id AS "zoneId", zones.name AS "zoneName"
       FROM staff JOIN zones ON zones.id = staff.zone_id WHERE staff.id = $1`,
      [id],
    );
  }

  listZoneStaff(zoneId, afterId, rowCount) {
    return this.database.queryRows(
      `SELECT id, name, role, zone_id AS "zoneId", active, json_build_object('id', id) AS position
       FROM staff
       WHERE zone_id = $1
         AND ($2::uuid IS NULL OR (name, id) > (SELECT name, id FROM staff WHERE id = $2))
       ORDER BY name, id LIMIT $3`,
      [zoneId, afterId, rowCount],
    );
  }

  async isActiveInZone(transaction, id, zoneId) {
    return (
      (await transaction.queryRow(
        'SELECT FROM staff WHERE id = $1 AND zone_id = $2 AND active',
        [id, zoneId],
      )) !== null
    );
  }

  /** A trigger revokes the sessions of a deactivated person. */
  updateActive(transaction, email, isActive) {
    return transaction.queryRow(
      'UPDATE staff SET active = $2 WHERE auth_subject = $1 RETURNING id',
      [email, isActive],
    );
  }

  /** A trigger revokes the person's sessions. */
  async updatePasswordHash(transaction, id, passwordHash) {
    await transaction.queryRows(
      'UPDATE staff SET password_hash = $2 WHERE id = $1',
      [id, passwordHash],
    );
  }
}

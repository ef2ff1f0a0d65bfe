import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

@Injectable()
@Dependencies(Database)
export class IssueReportsRepository {
  constructor(database) {
    this.database = database;
  }

  findReport(id) {
    return this.database.queryRow(
      `SELECT vehicle_id AS "vehicleId", rider_id AS "riderId", category, description, photo_paths AS "photoPaths", created_by AS "createdBy"
       FROM issues WHERE id = $1`,
      [id],
    );
  }

  findVehicle(id, zoneId) {
    return this.database.queryRow(
      'SELECT id, rider_id AS "riderId" FROM vehicles WHERE id = $1 AND zone_id = $2',
      [id, zoneId],
    );
  }

  async wasVehicleRider(vehicleId, riderId) {
    const entry = await this.database.queryRow(
      `SELECT FROM audit_entries
       WHERE vehicle_id = $1 AND NOT is_step AND entity_type = 'vehicle' AND before ->> 'rider_id' = $2 LIMIT 1`,
      [vehicleId, riderId],
    );
    return entry !== null;
  }

  /** A report written before its rider joined their current partner belongs to no partner. */
  async insertIssue(transaction, issue) {
    await transaction.queryRows(
      `INSERT INTO issues (
         id, vehicle_id, zone_id, rider_id, category, description, photo_paths,
         lat, lng, assignee_id, created_by, captured_at, partner_id
       ) VALUES (
         $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10, least($11, now()),
         (SELECT partner_id FROM riders WHERE id = $4 AND (partner_changed_at > $11) IS NOT TRUE)
       ) ON CONFLICT DO NOTHING`,
      [
        issue.id,
        issue.vehicleId,
        issue.zoneId,
        issue.riderId,
        issue.category,
        issue.description,
        issue.photoPaths,
        issue.lat,
        issue.lng,
        issue.createdBy,
        issue.capturedAt,
      ],
    );
  }
}

import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

// In every statement, $1 is the partner's id.
const CONSENT_COLUMNS = `
  riders.id AS "riderId",
  (SELECT granted FROM rider_consents WHERE rider_id = riders.id AND partner_id = $1) IS TRUE AS "hasConsent"`;

const RIDER_JSON = `json_build_object('ref', riders.ref, 'name', riders.name, 'phoneLast4', riders.phone_last4)`;

/** A listed row has the `fields` that any partner key gets, and further `fieldsByGrant`. */
@Injectable()
@Dependencies(Database)
export class PartnersRepository {
  constructor(database) {
    this.database = database;
  }

  listVehicles(partnerId, position, rowCount) {
    return this.database.queryRows(
      `SELECT ${CONSENT_COLUMNS},
         json_build_object(
           'id', vehicles.id, 'registration', registration, 'type', type, 'slotCount', slot_count,
           'status', status, 'redeploymentDate', redeployment_date,
           'batteries', ARRAY(
             SELECT json_build_object('serial', serial, 'slot', slot, 'socPercent', soc_percent, 'socUpdatedAt', soc_updated_at)
             FROM batteries WHERE vehicle_id = vehicles.id ORDER BY slot
           ),
           'keyfobStatus', (SELECT status FROM keyfobs WHERE rider_id = riders.id ORDER BY status = 'active' DESC LIMIT 1)
         ) AS fields,
         json_build_object('personal', json_build_object('rider', ${RIDER_JSON})) AS "fieldsByGrant",
         json_build_object('at', riders.created_at, 'id', riders.id, 'vehicleId', vehicles.id) AS position
       FROM riders JOIN vehicles ON vehicles.rider_id = riders.id
       WHERE riders.partner_id = $1 AND (riders.created_at, riders.id, vehicles.id) < ($2, $3, $4)
         AND (riders.created_at, riders.id) <= ($2, $3)
       ORDER BY riders.created_at DESC, riders.id DESC, vehicles.id DESC LIMIT $5`,
      [partnerId, position.at, position.id, position.vehicleId, rowCount],
    );
  }

  listIssues(partnerId, position, rowCount) {
    return this.database.queryRows(
      `SELECT ${CONSENT_COLUMNS},
         json_build_object(
           'id', issues.id, 'vehicleId', vehicle_id,
           'registration', (SELECT registration FROM vehicles WHERE id = vehicle_id),
           'category', category, 'status', status, 'createdAt', issues.created_at, 'updatedAt', updated_at
         ) AS fields,
         json_build_object(
           'personal', json_build_object('rider', ${RIDER_JSON}, 'description', description),
           'location', json_build_object('lat', lat, 'lng', lng),
           'photos', json_build_object('photoPaths', ARRAY(SELECT '/partner' || unnest(photo_paths)))
         ) AS "fieldsByGrant",
         json_build_object('at', issues.created_at, 'id', issues.id) AS position
       FROM issues JOIN riders ON riders.id = issues.rider_id
       WHERE issues.partner_id = $1 AND (issues.created_at, issues.id) < ($2, $3)
       ORDER BY issues.created_at DESC, issues.id DESC LIMIT $4`,
      [partnerId, position.at, position.id, rowCount],
    );
  }

  findIssueWithPhoto(partnerId, photoPath) {
    return this.database.queryRow(
      `WITH issue AS MATERIALIZED (SELECT rider_id, partner_id FROM issues WHERE photo_paths @> ARRAY[$2])
       SELECT ${CONSENT_COLUMNS} FROM issue JOIN riders ON riders.id = issue.rider_id
       WHERE issue.partner_id = $1`,
      [partnerId, photoPath],
    );
  }
}

import { Injectable } from '@nestjs/common';

// Each upsert is an UPDATE of the rows that differ, then an INSERT of the new ones.
// ON CONFLICT DO UPDATE would also lock every unchanged row until the import commits.

const ZONE_ROWS = 'json_to_recordset($1) AS input (name text)';

const STAFF_ROWS = `json_to_recordset($1) AS input (email text, name text, role staff_role, "zoneId" uuid, phone text)`;

const RIDER_ROWS = `(
  SELECT input.*, (SELECT id FROM partners WHERE lower(name) = lower(input.partner)) AS "partnerId"
  FROM json_to_recordset($1) AS input (ref text, name text, phone text, partner text, consent text)
) input`;

const VEHICLE_ROWS = `json_to_recordset($1) AS input (
  registration text, "registrationKey" text, "registrationSuffix" text, type vehicle_type,
  slots smallint, "zoneId" uuid, "riderId" uuid, status vehicle_status
)`;

const KEYFOB_ROWS = `json_to_recordset($1) AS input (uid text, source keyfob_source, status keyfob_status, "riderId" uuid)`;

function countChanges(createdRows, updatedRows) {
  return { createdCount: createdRows.length, updatedCount: updatedRows.length };
}

@Injectable()
export class ImportsRepository {
  /** Waits for any other import to finish, and marks the point that `discardImport` returns to. */
  async beginImport(transaction) {
    await transaction.queryRows(
      `SELECT pg_advisory_xact_lock(hashtextextended('import', 0))`,
    );
    await transaction.queryRows('SAVEPOINT before_import');
  }

  async discardImport(transaction) {
    await transaction.queryRows('ROLLBACK TO SAVEPOINT before_import');
  }

  async upsertZones(transaction, rows) {
    const json = JSON.stringify(rows);
    const updated = await transaction.queryRows(
      `UPDATE zones SET name = input.name FROM ${ZONE_ROWS}
       WHERE lower(zones.name) = lower(input.name) AND zones.name <> input.name RETURNING id`,
      [json],
    );
    const created = await transaction.queryRows(
      `INSERT INTO zones (name) SELECT name FROM ${ZONE_ROWS} ON CONFLICT DO NOTHING RETURNING id`,
      [json],
    );
    return countChanges(created, updated);
  }

  async upsertStaff(transaction, rows, { hasPhoneColumn }) {
    const json = JSON.stringify(rows);
    const newValues =
      'input.name, input.role, "zoneId", CASE WHEN $2 THEN input.phone ELSE staff.phone END';
    const updated = await transaction.queryRows(
      `UPDATE staff SET (name, role, zone_id, phone) = (${newValues}) FROM ${STAFF_ROWS}
       WHERE auth_subject = email AND (staff.name, staff.role, zone_id, staff.phone) IS DISTINCT FROM (${newValues})
       RETURNING id`,
      [json, hasPhoneColumn],
    );
    const created = await transaction.queryRows(
      `INSERT INTO staff (auth_subject, name, role, zone_id, phone)
       SELECT email, name, role, "zoneId", phone FROM ${STAFF_ROWS} ON CONFLICT DO NOTHING RETURNING id`,
      [json],
    );
    return countChanges(created, updated);
  }

  async upsertRiders(transaction, rows, { hasPartnerColumn }) {
    const json = JSON.stringify(rows);
    await transaction.queryRows(
      `INSERT INTO partners (name) SELECT DISTINCT partner FROM ${RIDER_ROWS}
       WHERE partner IS NOT NULL ON CONFLICT DO NOTHING`,
      [json],
    );
    const changesPartner = '$2 AND partner_id IS DISTINCT FROM "partnerId"';
    const updated = await transaction.queryRows(
      `UPDATE riders SET name = input.name, phone_last4 = phone,
         partner_id = CASE WHEN ${changesPartner} THEN "partnerId" ELSE partner_id END,
         partner_changed_at = CASE WHEN ${changesPartner} THEN now() ELSE partner_changed_at END
       FROM ${RIDER_ROWS}
       WHERE riders.ref = input.ref AND (riders.name <> input.name OR phone_last4 <> phone OR ${changesPartner})
       RETURNING id`,
      [json, hasPartnerColumn],
    );
    const created = await transaction.queryRows(
      `INSERT INTO riders (ref, name, phone_last4, partner_id)
       SELECT ref, name, phone, "partnerId" FROM ${RIDER_ROWS} ON CONFLICT (ref) DO NOTHING RETURNING id`,
      [json],
    );
    const changedIds = new Set(
      [
        ...created,
        ...updated,
        ...(await this.saveConsents(transaction, json)),
      ].map(row => row.id),
    );
    return {
      createdCount: created.length,
      updatedCount: changedIds.size - created.length,
    };
  }

  /** A "yes" never replaces a stored "no". Resolves to the `{ id }` of each changed rider. */
  saveConsents(transaction, json) {
    return transaction.queryRows(
      `WITH answers AS (
         SELECT riders.id, riders.partner_id, consent FROM ${RIDER_ROWS} JOIN riders ON riders.ref = input.ref
         WHERE consent IS NOT NULL
       ), inserted AS (
         INSERT INTO rider_consents (rider_id, partner_id, granted)
         SELECT id, partner_id, consent = 'yes' FROM answers WHERE partner_id IS NOT NULL
         ON CONFLICT DO NOTHING RETURNING rider_id
       ), withdrawn AS (
         UPDATE rider_consents SET granted = false FROM answers
         WHERE rider_id = answers.id AND consent = 'no' AND granted RETURNING rider_id
       )
       SELECT rider_id AS id FROM inserted UNION SELECT rider_id FROM withdrawn`,
      [json],
    );
  }

  async upsertVehicles(transaction, rows, { hasRiderColumn }) {
    const json = JSON.stringify(rows);
    const newValues =
      'input.registration, input.type, slots, "zoneId", CASE WHEN $2 THEN "riderId" ELSE rider_id END';
    const updated = await transaction.queryRows(
      `UPDATE vehicles SET (registration, type, slot_count, zone_id, rider_id) = (${newValues}) FROM ${VEHICLE_ROWS}
       WHERE registration_key = "registrationKey"
         AND (vehicles.registration, vehicles.type, slot_count, zone_id, rider_id) IS DISTINCT FROM (${newValues})
       RETURNING id`,
      [json, hasRiderColumn],
    );
    const created = await transaction.queryRows(
      `INSERT INTO vehicles (registration, registration_key, registration_suffix, type, slot_count, zone_id, rider_id, status)
       SELECT registration, "registrationKey", "registrationSuffix", type, slots, "zoneId", "riderId", coalesce(status, 'active')
       FROM ${VEHICLE_ROWS} ON CONFLICT (registration_key) DO NOTHING RETURNING id`,
      [json],
    );
    return countChanges(created, updated);
  }

  async upsertKeyfobs(transaction, rows) {
    const json = JSON.stringify(rows);
    const updated = await transaction.queryRows(
      `UPDATE keyfobs SET source = input.source FROM ${KEYFOB_ROWS}
       WHERE keyfobs.uid = input.uid AND keyfobs.source <> input.source RETURNING keyfobs.uid`,
      [json],
    );
    const created = await transaction.queryRows(
      `INSERT INTO keyfobs (uid, source, status, rider_id)
       SELECT uid, source, status, "riderId" FROM ${KEYFOB_ROWS} WHERE status IS NOT NULL
       ON CONFLICT (uid) DO NOTHING RETURNING uid`,
      [json],
    );
    return countChanges(created, updated);
  }
}

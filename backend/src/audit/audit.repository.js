import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

const WRITE_COLUMNS =
  'id, at, action, entity_type AS "entityType", entity_id AS "entityId", before, after';

/** Each optional filter's condition, given its parameter's placeholder. */
const FILTER_CONDITIONS = {
  agent: placeholder => `actor_id = ${placeholder}`,
  vehicle: placeholder => `vehicle_id = ${placeholder}`,
  action: placeholder => `action = ${placeholder}`,
  keyfob: placeholder => `keyfob_uid = ${placeholder}`,
  serialKey: placeholder =>
    `battery_serial = (SELECT serial FROM batteries WHERE serial_key = ${placeholder})`,
};

@Injectable()
@Dependencies(Database)
export class AuditRepository {
  constructor(database) {
    this.database = database;
  }

  listEntries({ zoneId, since, position, rowCount, system, ...filters }) {
    const values = [
      zoneId,
      since,
      position.at,
      position.sequenceNumber,
      rowCount,
    ];
    const conditions = [
      'zone_id = $1',
      'NOT is_step',
      'at >= $2',
      '(at, sequence_number) < ($3, $4)',
    ];
    if (!system) conditions.push('actor_id IS NOT NULL');
    for (const [name, buildCondition] of Object.entries(FILTER_CONDITIONS)) {
      if (!filters[name]) continue;
      values.push(filters[name]);
      conditions.push(buildCondition(`$${values.length}`));
    }

    return this.database.queryRows(
      `SELECT ${WRITE_COLUMNS}, source, actor_id AS "actorId", vehicle_id AS "vehicleId",
         battery_serial AS "batterySerial", keyfob_uid AS "keyfobUid", reason, lat, lng, command_id AS "commandId",
         (SELECT row_to_json(command) FROM (
           SELECT state, error_code AS "errorCode", slot, applied, late_confirmed_at AS "lateConfirmedAt"
           FROM commands WHERE id = entry.command_id
         ) command) AS command,
         to_json(ARRAY(SELECT step FROM (
           SELECT ${WRITE_COLUMNS} FROM audit_entries
           WHERE command_id = entry.command_id AND is_step AND zone_id = $1 ORDER BY sequence_number
         ) step)) AS steps,
         json_build_object('at', at, 'sequenceNumber', sequence_number) AS position
       FROM audit_entries entry
       WHERE ${conditions.join(' AND ')}
       ORDER BY at DESC, sequence_number DESC LIMIT $5`,
      values,
    );
  }

  /** Takes `{ table, id }` references and resolves to a Map from id to name or registration. */
  async findLabels(references) {
    const listIds = table => [
      ...new Set(
        references
          .filter(reference => reference.table === table)
          .map(({ id }) => id),
      ),
    ];
    const rows = await this.database.queryRows(
      `SELECT id, registration AS label FROM vehicles WHERE id = ANY($1)
       UNION ALL SELECT id, name FROM riders WHERE id = ANY($2)
       UNION ALL SELECT id, name FROM staff WHERE id = ANY($3)
       UNION ALL SELECT id, name FROM zones WHERE id = ANY($4)
       UNION ALL SELECT id, name FROM partners WHERE id = ANY($5)`,
      ['vehicles', 'riders', 'staff', 'zones', 'partners'].map(listIds),
    );
    return new Map(rows.map(row => [row.id, row.label]));
  }
}

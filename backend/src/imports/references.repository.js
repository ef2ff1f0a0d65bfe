import { Injectable } from '@nestjs/common';

/** Runs a statement that takes an array of keys and selects `key` and `value`. */
async function queryMap(transaction, text, keys) {
  const rows = await transaction.queryRows(text, [
    [...new Set(keys)].filter(Boolean),
  ]);
  return new Map(rows.map(row => [row.key, row.value]));
}

/** The lookups with which importers check rows against stored records. Each resolves to a Map. */
@Injectable()
export class ReferencesRepository {
  findZoneIds(transaction, names) {
    return queryMap(
      transaction,
      'SELECT key, id AS value FROM unnest($1::text[]) key JOIN zones ON lower(name) = lower(key)',
      names,
    );
  }

  findRiderIds(transaction, refs) {
    return queryMap(
      transaction,
      'SELECT ref AS key, id AS value FROM riders WHERE ref = ANY($1)',
      refs,
    );
  }

  /** Maps a rider's ref to their partner's name, if they withdrew consent from that partner. */
  findWithdrawnConsents(transaction, refs) {
    return queryMap(
      transaction,
      `SELECT ref AS key, (SELECT name FROM partners WHERE id = riders.partner_id) AS value
       FROM riders JOIN rider_consents ON (rider_id, rider_consents.partner_id) = (riders.id, riders.partner_id)
       WHERE ref = ANY($1) AND NOT granted`,
      refs,
    );
  }

  findSecondSlotSerials(transaction, registrationKeys) {
    return queryMap(
      transaction,
      `SELECT registration_key AS key, serial AS value
       FROM vehicles, LATERAL (SELECT serial FROM batteries WHERE vehicle_id = vehicles.id AND slot = 2 LIMIT 1) battery
       WHERE registration_key = ANY($1)`,
      registrationKeys,
    );
  }

  findKnownSerials(transaction, serialKeys) {
    return queryMap(
      transaction,
      'SELECT serial_key AS key, serial AS value FROM batteries WHERE serial_key = ANY($1)',
      serialKeys,
    );
  }

  /** Maps "<vehicle id> <slot>" to 'import' if an imported battery is in it, or to 'event' if it has a later history. */
  findSlotSources(transaction, vehicleIds) {
    return queryMap(
      transaction,
      `SELECT vehicle_id || ' ' || slot AS key, coalesce((
         SELECT 'import' FROM batteries
         WHERE vehicle_id = vehicle_slots.vehicle_id AND slot = vehicle_slots.slot AND placed_at = '-infinity'
       ), 'event') AS value
       FROM vehicle_slots WHERE vehicle_id = ANY($1)`,
      vehicleIds,
    );
  }

  findKeyfobSources(transaction, uids) {
    return queryMap(
      transaction,
      'SELECT uid AS key, source AS value FROM keyfobs WHERE uid = ANY($1)',
      uids,
    );
  }

  /** Maps a rider's ref to the UID of their active fob. */
  findActiveUids(transaction, refs) {
    return queryMap(
      transaction,
      `SELECT ref AS key, uid AS value FROM riders JOIN keyfobs ON rider_id = riders.id AND status = 'active'
       WHERE ref = ANY($1)`,
      refs,
    );
  }
}

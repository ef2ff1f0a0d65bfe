import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

/** Riders' consents, and the record of what was disclosed under them. */
@Injectable()
@Dependencies(Database)
export class DisclosuresRepository {
  constructor(database) {
    this.database = database;
  }

  findRider(ref) {
    return this.database.queryRow(
      `SELECT id, (SELECT name FROM partners WHERE id = partner_id) AS "partnerName" FROM riders WHERE ref = $1`,
      [ref],
    );
  }

  /** Records the answer for the rider's current partner. */
  async saveConsent(transaction, riderId, isGranted) {
    await transaction.queryRows(
      `INSERT INTO rider_consents (rider_id, partner_id, granted)
       SELECT id, partner_id, $2 FROM riders WHERE id = $1 AND partner_id IS NOT NULL
       ON CONFLICT (rider_id, partner_id) DO UPDATE SET granted = excluded.granted`,
      [riderId, isGranted],
    );
  }

  async withdrawAllConsents(transaction, riderId) {
    await transaction.queryRows(
      'UPDATE rider_consents SET granted = false WHERE rider_id = $1',
      [riderId],
    );
  }

  /** Takes `{ riderId, kinds }` items and stores one row for each distinct set of kinds. */
  async insertDisclosures(transaction, apiKey, disclosures) {
    await transaction.queryRows(
      `INSERT INTO partner_disclosures (partner_id, api_key_id, rider_ids, kinds)
       SELECT $1, $2, array_agg(DISTINCT "riderId"), kinds
       FROM json_to_recordset($3) AS disclosure ("riderId" uuid, kinds text[]) GROUP BY kinds`,
      [apiKey.partnerId, apiKey.id, JSON.stringify(disclosures)],
    );
  }

  listRiderDisclosures(riderId) {
    return this.database.queryRows(
      `SELECT partners.name AS "partnerName", api_keys.name AS "keyName", kinds,
         count(*) AS "requestCount", min(at) AS "firstAt", max(at) AS "lastAt"
       FROM partner_disclosures
       JOIN partners ON partners.id = partner_disclosures.partner_id
       JOIN api_keys ON api_keys.id = api_key_id
       WHERE rider_ids @> ARRAY[$1::uuid]
       GROUP BY 1, 2, 3 ORDER BY "lastAt" DESC`,
      [riderId],
    );
  }
}

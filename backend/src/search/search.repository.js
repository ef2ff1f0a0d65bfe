import { Dependencies, Injectable } from '@nestjs/common';
import { createBatchLoader } from '../database/batchLoader';
import { Database } from '../database/database';

// Each branch runs only for a search that has its kind of key.
export const SEARCH_SQL = `
  SELECT (
    SELECT coalesce(json_agg(json_build_object(
      'id', match.id,
      'registration', match.registration,
      'type', match.type,
      'riderName', (SELECT name FROM riders WHERE id = match.rider_id),
      'matchedBy', match.matched_by
    ) ORDER BY match.rank, match.registration_key), '[]')
    FROM (
      SELECT 1 AS rank, 'registration' AS matched_by, vehicles.* FROM vehicles
      WHERE search.registration IS NOT NULL AND registration_key = search.registration
      UNION ALL
      SELECT 2, 'battery', vehicles.* FROM vehicles
      WHERE search.battery IS NOT NULL AND id = (SELECT vehicle_id FROM batteries WHERE serial_key = search.battery)
      UNION ALL
      SELECT 3, 'keyfob', vehicles.* FROM vehicles
      WHERE search.keyfob IS NOT NULL AND rider_id = (SELECT rider_id FROM keyfobs WHERE uid = search.keyfob)
      UNION ALL
      SELECT 4, 'phone', vehicles.* FROM vehicles
      WHERE search.phone IS NOT NULL AND rider_phone_last4 = search.phone
      UNION ALL
      SELECT 5, 'registration_suffix', vehicles.* FROM vehicles
      WHERE search.registration_suffix IS NOT NULL AND registration_suffix = search.registration_suffix
    ) match
    WHERE match.zone_id = search."zoneId"
  ) AS matches
  FROM ROWS FROM (json_to_recordset($1) AS (
    "zoneId" uuid, registration text, battery text, keyfob text, phone text, registration_suffix text
  )) WITH ORDINALITY AS search
  ORDER BY search.ordinality`;

@Injectable()
@Dependencies(Database)
export class SearchRepository {
  constructor(database) {
    /** Takes `{ zoneId, ...searchKeys }` and resolves to the zone's matches, best first. */
    this.listMatches = createBatchLoader(async searches => {
      const rows = await database.queryRows(SEARCH_SQL, [
        JSON.stringify(searches),
      ]);
      return rows.map(row => row.matches);
    });
  }
}

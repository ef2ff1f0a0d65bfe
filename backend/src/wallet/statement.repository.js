import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

/** The wallet of a `riders` row. Billing's newest checkpoint keeps an idle wallet fresh. */
export const WALLET_COLUMNS = `
  riders.wallet_balance_paise AS "balancePaise",
  CASE WHEN riders.wallet_balance_paise IS NOT NULL
    THEN greatest(riders.wallet_updated_at, (SELECT max(at) FROM wallet_checkpoints))
  END AS "updatedAt"`;

@Injectable()
@Dependencies(Database)
export class StatementRepository {
  constructor(database) {
    this.database = database;
  }

  /** Resolves to null outside the zone. `riderRef` is null for a vehicle with no rider. */
  findVehicleWallet(vehicleId, zoneId) {
    return this.database.queryRow(
      `SELECT riders.id AS "riderId", riders.ref AS "riderRef", ${WALLET_COLUMNS}
       FROM vehicles LEFT JOIN riders ON riders.id = vehicles.rider_id
       WHERE vehicles.id = $1 AND vehicles.zone_id = $2`,
      [vehicleId, zoneId],
    );
  }

  /** Lists lines before `position` as JSON text, newest first. Only the time span of one page is computed. */
  listLines({ riderRef, kind, position, rowCount }) {
    return this.database.queryRows(
      `WITH span AS MATERIALIZED (
         SELECT coalesce((
           SELECT at FROM wallet_entries
           WHERE rider_ref = $1 AND at < $3 AND ($2::text IS NULL OR kind::text = $2)
           ORDER BY at DESC OFFSET $5 LIMIT 1
         ), '-infinity') AS first_at
       )
       SELECT row_to_json(item)::text AS json, json_build_object('at', line.at, 'sortKey', sort_key) AS position
       FROM (
         SELECT line.* FROM span, list_statement_lines($1, span.first_at, $3) line
         WHERE (at, sort_key COLLATE "C") < ($3, $4) AND ($2::text IS NULL OR kind = $2)
         ORDER BY at DESC, sort_key COLLATE "C" DESC LIMIT $5
       ) line,
       LATERAL (SELECT id, kind, amount_paise AS "amountPaise", balance_after_paise AS "balanceAfterPaise", at, note) item
       ORDER BY line.at DESC, sort_key COLLATE "C" DESC`,
      [riderRef, kind, position.at, position.sortKey, rowCount],
    );
  }

  findLastTopUp(riderRef) {
    return this.database.queryRow(
      `SELECT amount_paise AS "amountPaise", at FROM wallet_entries
       WHERE rider_ref = $1 AND kind = 'top_up' ORDER BY at DESC, id DESC LIMIT 1`,
      [riderRef],
    );
  }

  sumEntriesSince(riderRef, since) {
    return this.database.queryRow(
      `SELECT coalesce(sum(amount_paise) FILTER (WHERE amount_paise > 0), 0)::bigint AS "moneyInPaise",
         coalesce(sum(amount_paise) FILTER (WHERE amount_paise < 0), 0)::bigint AS "moneyOutPaise"
       FROM wallet_entries WHERE rider_ref = $1 AND at >= $2`,
      [riderRef, since],
    );
  }

  /** Resolves to the balance at the end of each of `dayCount` days from `since`. */
  async listClosingBalances(riderRef, since, dayCount) {
    const rows = await this.database.queryRows(
      `SELECT (SELECT get_opening_balance($1, $2)) + (sum(coalesce(change_paise, 0)) OVER (ORDER BY day_start))::bigint AS balance
       FROM generate_series($2::timestamptz, $2::timestamptz + ($3::integer - 1) * interval '24 hours', '24 hours') day_start
       LEFT JOIN (
         SELECT date_bin('24 hours', at, $2) AS day_start, sum(amount_paise) AS change_paise
         FROM list_statement_lines($1, $2, 'infinity') GROUP BY 1
       ) changes USING (day_start)
       ORDER BY day_start`,
      [riderRef, since, dayCount],
    );
    return rows.map(row => row.balance);
  }
}

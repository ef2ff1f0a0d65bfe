import { Injectable } from '@nestjs/common';

const LEDGER_LOCK_KEY = `hashtextextended('wallet_ledger', 0)`;

const ENTRY_EVENTS = `json_to_recordset($1) AS event (
  index integer, id text, "riderRef" text, kind wallet_entry_kind, "amountPaise" bigint, note text, at timestamptz
)`;

const BALANCE_EVENTS = `json_to_recordset($1) AS event (
  index integer, "riderRef" text, "balancePaise" bigint, at timestamptz
)`;

/** Rows are inserted in key order, so that batches with the same events cannot deadlock. */
@Injectable()
export class LedgerRepository {
  /**
   * Holds back all balance updates until commit. An import needs this, because
   * billing cannot lock the rows of riders that are not committed yet.
   */
  async lockLedger(transaction) {
    await transaction.queryRows(
      `SELECT pg_advisory_xact_lock(${LEDGER_LOCK_KEY})`,
    );
  }

  /** Waits for any holder of `lockLedger`, then locks the riders in key order. */
  async lockRiders(transaction, riderRefs) {
    await transaction.queryRows(
      `SELECT pg_advisory_xact_lock_shared(${LEDGER_LOCK_KEY})`,
    );
    await transaction.queryRows(
      'SELECT FROM riders WHERE ref = ANY($1) ORDER BY ref FOR NO KEY UPDATE',
      [riderRefs],
    );
  }

  /** Resolves to the `{ index }` of each event whose id is stored with other content. */
  async insertEntries(transaction, events) {
    const values = [JSON.stringify(events)];
    const insertedRows = await transaction.queryRows(
      `INSERT INTO wallet_entries (id, rider_ref, kind, amount_paise, note, at)
       SELECT id, "riderRef", kind, "amountPaise", note, at FROM ${ENTRY_EVENTS}
       ORDER BY id, index ON CONFLICT DO NOTHING RETURNING id`,
      values,
    );
    if (insertedRows.length === events.length) return [];
    return transaction.queryRows(
      `SELECT index FROM ${ENTRY_EVENTS}
       WHERE (
         SELECT (rider_ref, kind, amount_paise, note, at)
           IS DISTINCT FROM (event."riderRef", event.kind, event."amountPaise", event.note, event.at)
         FROM wallet_entries WHERE id = event.id
       )`,
      values,
    );
  }

  /** Resolves to the `{ index }` of each event whose rider and time are stored with another amount. */
  async insertBalances(transaction, events) {
    const values = [JSON.stringify(events)];
    await transaction.queryRows(
      `INSERT INTO wallet_balances (rider_ref, at, balance_paise)
       SELECT "riderRef", at, "balancePaise" FROM ${BALANCE_EVENTS}
       ORDER BY "riderRef", at, index ON CONFLICT DO NOTHING`,
      values,
    );
    return transaction.queryRows(
      `SELECT index FROM ${BALANCE_EVENTS}
       WHERE "balancePaise" <> (
         SELECT balance_paise FROM wallet_balances WHERE rider_ref = event."riderRef" AND at = event.at
       )`,
      values,
    );
  }

  async insertCheckpoint(transaction, at) {
    await transaction.queryRows(
      'INSERT INTO wallet_checkpoints (at) VALUES ($1) ON CONFLICT DO NOTHING',
      [at],
    );
  }

  /** Recomputes the riders' balances from the ledger. Call `lockRiders` or `lockLedger` first. */
  async refreshRiderBalances(transaction, riderRefs) {
    await transaction.queryRows(
      `WITH wallet AS MATERIALIZED (
         SELECT ref, get_balance_before(ref, 'infinity') AS balance_paise, greatest(
           (SELECT max(at) FROM wallet_entries WHERE rider_ref = ref),
           (SELECT max(at) FROM wallet_balances WHERE rider_ref = ref)
         ) AS updated_at
         FROM unnest($1::text[]) ref
       )
       UPDATE riders SET wallet_balance_paise = wallet.balance_paise, wallet_updated_at = wallet.updated_at
       FROM wallet
       WHERE riders.ref = wallet.ref
         AND (wallet_balance_paise, wallet_updated_at) IS DISTINCT FROM (wallet.balance_paise, wallet.updated_at)`,
      [[...new Set(riderRefs)]],
    );
  }
}

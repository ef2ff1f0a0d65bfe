import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import { BILLING_AUDIT_CONTEXT } from '../database/auditContext';
import { Database } from '../database/database';
import { LedgerRepository } from './ledger.repository';

// Small transactions seldom share a rider, so concurrent batches seldom wait for each other.
const EVENTS_PER_TRANSACTION = 250;

function selectEvents(events, type) {
  return events
    .filter(event => event.type === type)
    .map(event => ({
      ...event,
      at: new Date(event.atMs),
      note: event.note || null,
    }));
}

function toRejections(rows, code) {
  return rows.map(({ index }) => ({ index, problem: new ProblemError(code) }));
}

/** Stores billing's events. Each method resolves to the `{ index, problem }` of the ones that it rejects. */
@Injectable()
@Dependencies(Database, LedgerRepository)
export class LedgerService {
  constructor(database, ledger) {
    this.database = database;
    this.ledger = ledger;
  }

  async recordLedgerEvents(events) {
    const rejections = [];
    for (
      let start = 0;
      start < events.length;
      start += EVENTS_PER_TRANSACTION
    ) {
      const slice = events.slice(start, start + EVENTS_PER_TRANSACTION);
      rejections.push(...(await this.commitEvents(slice)));
    }
    return rejections;
  }

  commitEvents(events) {
    const riderRefs = events.map(event => event.riderRef);
    return this.database.runTransaction(
      BILLING_AUDIT_CONTEXT,
      async transaction => {
        const conflictingEntries = await this.ledger.insertEntries(
          transaction,
          selectEvents(events, 'wallet.entry'),
        );
        const conflictingBalances = await this.ledger.insertBalances(
          transaction,
          selectEvents(events, 'wallet.balance'),
        );
        // Whichever transaction locks a rider last sees the entries of the others.
        await this.ledger.lockRiders(transaction, riderRefs);
        await this.ledger.refreshRiderBalances(transaction, riderRefs);
        return [
          ...toRejections(conflictingEntries, 'wallet_entry_conflict'),
          ...toRejections(conflictingBalances, 'wallet_balance_conflict'),
        ];
      },
    );
  }

  async recordCheckpoints(events, batchRejections) {
    // A battery event sent with the billing key leaves no gap in the ledger.
    const isIncomplete = batchRejections.some(
      ({ problem }) => problem.code !== 'event_type_not_allowed',
    );
    if (isIncomplete)
      return toRejections(events, 'wallet_checkpoint_incomplete');
    const newestAt = new Date(Math.max(...events.map(event => event.atMs)));
    await this.database.runTransaction(BILLING_AUDIT_CONTEXT, transaction =>
      this.ledger.insertCheckpoint(transaction, newestAt),
    );
    return [];
  }
}

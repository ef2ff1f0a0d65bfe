import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

@Injectable()
@Dependencies(Database)
export class NoticesRepository {
  constructor(database) {
    this.database = database;
  }

  /** Call this with the record locked, so that sequence order equals commit order. */
  async insertNotice(transaction, type, recordId, payload) {
    await transaction.queryRows(
      'INSERT INTO notices (type, record_id, payload) VALUES ($1, $2, $3)',
      [type, recordId, payload],
    );
  }

  async hasUndeliveredNotice(transaction, type, recordId) {
    const row = await transaction.queryRow(
      'SELECT FROM notices WHERE type = $1 AND record_id = $2 AND delivered_at IS NULL',
      [type, recordId],
    );
    return row !== null;
  }

  /** Leases due notices that no earlier notice about the same record is ahead of. */
  claimDueNotices(maxCount, leaseMs) {
    return this.database.queryRows(
      `UPDATE notices
       SET attempt_count = attempt_count + 1, next_attempt_at = now() + $2 * interval '1 millisecond'
       WHERE id = ANY(ARRAY(
         SELECT id FROM notices due
         WHERE delivered_at IS NULL AND next_attempt_at <= now()
           AND sequence_number = (
             SELECT min(sequence_number) FROM notices
             WHERE record_id = due.record_id AND type = due.type AND delivered_at IS NULL
           )
         ORDER BY next_attempt_at LIMIT $1 FOR UPDATE SKIP LOCKED
       ))
       RETURNING id, type, payload, created_at AS at, attempt_count AS "attemptCount"`,
      [maxCount, leaseMs],
    );
  }

  async markDelivered(id) {
    await this.database.queryRows(
      'UPDATE notices SET delivered_at = coalesce(delivered_at, now()) WHERE id = $1',
      [id],
    );
  }

  /** Does nothing once a later attempt holds the lease. */
  async scheduleRetry({ id, attemptCount }, delayMs) {
    await this.database.queryRows(
      `UPDATE notices SET next_attempt_at = now() + $2 * interval '1 millisecond'
       WHERE id = $1 AND attempt_count = $3`,
      [id, delayMs, attemptCount],
    );
  }

  async countUndelivered() {
    const { count } = await this.database.queryRow(
      'SELECT count(*) FROM notices WHERE delivered_at IS NULL',
    );
    return count;
  }
}

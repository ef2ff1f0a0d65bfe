import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

const SEAL_COLUMNS = `
  number, last_sequence_number AS "lastSequenceNumber", entry_count AS "entryCount", hash, sealed_at AS "sealedAt"`;

// Stored seals depend on this exact text, which no session setting can alter.
const CANONICAL_ENTRY = `ROW(
  sequence_number, id, extract(epoch FROM at), source, actor_id, action, entity_type, entity_id,
  before, after, reason, encode(float8send(lat), 'hex'), encode(float8send(lng), 'hex'),
  zone_id, vehicle_id, battery_serial, keyfob_uid, command_id, is_step
)::text`;

const AFTER_PREVIOUS_SEAL =
  'sequence_number >= coalesce($1::bigint + 1, -9223372036854775808)';

@Injectable()
@Dependencies(Database)
export class SealsRepository {
  constructor(database) {
    this.database = database;
  }

  findNewestSeal() {
    return this.database.queryRow(
      `SELECT ${SEAL_COLUMNS} FROM audit_seals ORDER BY number DESC LIMIT 1`,
    );
  }

  listSealsAfter(number, rowCount) {
    return this.database.queryRows(
      `SELECT ${SEAL_COLUMNS} FROM audit_seals WHERE number > $1 ORDER BY number LIMIT $2`,
      [number, rowCount],
    );
  }

  /** Resolves to the last of up to `maxCount` sequence numbers after a seal, or null. */
  async findRangeEnd(previousSeal, maxCount) {
    const { last } = await this.database.queryRow(
      `SELECT max(sequence_number) AS last FROM (
         SELECT sequence_number FROM audit_entries WHERE ${AFTER_PREVIOUS_SEAL} ORDER BY sequence_number LIMIT $2
       ) unsealed`,
      [previousSeal.lastSequenceNumber, maxCount],
    );
    return last;
  }

  /** Lists the open transactions that have written, or are writing, an audit entry. */
  async listOpenWriters() {
    const rows = await this.database.queryRows(
      `SELECT virtualtransaction FROM pg_locks
       WHERE relation = 'audit_entries'::regclass AND mode = 'RowExclusiveLock'
         AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`,
    );
    return rows.map(row => row.virtualtransaction);
  }

  /** Uses only PostgreSQL's built-in functions, which the database's owner cannot replace. */
  digestEntries(previousSeal, lastSequenceNumber) {
    return this.database.queryRow(
      `SELECT count(*) AS "entryCount", encode(sha256(
         string_agg(sha256(convert_to(${CANONICAL_ENTRY}, 'UTF8')), '' ORDER BY sequence_number)
       ), 'hex') AS "entriesDigest"
       FROM audit_entries WHERE ${AFTER_PREVIOUS_SEAL} AND sequence_number <= $2`,
      [previousSeal.lastSequenceNumber, lastSequenceNumber],
    );
  }

  async countEntriesAfter(seal) {
    const { count } = await this.database.queryRow(
      `SELECT count(*) FROM audit_entries WHERE ${AFTER_PREVIOUS_SEAL}`,
      [seal.lastSequenceNumber],
    );
    return count;
  }

  /** Does nothing if another process has written the seal with this number. */
  async insertSeal({ number, lastSequenceNumber, entryCount, hash }) {
    await this.database.queryRows(
      `INSERT INTO audit_seals (number, last_sequence_number, entry_count, hash) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [number, lastSequenceNumber, entryCount, hash],
    );
  }

  /** Resolves to false if the head was already mailed on `day`. */
  async claimHeadMail(transaction, day, hash) {
    // The transaction stays open while the mail is sent.
    await transaction.queryRows(
      `SET LOCAL idle_in_transaction_session_timeout = '2min'`,
    );
    const row = await transaction.queryRow(
      'INSERT INTO audit_head_mails (day, hash) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING day',
      [day, hash],
    );
    return row !== null;
  }
}

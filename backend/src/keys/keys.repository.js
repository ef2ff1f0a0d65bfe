import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database';

@Injectable()
@Dependencies(Database)
export class KeysRepository {
  constructor(database) {
    this.database = database;
  }

  findActiveKey(keyHash) {
    return this.database.queryRow(
      `SELECT id, scope AS role, partner_id AS "partnerId", grants
       FROM api_keys WHERE key_hash = $1 AND revoked_at IS NULL`,
      [keyHash],
    );
  }

  findPartner(name) {
    return this.database.queryRow(
      'SELECT id FROM partners WHERE lower(name) = lower($1)',
      [name],
    );
  }

  listKeys() {
    return this.database.queryRows(
      `SELECT api_keys.name, scope, partners.name AS "partnerName", grants,
         created_at AS "createdAt", revoked_at AS "revokedAt"
       FROM api_keys LEFT JOIN partners ON partners.id = partner_id
       ORDER BY created_at`,
    );
  }

  insertKey(transaction, { name, scope, keyHash, partnerId, grants }) {
    return transaction.queryRow(
      `INSERT INTO api_keys (name, scope, key_hash, partner_id, grants) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING RETURNING id`,
      [name, scope, keyHash, partnerId, grants],
    );
  }

  revokeKey(transaction, name) {
    return transaction.queryRow(
      'UPDATE api_keys SET revoked_at = now() WHERE name = $1 AND revoked_at IS NULL RETURNING id',
      [name],
    );
  }
}

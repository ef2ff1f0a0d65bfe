import { createHash, randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { OPERATOR_AUDIT_CONTEXT } from '../database/auditContext';
import { Database } from '../database/database';
import { KeysRepository } from './keys.repository';

const KEY_PREFIX = 'badlo_';

export function isApiKey(token) {
  return token.startsWith(KEY_PREFIX);
}

/** A key has 256 random bits, so a fast hash is enough. */
function hashKey(key) {
  return createHash('sha256').update(key).digest();
}

@Injectable()
@Dependencies(Database, KeysRepository)
export class KeysService {
  constructor(database, keys) {
    this.database = database;
    this.keys = keys;
  }

  findCaller(key) {
    return this.keys.findActiveKey(hashKey(key));
  }

  /** Resolves to the key, which cannot be read again. */
  async createKey({ name, scope, partnerName, grants = [] }) {
    const partner = partnerName && (await this.keys.findPartner(partnerName));
    if (partnerName && !partner) {
      throw new Error(
        `No partner is named "${partnerName}". Import its riders first.`,
      );
    }
    const key = KEY_PREFIX + randomBytes(32).toString('base64url');
    const inserted = await this.database.runTransaction(
      OPERATOR_AUDIT_CONTEXT,
      transaction =>
        this.keys.insertKey(transaction, {
          name,
          scope,
          keyHash: hashKey(key),
          partnerId: partner?.id,
          grants,
        }),
    );
    if (!inserted) throw new Error(`An active key is already named "${name}".`);
    return key;
  }

  listKeys() {
    return this.keys.listKeys();
  }

  async revokeKey(name) {
    const revoked = await this.database.runTransaction(
      OPERATOR_AUDIT_CONTEXT,
      transaction => this.keys.revokeKey(transaction, name),
    );
    if (!revoked) throw new Error(`No active key is named "${name}".`);
  }
}

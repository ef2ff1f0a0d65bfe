import {
  findValidationProblem,
  isRandomUid,
  reverseUidBytes,
} from '@badlo/domain/keyfobs';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  BATTERY_AUDIT_CONTEXT,
  buildStaffAuditContext,
} from '../database/auditContext';
import { Database } from '../database/database';
import { requireFound, throwIfProblem } from '../http/assertions';
import { NoticesRepository } from '../notices/notices.repository';
import { KeyfobsRepository } from './keyfobs.repository';

@Injectable()
@Dependencies(Database, KeyfobsRepository, NoticesRepository)
export class KeyfobsService {
  constructor(database, keyfobs, notices) {
    this.database = database;
    this.keyfobs = keyfobs;
    this.notices = notices;
  }

  validateKeyfob(caller, request) {
    const { uid } = request;
    return this.database.runTransaction(
      buildStaffAuditContext(caller.id, 'keyfob.validate', request),
      async transaction => {
        await this.keyfobs.markValidated(transaction, request);
        const keyfob = await this.keyfobs.lockKeyfob(transaction, uid);
        throwIfProblem(findValidationProblem(keyfob));
        return {
          ...keyfob,
          warnings: await this.listWarnings(transaction, uid),
        };
      },
    );
  }

  async listWarnings(transaction, uid) {
    const reversedUid = reverseUidBytes(uid);
    const isKnownReversed =
      reversedUid !== uid &&
      (await this.keyfobs.isKnownUid(transaction, reversedUid));
    return [
      isKnownReversed && 'reversed_uid',
      isRandomUid(uid) && 'random_uid',
    ].filter(Boolean);
  }

  async disableKeyfob(caller, uid, change) {
    const vehicle = requireFound(
      await this.keyfobs.findRiderVehicle(uid, caller.zoneId),
    );
    const auditContext = buildStaffAuditContext(caller.id, 'keyfob.disable', {
      ...change,
      vehicleId: vehicle.id,
    });
    return this.database.runTransaction(auditContext, async transaction => {
      const keyfob = await this.keyfobs.lockKeyfob(transaction, uid);
      if (keyfob.status === 'disabled') return keyfob;
      const disabledKeyfob = await this.keyfobs.markDisabled(
        transaction,
        uid,
        new Date(),
      );
      await this.notifyStations(transaction, uid);
      return disabledKeyfob;
    });
  }

  hasUndeliveredNotice(transaction, uid) {
    return this.notices.hasUndeliveredNotice(transaction, 'keyfob.status', uid);
  }

  /** Queues a notice with the keyfob's current status. */
  async notifyStations(transaction, uid) {
    await this.notices.insertNotice(
      transaction,
      'keyfob.status',
      uid,
      await this.keyfobs.findStationState(transaction, uid),
    );
  }

  /** Stores `keyfob.refused` events. None is rejected, so it resolves to an empty list. */
  async recordRefusals(events, receivedAtMs) {
    const refusals = events.map(event => ({
      ...event,
      at: new Date(Math.min(event.atMs, receivedAtMs)),
    }));
    await this.database.runTransaction(BATTERY_AUDIT_CONTEXT, transaction =>
      this.keyfobs.insertRefusals(transaction, refusals),
    );
    return [];
  }
}

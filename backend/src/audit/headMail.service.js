import { toIndianDay } from '@badlo/domain/days';
import { SECOND_MS } from '@badlo/domain/durations';
import { Dependencies, Injectable } from '@nestjs/common';
import { Scheduler } from '../background/scheduler';
import { MAILER, SETTINGS } from '../config/tokens';
import { SYSTEM_AUDIT_CONTEXT } from '../database/auditContext';
import { Database } from '../database/database';
import { SealsRepository } from './seals.repository';

const CHECK_INTERVAL_MS = 30 * SECOND_MS;

function buildHeadMail(recipient, day, { number, hash, sealedAt }) {
  return {
    to: recipient,
    subject: `Badlo audit chain head for ${day}`,
    text: [
      `Seal ${number}, written at ${sealedAt.toISOString()}, has the hash`,
      hash,
      'Keep this mail. To prove later that the log up to this seal is unchanged, run',
      `npm run admin -- audit verify --head ${hash}`,
    ].join('\n\n'),
  };
}

/** Mails the chain's head once each Indian day, so that a copy exists outside the database. */
@Injectable()
@Dependencies(Database, SealsRepository, MAILER, Scheduler, SETTINGS)
export class HeadMailService {
  constructor(database, seals, mailer, scheduler, settings) {
    this.database = database;
    this.seals = seals;
    this.mailer = mailer;
    this.scheduler = scheduler;
    this.recipient = settings.auditHeadRecipient;
  }

  onModuleInit() {
    if (this.recipient)
      this.scheduler.addPeriodicTask('mail audit head', CHECK_INTERVAL_MS, () =>
        this.sendHeadIfDue(),
      );
  }

  async sendHeadIfDue() {
    const seal = await this.seals.findNewestSeal();
    if (!seal) return;
    const day = toIndianDay(Date.now());
    // A failed send rolls the claim back, so the next check tries again.
    await this.database.runTransaction(
      SYSTEM_AUDIT_CONTEXT,
      async transaction => {
        if (await this.seals.claimHeadMail(transaction, day, seal.hash))
          await this.mailer.sendMail(buildHeadMail(this.recipient, day, seal));
      },
    );
  }
}

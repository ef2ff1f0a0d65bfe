import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@badlo/domain/durations';
import { Dependencies, Injectable } from '@nestjs/common';
import { MAILER, SMS_SENDER } from '../config/tokens';
import {
  buildStaffAuditContext,
  OPERATOR_AUDIT_CONTEXT,
  SYSTEM_AUDIT_CONTEXT,
} from '../database/auditContext';
import { Database } from '../database/database';
import {
  buildInvitationMail,
  buildResetMail,
  buildResetSms,
} from './codeMessages';
import { PasswordCodesRepository } from './passwordCodes.repository';
import { hashSecret, verifySecret } from './secretHashing';
import { StaffRepository } from './staff.repository';

const CODE_LENGTH = 8;
const MAX_ATTEMPTS = 5;
const RESET_LIFETIME_MINUTES = 15;
const INVITATION_LIFETIME_DAYS = 3;

@Injectable()
@Dependencies(
  Database,
  PasswordCodesRepository,
  StaffRepository,
  MAILER,
  SMS_SENDER,
)
export class PasswordCodesService {
  constructor(database, codes, staff, mailer, smsSender) {
    this.database = database;
    this.codes = codes;
    this.staff = staff;
    this.mailer = mailer;
    this.smsSender = smsSender;
  }

  async sendInvitation(email) {
    const account = await this.staff.findActiveAccount(email);
    if (!account)
      throw new Error(
        `No active member of staff has the e-mail address ${email}.`,
      );
    const code = await this.createCode(
      OPERATOR_AUDIT_CONTEXT,
      account,
      INVITATION_LIFETIME_DAYS * DAY_MS,
    );
    await this.mailer.sendMail(
      buildInvitationMail(account, code, INVITATION_LIFETIME_DAYS),
    );
  }

  /** Uses mail unless SMS was asked for and both a gateway and a number exist. */
  async sendResetCode(email, via) {
    const account = await this.staff.findActiveAccount(email);
    if (!account) return;
    const code = await this.createCode(
      SYSTEM_AUDIT_CONTEXT,
      account,
      RESET_LIFETIME_MINUTES * MINUTE_MS,
    );
    if (via === 'sms' && this.smsSender && account.phone) {
      await this.smsSender.sendSms(
        buildResetSms(account, code, RESET_LIFETIME_MINUTES),
      );
    } else {
      await this.mailer.sendMail(
        buildResetMail(account, code, RESET_LIFETIME_MINUTES),
      );
    }
  }

  /** Sets the password and resolves to true if `code` is the person's current code. */
  async redeemCode({ email, code, password }) {
    const storedCode = await this.database.runTransaction(
      SYSTEM_AUDIT_CONTEXT,
      transaction => this.codes.claimAttempt(transaction, email, MAX_ATTEMPTS),
    );
    if (!(await verifySecret(storedCode?.codeHash, code))) return false;

    const passwordHash = await hashSecret(password);
    return this.database.runTransaction(
      buildStaffAuditContext(storedCode.staffId, 'staff.set_password'),
      async transaction => {
        if (!(await this.codes.markCodeUsed(transaction, storedCode)))
          return false;
        await this.staff.updatePasswordHash(
          transaction,
          storedCode.staffId,
          passwordHash,
        );
        return true;
      },
    );
  }

  async createCode(auditContext, account, lifetimeMs) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    const codeHash = await hashSecret(code);
    await this.database.runTransaction(auditContext, transaction =>
      this.codes.replaceCode(transaction, account.id, codeHash, lifetimeMs),
    );
    return code;
  }
}

import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  buildStaffAuditContext,
  SYSTEM_AUDIT_CONTEXT,
} from '../database/auditContext';
import { Database } from '../database/database';
import { verifySecret } from '../staff/secretHashing';
import { StaffRepository } from '../staff/staff.repository';
import {
  ADDRESS_LIMIT,
  RateLimitsService,
  SIGN_IN_LIMIT,
} from './rateLimits.service';
import { SessionsRepository } from './sessions.repository';
import { TokensService } from './tokens.service';

@Injectable()
@Dependencies(
  Database,
  SessionsRepository,
  StaffRepository,
  TokensService,
  RateLimitsService,
)
export class SessionsService {
  constructor(database, sessions, staff, tokens, rateLimits) {
    this.database = database;
    this.sessions = sessions;
    this.staff = staff;
    this.tokens = tokens;
    this.rateLimits = rateLimits;
  }

  findCaller(accessToken) {
    const claims = this.tokens.verifyAccessToken(accessToken);
    return claims && this.sessions.findActiveStaff(claims.sessionId);
  }

  async signIn({ email, password }, clientAddress) {
    await this.rateLimits.countAttempt(ADDRESS_LIMIT, clientAddress);
    await this.rateLimits.countAttempt(SIGN_IN_LIMIT, email);

    const account = await this.staff.findActiveAccount(email);
    if (!(await verifySecret(account?.passwordHash, password)))
      throw new ProblemError('not_authorised');
    const session = await this.database.runTransaction(
      buildStaffAuditContext(account.id, 'session.sign_in'),
      transaction => this.sessions.insertSession(transaction, account),
    );
    if (!session) throw new ProblemError('not_authorised');

    await this.rateLimits.refundAttempt(ADDRESS_LIMIT, clientAddress);
    await this.rateLimits.resetAttempts(SIGN_IN_LIMIT, email);
    return this.buildSessionResponse(session);
  }

  async refreshSession(refreshToken) {
    const claims = this.tokens.verifyRefreshToken(refreshToken);
    const session =
      claims &&
      (await this.database.runTransaction(SYSTEM_AUDIT_CONTEXT, transaction =>
        this.advanceSession(transaction, claims),
      ));
    if (!session) throw new ProblemError('not_signed_in');
    return this.buildSessionResponse(session);
  }

  async advanceSession(transaction, { sessionId, refreshCount }) {
    const session = await this.sessions.lockOpenSession(transaction, sessionId);
    if (!session) return null;
    if (refreshCount === session.refreshCount)
      return this.sessions.rotateSession(transaction, sessionId);
    // The reply to the last refresh was lost: its unused token is issued again.
    if (refreshCount === session.refreshCount - 1) return session;
    // Use of an older token means that two parties hold this session.
    await this.sessions.revokeSession(transaction, sessionId);
    return null;
  }

  async signOut(refreshToken) {
    const claims = this.tokens.verifyRefreshToken(refreshToken);
    const session =
      claims && (await this.sessions.findSession(claims.sessionId));
    if (!session) return;
    await this.database.runTransaction(
      buildStaffAuditContext(session.staffId, 'session.sign_out'),
      transaction => this.sessions.revokeSession(transaction, session.id),
    );
  }

  async buildSessionResponse(session) {
    return {
      ...this.tokens.issueTokens(session),
      staff: await this.staff.findProfile(session.staffId),
      serverTime: new Date(),
    };
  }
}

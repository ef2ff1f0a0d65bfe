import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import { Scheduler } from '../background/scheduler';
import { PasswordCodesService } from '../staff/passwordCodes.service';
import {
  ADDRESS_LIMIT,
  CODE_REQUEST_LIMIT,
  RateLimitsService,
  SIGN_IN_LIMIT,
} from './rateLimits.service';

/** The public, rate-limited side of setting a password. */
@Injectable()
@Dependencies(PasswordCodesService, RateLimitsService, Scheduler)
export class PasswordsService {
  constructor(passwordCodes, rateLimits, scheduler) {
    this.passwordCodes = passwordCodes;
    this.rateLimits = rateLimits;
    this.scheduler = scheduler;
  }

  async requestCode({ email, via }, clientAddress) {
    await this.rateLimits.countAttempt(ADDRESS_LIMIT, clientAddress);
    await this.rateLimits.countAttempt(CODE_REQUEST_LIMIT, email);
    // Not awaited: the response time must not reveal whether the address belongs to staff.
    this.scheduler.runTask('send password code', () =>
      this.passwordCodes.sendResetCode(email, via),
    );
  }

  async setPassword(request, clientAddress) {
    await this.rateLimits.countAttempt(ADDRESS_LIMIT, clientAddress);
    if (!(await this.passwordCodes.redeemCode(request)))
      throw new ProblemError('code_invalid');
    await this.rateLimits.resetAttempts(SIGN_IN_LIMIT, request.email);
  }
}

import { createHmac } from 'node:crypto';
import { ProblemError } from '@badlo/domain/errors';
import { Dependencies, Injectable } from '@nestjs/common';
import { SETTINGS } from '../config/tokens';
import { RateLimitsRepository } from './rateLimits.repository';

export const SIGN_IN_LIMIT = { name: 'sign_in', maxAttempts: 10 };
export const CODE_REQUEST_LIMIT = { name: 'code_request', maxAttempts: 5 };
// High, because many phones share one carrier address.
export const ADDRESS_LIMIT = { name: 'address', maxAttempts: 1000 };

const WINDOW_SECONDS = 15 * 60;
const BUCKET_COUNT = 2 ** 18;

/** Fixed-window counters that all server processes share. */
@Injectable()
@Dependencies(RateLimitsRepository, SETTINGS)
export class RateLimitsService {
  constructor(counters, settings) {
    this.counters = counters;
    this.secret = settings.tokenSecret;
  }

  /** Throws once `subject` has used up the limit's attempts in the current window. */
  async countAttempt(limit, subject) {
    const { attemptCount, retryAfterSeconds } =
      await this.counters.incrementCounter(
        limit.name,
        this.getBucket(subject),
        WINDOW_SECONDS,
      );
    if (attemptCount > limit.maxAttempts)
      throw new ProblemError('too_many_requests', { retryAfterSeconds });
  }

  refundAttempt(limit, subject) {
    return this.counters.decrementCounter(limit.name, this.getBucket(subject));
  }

  resetAttempts(limit, subject) {
    return this.counters.resetCounter(limit.name, this.getBucket(subject));
  }

  /** The hash is keyed so that nobody can choose a subject that shares another's bucket. */
  getBucket(subject) {
    return (
      createHmac('sha256', this.secret)
        .update(`rate-limit:${subject}`)
        .digest()
        .readUInt32BE() % BUCKET_COUNT
    );
  }
}

import { SECOND_MS } from '@badlo/domain/durations';
import { Dependencies, Injectable } from '@nestjs/common';
import { Scheduler } from '../background/scheduler';
import { BATTERY_BACKEND, LOGGER } from '../config/tokens';
import { NoticesRepository } from './notices.repository';

const POLL_INTERVAL_MS = 250;
const BATCH_SIZE = 16;
const SEND_TIMEOUT_MS = 5 * SECOND_MS;
// Longer than a send, so that two processes never have one record's notices in flight.
const LEASE_MS = 2 * SEND_TIMEOUT_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Delivers notices to the battery backend until each is accepted. */
@Injectable()
@Dependencies(NoticesRepository, BATTERY_BACKEND, Scheduler, LOGGER)
export class NoticesDispatcher {
  constructor(notices, batteryBackend, scheduler, logger) {
    this.notices = notices;
    this.batteryBackend = batteryBackend;
    this.scheduler = scheduler;
    this.logger = logger;
  }

  onModuleInit() {
    this.scheduler.addPeriodicTask('deliver notices', POLL_INTERVAL_MS, () =>
      this.deliverDueNotices(),
    );
  }

  async deliverDueNotices() {
    while (!this.scheduler.isStopping) {
      // Counted from before the claim, so that a claim that returns late sends nothing after its lease.
      const deadlineMs = Date.now() + SEND_TIMEOUT_MS;
      const notices = await this.notices.claimDueNotices(BATCH_SIZE, LEASE_MS);
      if (notices.length === 0) return;
      await Promise.all(
        notices.map(notice => this.deliverNotice(notice, deadlineMs)),
      );
    }
  }

  async deliverNotice({ id, type, at, payload, attemptCount }, deadlineMs) {
    try {
      await this.scheduler.runWithTimeout(deadlineMs - Date.now(), signal =>
        this.batteryBackend.sendNotice({ id, type, at, ...payload }, signal),
      );
    } catch (error) {
      this.logger.warn(
        { noticeId: id, attemptCount, cause: error.message },
        'notice not delivered',
      );
      await this.notices.scheduleRetry(
        { id, attemptCount },
        Math.min(attemptCount * SECOND_MS, MAX_RETRY_DELAY_MS),
      );
      return;
    }
    await this.notices.markDelivered(id);
  }
}

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@badlo/domain/durations';
import { Dependencies, Injectable } from '@nestjs/common';
import { Scheduler } from '../background/scheduler';
import { computeSealHash, GENESIS_SEAL } from './sealHash';
import { SealsRepository } from './seals.repository';

const SEAL_INTERVAL_MS = 5 * SECOND_MS;
const MAX_ENTRIES_PER_SEAL = 10_000;
const WRITER_POLL_INTERVAL_MS = 50;
const WRITER_TIMEOUT_MS = 3 * SECOND_MS;

/** Seals committed audit entries into a hash chain. Any number of processes may do so at once. */
@Injectable()
@Dependencies(SealsRepository, Scheduler)
export class SealsService {
  constructor(seals, scheduler) {
    this.seals = seals;
    this.scheduler = scheduler;
  }

  onModuleInit() {
    this.scheduler.addPeriodicTask('seal audit entries', SEAL_INTERVAL_MS, () =>
      this.sealEntries(),
    );
  }

  async sealEntries() {
    let entryCount;
    do {
      entryCount = await this.writeNextSeal();
    } while (entryCount >= MAX_ENTRIES_PER_SEAL && !this.scheduler.isStopping);
  }

  /** Resolves to the number of entries sealed. */
  async writeNextSeal() {
    const previousSeal = (await this.seals.findNewestSeal()) ?? GENESIS_SEAL;
    const lastSequenceNumber = await this.seals.findRangeEnd(
      previousSeal,
      MAX_ENTRIES_PER_SEAL,
    );
    if (lastSequenceNumber === null || !(await this.waitForOpenWriters()))
      return 0;

    const digest = await this.seals.digestEntries(
      previousSeal,
      lastSequenceNumber,
    );
    const seal = {
      number: previousSeal.number + 1,
      lastSequenceNumber,
      ...digest,
    };
    await this.seals.insertSeal({
      ...seal,
      hash: computeSealHash(previousSeal.hash, seal),
    });
    return seal.entryCount;
  }

  /**
   * A transaction that is open now may still commit an entry inside the range; a
   * later one gets higher sequence numbers. Resolves to false on timeout.
   */
  async waitForOpenWriters() {
    const deadlineMs = Date.now() + WRITER_TIMEOUT_MS;
    let writers = await this.seals.listOpenWriters();
    while (writers.length > 0 && Date.now() < deadlineMs) {
      await sleep(WRITER_POLL_INTERVAL_MS);
      const currentWriters = await this.seals.listOpenWriters();
      writers = writers.filter(writer => currentWriters.includes(writer));
    }
    return writers.length === 0;
  }
}

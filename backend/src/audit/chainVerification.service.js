import { Dependencies, Injectable } from '@nestjs/common';
import { computeSealHash, GENESIS_SEAL } from './sealHash';
import { SealsRepository } from './seals.repository';

const SEALS_PER_PAGE = 1000;

function describeDamage(previousSeal, seal, digest) {
  if (seal.number !== previousSeal.number + 1)
    return `seal ${previousSeal.number + 1} before it was removed`;
  const counts = `${seal.entryCount} were sealed, ${digest.entryCount} remain`;
  if (digest.entryCount < seal.entryCount)
    return `entries were removed (${counts})`;
  if (digest.entryCount > seal.entryCount)
    return `entries were added (${counts})`;
  if (computeSealHash(previousSeal.hash, { ...seal, ...digest }) !== seal.hash)
    return 'entries were altered';
  return null;
}

@Injectable()
@Dependencies(SealsRepository)
export class ChainVerificationService {
  constructor(seals) {
    this.seals = seals;
  }

  async *iterateSeals() {
    let page = await this.seals.listSealsAfter(
      GENESIS_SEAL.number,
      SEALS_PER_PAGE,
    );
    while (page.length > 0) {
      yield* page;
      page = await this.seals.listSealsAfter(
        page.at(-1).number,
        SEALS_PER_PAGE,
      );
    }
  }

  /** Recomputes every seal. Throws at the first broken one, or if `knownHead` is not in the chain. */
  async verifyChain({ knownHead, onProgress }) {
    const newestSeal = await this.seals.findNewestSeal();
    let previousSeal = GENESIS_SEAL;
    let knownSeal = null;
    let entryCount = 0;

    for await (const seal of this.iterateSeals()) {
      const damage = describeDamage(
        previousSeal,
        seal,
        await this.seals.digestEntries(previousSeal, seal.lastSequenceNumber),
      );
      if (damage)
        throw new Error(
          `Seal ${seal.number}, written at ${seal.sealedAt.toISOString()}, is broken: ${damage}.`,
        );
      if (seal.hash === knownHead) knownSeal = seal;
      entryCount += seal.entryCount;
      previousSeal = seal;
      onProgress?.(seal.number, newestSeal?.number ?? seal.number);
    }

    if (knownHead && !knownSeal) {
      throw new Error(
        `The chain does not pass through ${knownHead}: it was cut short or rewritten.`,
      );
    }
    const unsealedCount = await this.seals.countEntriesAfter(previousSeal);
    return {
      head: previousSeal.hash,
      sealCount: previousSeal.number,
      entryCount,
      unsealedCount,
      knownSeal,
    };
  }
}

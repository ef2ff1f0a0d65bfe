import { createHash } from 'node:crypto';

/** Stands before the first seal. Its range has no lower bound, so no entry can hide below it. */
export const GENESIS_SEAL = {
  number: 0,
  lastSequenceNumber: null,
  hash: '0'.repeat(64),
};

export function computeSealHash(
  previousHash,
  { number, lastSequenceNumber, entryCount, entriesDigest },
) {
  return createHash('sha256')
    .update(
      [
        previousHash,
        number,
        lastSequenceNumber,
        entryCount,
        entriesDigest,
      ].join(' '),
    )
    .digest('hex');
}

import { createHash } from 'node:crypto';

/** Returns a generator whose sequence depends only on `seed` and `streamName`. */
export function createRandom(seed, streamName) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    const hash = createHash('sha256').update(
      `${seed}:${streamName}:${drawCount}`,
    );
    return hash.digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const drawInteger = (min, max) =>
    min + Math.floor(drawFraction() * (max - min + 1));

  return {
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    pickItem: items => items[drawInteger(0, items.length - 1)],
    shuffleItems: items =>
      items
        .map(item => ({ item, rank: drawFraction() }))
        .sort((left, right) => left.rank - right.rank)
        .map(({ item }) => item),
  };
}

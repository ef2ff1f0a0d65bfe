import { MINUTE_MS } from './durations.js';

const STALE_AFTER_MS = 5 * MINUTE_MS;

/** Returns the age of `time` at `nowMs`, never negative. */
export function getAgeMs(time, nowMs) {
  return Math.max(0, nowMs - new Date(time).getTime());
}

/** A null `updatedAt` means an unknown value, which is not a stale one. */
export function isStale(updatedAt, nowMs) {
  return updatedAt !== null && getAgeMs(updatedAt, nowMs) > STALE_AFTER_MS;
}

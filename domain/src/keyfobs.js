import { ProblemError } from './errors/index.js';

/** Returns the ProblemError that forbids validating a known keyfob, or null. */
export function findValidationProblem({ status }) {
  if (status === 'active') return new ProblemError('keyfob_in_use');
  if (status === 'disabled') return new ProblemError('keyfob_disabled');
  return null;
}

/** Returns the UID as a reader with the opposite byte order shows it, or null for an odd length. */
export function reverseUidBytes(uid) {
  return uid.length % 2 === 0 ? uid.match(/../g).reverse().join('') : null;
}

/** ISO 14443 reserves four-byte UIDs that start with 08 for ones that change at every tap. */
export function isRandomUid(uid) {
  return uid.length === 8 && uid.startsWith('08');
}

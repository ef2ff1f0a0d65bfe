import { isDeepStrictEqual } from 'node:util';
import { ProblemError } from '@badlo/domain/errors';

/** Returns `record`, or throws the 404 that absent records and other zones' records share. */
export function requireFound(record) {
  if (!record) throw new ProblemError('not_found');
  return record;
}

export function throwIfProblem(problem) {
  if (problem) throw problem;
}

/** A repeated create must match the stored record in every field of `content`. */
export function assertSameContent(record, content) {
  const isSame = Object.entries(content).every(([name, value]) =>
    isDeepStrictEqual(record[name], value ?? null),
  );
  if (!isSame) throw new ProblemError('id_conflict');
}

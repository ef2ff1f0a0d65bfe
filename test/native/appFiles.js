import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const REPOSITORY_DIRECTORY = join(__dirname, '../..');
export const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'frontend/mobile');
export const APPLICATION_ID = 'com.badlo.field';

export const readAppFile = path =>
  readFileSync(join(APP_DIRECTORY, path), 'utf8');

export const listMissingPaths = (directory, paths) =>
  paths.filter(path => !existsSync(join(directory, path)));

/** Returns the first capture group of each match. Throws on no match, so that no check passes vacuously. */
export function listCaptures(text, pattern) {
  const captures = [...text.matchAll(pattern)].map(match => match[1]);
  if (captures.length === 0) throw new Error(`No match for ${pattern}`);
  return captures;
}

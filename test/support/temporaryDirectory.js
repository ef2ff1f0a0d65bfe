import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns the path of a directory that exists while the file's tests run. */
export function setUpTemporaryDirectory() {
  const directory = join(tmpdir(), `badlo-${randomUUID()}`);
  beforeAll(() => mkdir(directory));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}

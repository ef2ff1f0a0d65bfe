import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from './builtServer';
import { runScript } from './shell';

/** Returns the first shell block under a heading of docs/operating.md. */
export function readDocumentedScript(heading) {
  const guide = readFileSync(
    join(REPOSITORY_DIRECTORY, 'docs/operating.md'),
    'utf8',
  );
  const [, section] = guide.split(`# ${heading}\n`);
  if (!section)
    throw new Error(`docs/operating.md has no heading "${heading}"`);
  return section.match(/```sh\n(.*?)```/s)[1];
}

export function runDocumentedScript(heading, environment) {
  return runScript(readDocumentedScript(heading), { environment });
}

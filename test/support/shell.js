import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { REPOSITORY_DIRECTORY } from './builtServer';

/** Runs a shell script and resolves to its stdout. Rejects at the first command that fails. */
export async function runScript(
  script,
  { directory = REPOSITORY_DIRECTORY, environment } = {},
) {
  const { stdout } = await promisify(execFile)('sh', ['-ec', script], {
    cwd: directory,
    env: { ...process.env, ...environment },
  });
  return stdout;
}

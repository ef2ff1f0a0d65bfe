import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const REPOSITORY_DIRECTORY = join(__dirname, '../..');

/** Runs the built command line with only the given settings. Resolves to `{ exitCode, stdout, stderr }`. */
export function runAdmin(commandArguments, environment) {
  const script = join(REPOSITORY_DIRECTORY, 'backend/dist/admin/main.js');
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [script, ...commandArguments],
      { env: environment },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Starts the built server in a process of its own. Rejects with its stderr if it exits first. */
export async function startBuiltServer(
  environment,
  { directory = REPOSITORY_DIRECTORY } = {},
) {
  const child = spawn(process.execPath, ['backend/dist/main.js'], {
    cwd: directory,
    env: { PORT: '0', ...environment },
  });
  const exit = once(child, 'close');
  let stderr = '';
  child.stderr.on('data', chunk => (stderr += chunk));

  const logLines = createInterface(child.stdout);
  const [firstLine] = await Promise.race([
    once(logLines, 'line'),
    exit.then(() => []),
  ]);
  if (!firstLine) throw new Error(stderr.trim());
  logLines.close();
  child.stdout.resume();

  return {
    url: JSON.parse(firstLine).url,
    child,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}

import { createInterface } from 'node:readline';
import { startBuiltServer } from '../../support/builtServer';

// An Argon2 hash, or the header of a JSON Web Token.
const CREDENTIAL = /\$argon2|eyJ[\w-]+\./;

/** A built server that can be killed and started again. `url` is null while it is down. */
export function createServerProcess({
  environment,
  databaseProxy,
  secrets,
  journal,
}) {
  let builtServer = null;

  function inspectLogLine(line) {
    if (CREDENTIAL.test(line) || secrets.some(secret => line.includes(secret)))
      journal.recordViolation(`a server logged a secret: ${line}`);
  }

  function reportCrash(exitCode, signal) {
    server.url = null;
    journal.recordViolation(
      `a server exited unasked with ${signal ?? exitCode}`,
    );
  }

  const server = {
    url: null,
    databaseProxy,

    async start() {
      builtServer = await startBuiltServer({
        ...environment,
        DATABASE_URL: databaseProxy.url,
      });
      const { child } = builtServer;
      createInterface(child.stdout).on('line', inspectLogLine);
      child.stderr.on('data', text =>
        journal.recordViolation(`a server wrote to stderr: ${text}`),
      );
      child.on('exit', reportCrash);
      server.url = builtServer.url;
    },

    async kill() {
      server.url = null;
      builtServer?.child.off('exit', reportCrash);
      await builtServer?.stop('SIGKILL');
    },
  };
  return server;
}

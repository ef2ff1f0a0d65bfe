import { setTimeout as sleep } from 'node:timers/promises';
import { RequestError } from '../../../frontend/mobile/src/api/requestError';
import { runCommand } from '../../../frontend/mobile/src/api/runCommand';
import { createMemoryDevice } from '../../support/memoryDevice';
import { createRandom } from '../random';
import { launchApp } from './launchApp';
import { OPERATION_MIX } from './operationMix';

// Without a pause, an outage would use up the run's operations on instant failures.
const PAUSE_AFTER_FAILURE_MS = 250;

/** Signs a member of staff in on a phone of their own. */
export async function createAgent({ seed, fleet, network, journal }, staff) {
  const device = createMemoryDevice({ httpAdapter: network.httpAdapter });
  const random = createRandom(seed, staff.authSubject);

  function recordFailure(error) {
    if (error instanceof RequestError)
      journal.incrementCount('errors shown', error.code);
    else journal.recordViolation(`the app threw ${error.stack}`);
  }

  function recordCommand({ id, state, targetId }) {
    journal.incrementCount('command outcomes shown', state);
    journal.recordWrite('command', id, { state, targetId });
  }

  const agent = {
    staff,
    device,
    random,
    journal,
    app: await launchApp(device),
    issueIds: [],

    sendRequest: (method, url, data) =>
      agent.app.session.sendAuthorizedRequest({ method, url, data }),

    /** The agent works on while the command is pending. */
    startCommand(request) {
      runCommand(agent.app, request, {
        signal: agent.app.signal,
        onContactChange() {},
      }).then(recordCommand, recordFailure);
    },

    async runOperation() {
      const operation = random.pickItem(OPERATION_MIX);
      journal.incrementCount('operations', operation.name);
      try {
        await operation(agent, random.pickItem(staff.vehicles));
      } catch (error) {
        recordFailure(error);
        await sleep(PAUSE_AFTER_FAILURE_MS);
      }
    },
  };
  await agent.app.session.signIn({
    email: staff.authSubject,
    password: fleet.password,
  });
  return agent;
}

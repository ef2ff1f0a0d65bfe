import {
  COMMAND_POLL_INTERVAL_MS,
  MAX_CONFIRMATION_AGE_MS,
} from '@badlo/domain/commandRules';
import { isRefusal, RequestError } from './requestError';

// Allows for the error of the server clock estimate, and for a request that is being committed.
const NOT_SENT_AFTER_MS = MAX_CONFIRMATION_AGE_MS + 5000;
const ATTEMPT_TIMEOUT_MS = 8000;

function sleep(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * Sends a command and resolves to it once it is no longer pending. It stops when
 * `signal` aborts. `onContactChange(hasContact)` tells whether the server answers.
 */
export async function runCommand(
  { session, clock, device, location },
  request,
  { signal, onContactChange },
) {
  const startedAtMs = Date.now();
  const data = {
    ...request,
    ...location.getRecentPosition(),
    id: device.createId(),
    confirmedAt: new Date(clock.getTime()).toISOString(),
  };
  const createRequest = { method: 'POST', url: '/commands', data };
  const pollRequest = {
    url: `/commands/${data.id}`,
    params: { waitMs: COMMAND_POLL_INTERVAL_MS },
  };
  let isStored = false;

  while (!signal.aborted) {
    const elapsedMs = Date.now() - startedAtMs;
    // Once the confirmation is too old, the phone only asks what became of the command.
    const isPolling = isStored || elapsedMs >= MAX_CONFIRMATION_AGE_MS;
    try {
      const command = await session.sendAuthorizedRequest({
        ...(isPolling ? pollRequest : createRequest),
        timeout: ATTEMPT_TIMEOUT_MS,
      });
      if (command.state !== 'pending') return command;
      isStored = true;
      onContactChange(true);
    } catch (error) {
      const isAbsent = isPolling && !isStored && error.status === 404;
      if (isAbsent && elapsedMs >= NOT_SENT_AFTER_MS)
        throw new RequestError('command_not_sent');
      if (error.code === 'not_signed_in' || (isRefusal(error) && !isAbsent))
        throw error;
      onContactChange(false);
      await sleep(COMMAND_POLL_INTERVAL_MS);
    }
  }
  throw new RequestError('aborted');
}

import { ERROR_CATALOGUE } from '@badlo/domain/errors';
import { useEffect, useRef, useState } from 'react';
import { RequestError } from '../api/requestError';
import { runCommand } from '../api/runCommand';
import { useReloadVehicleMutation } from '../services/vehicles';
import { selectIsOnline } from '../store/slices/connectivity';
import { useRuntime } from './useRuntime';

/** A command that resolved without taking effect. */
class CommandError extends RequestError {
  constructor(command) {
    const { state, errorCode } = command;
    const codesByState = {
      timed_out: 'command_timed_out',
      acknowledged: 'command_superseded',
      // The server fails a command with one of its own codes when its rule stops holding.
      failed:
        ERROR_CATALOGUE[errorCode]?.status === 409
          ? 'command_cancelled'
          : 'command_refused',
    };
    super(codesByState[state], {
      params: { errorCode: errorCode?.replaceAll('_', ' ').toLowerCase() },
    });
    this.command = command;
  }
}

/**
 * `sendCommand(request)` resolves once the command has taken effect, and with
 * `waitsForVehicle` once the vehicle shows it. Leaving the screen stops the wait.
 */
export function useCommand(vehicleId) {
  const runtime = useRuntime();
  const [reloadVehicle] = useReloadVehicleMutation();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function sendCommand(request, { waitsForVehicle = false } = {}) {
    // Signal can drop while the confirmation is on screen, and a command is never queued.
    if (!selectIsOnline(runtime.store.getState()))
      throw new RequestError('network');
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onContactChange = hasContact =>
      setProgress({ type: request.type, hasContact });
    onContactChange(true);
    try {
      const command = await runCommand(
        runtime,
        { ...request, vehicleId },
        { signal, onContactChange },
      );
      if (command.state !== 'acknowledged' || !command.applied)
        throw new CommandError(command);
      runtime.device.haptics.playSuccess();
    } finally {
      const reload = reloadVehicle(vehicleId);
      if (waitsForVehicle) await reload;
      setProgress(null);
    }
  }

  return { progress, sendCommand };
}

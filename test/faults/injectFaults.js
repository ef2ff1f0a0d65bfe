import { waitUntil } from '../support/waitUntil';
import { FAULT_TYPES } from './faultTypes';
import { createRandom } from './random';

const MIN_DURATION_MS = 1000;
const MAX_DURATION_MS = 3000;

/** Every type occurs once before any occurs again. */
function planFaults({ seed, servers }, faultCount) {
  const random = createRandom(seed, 'faults');
  const names = [];
  while (names.length < faultCount)
    names.push(...random.shuffleItems(Object.keys(FAULT_TYPES)));
  return names.slice(0, faultCount).map(name => ({
    name,
    server: random.pickItem(servers),
    durationMs: random.drawInteger(MIN_DURATION_MS, MAX_DURATION_MS),
  }));
}

/** Spreads the faults evenly over the operations, and resolves when the last has ended. */
export async function injectFaults(
  system,
  { operationCount, faultCount, signal, onProgress },
) {
  const { journal } = system;
  const lastFaultByTarget = {};

  async function injectAfter(previousFault, { name, server, durationMs }) {
    await previousFault;
    if (signal.aborted) return;
    journal.incrementCount('faults', name);
    onProgress(
      `fault ${journal.sumCounts('faults')} at operation ${journal.sumCounts('operations')}: ${name}`,
    );
    await FAULT_TYPES[name]
      .inject({ ...system, server, durationMs })
      .catch(error => journal.recordViolation(`${name}: ${error.message}`));
  }

  for (const [index, fault] of planFaults(system, faultCount).entries()) {
    const startOperation = ((index + 0.5) * operationCount) / faultCount;
    await waitUntil(
      () => signal.aborted || journal.sumCounts('operations') >= startOperation,
      Infinity,
    );
    const { target } = FAULT_TYPES[fault.name];
    lastFaultByTarget[target] = injectAfter(lastFaultByTarget[target], fault);
  }
  await Promise.all(Object.values(lastFaultByTarget));
}

import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@badlo/domain/durations';

const OPTIONS = {
  seed: { type: 'string', default: '1' },
  operations: { type: 'string', default: '100000' },
  faults: { type: 'string', default: '100' },
  'max-minutes': { type: 'string', default: '30' },
};

function readCount(values, name) {
  if (!/^\d+$/.test(values[name]))
    throw new Error(`--${name} must be a whole number, not "${values[name]}".`);
  return Number(values[name]);
}

function createStopSignal(maxMinutes) {
  const controller = new AbortController();
  const stopRun = cause =>
    controller.abort(new Error(`The run was stopped by ${cause}.`));
  setTimeout(stopRun, maxMinutes * MINUTE_MS, `--max-minutes ${maxMinutes}`);
  process.once('SIGINT', stopRun).once('SIGTERM', stopRun);
  return controller.signal;
}

async function main() {
  const { values } = parseArgs({ options: OPTIONS });
  // Redux Toolkit chooses its build on import, and phones run the production one.
  process.env.NODE_ENV = 'production';
  const { runFaultTest } = await import('./runFaultTest');
  return runFaultTest({
    seed: readCount(values, 'seed'),
    operationCount: readCount(values, 'operations'),
    faultCount: readCount(values, 'faults'),
    signal: createStopSignal(readCount(values, 'max-minutes')),
    onProgress: console.log,
  });
}

// The exit is explicit because the apps' timers would keep the process alive.
main().then(
  hasPassed => process.exit(hasPassed ? 0 : 1),
  error => {
    console.error(error);
    process.exit(1);
  },
);

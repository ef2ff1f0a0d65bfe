import { checkInvariants } from './checks/invariants';
import { printReport } from './printReport';
import { startSystem } from './startSystem';
import { runWorkload } from './workload/runWorkload';

/** Resolves to whether every invariant held. Removes its processes, database and files. */
export async function runFaultTest(options) {
  const cleanups = [];
  try {
    const system = await startSystem(options.seed, cleanup =>
      cleanups.unshift(cleanup),
    );
    const clients = await runWorkload(system, options);
    const results = await checkInvariants({ ...system, ...clients });
    printReport(system, results);
    return results.every(({ violations }) => violations.length === 0);
  } finally {
    for (const cleanup of cleanups) await cleanup();
  }
}

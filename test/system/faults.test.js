import { spawnSync } from 'node:child_process';
import { FAULT_TYPES } from '../faults/faultTypes';
import { REPOSITORY_DIRECTORY } from '../support/builtServer';

test('every invariant holds after a short run with one fault of each type', () => {
  const faultCount = Object.keys(FAULT_TYPES).length;
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [
      '--require=@babel/register',
      'test/faults/main.js',
      '--operations=2000',
      `--faults=${faultCount}`,
      '--max-minutes=4',
    ],
    { cwd: REPOSITORY_DIRECTORY, encoding: 'utf8' },
  );

  expect(stdout).not.toContain('FAIL');
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  expect(stdout).toContain(`faults: ${faultCount}\n`);
}, 300_000);

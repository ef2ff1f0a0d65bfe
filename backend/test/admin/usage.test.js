import { runAdmin } from '../../../test/support/builtServer';
import { setUpOccupiedPort } from '../../../test/support/ports';

const occupied = setUpOccupiedPort();

test('--help lists the commands without any setting', async () => {
  expect(await runAdmin(['--help'], {})).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('migrate'),
  });
});

test('an unknown command exits with 1', async () => {
  expect(await runAdmin(['seed'], {})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("unknown command 'seed'"),
  });
});

test('a missing DATABASE_URL is named', async () => {
  expect(await runAdmin(['migrate'], {})).toMatchObject({
    exitCode: 1,
    stderr: 'DATABASE_URL is not set.\n',
  });
});

test.each(['migrate', 'key list'])(
  '%s reports an unreachable database in one line',
  async command => {
    const result = await runAdmin(command.split(' '), {
      DATABASE_URL: `postgres://badlo@127.0.0.1:${occupied.port}/badlo`,
    });
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^DATABASE_URL cannot be reached: .+\n$/),
    });
  },
);

import { runAdmin } from '../../../test/support/builtServer';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

const runKeyCommand = (...commandArguments) =>
  runAdmin(['key', ...commandArguments], { DATABASE_URL: server.databaseUrl });

const sendCheckpoint = client =>
  client.post('/events', {
    events: [{ type: 'wallet.checkpoint', at: new Date() }],
  });

beforeAll(() => server.createKeyClient('battery', { name: 'existing' }));

test('create prints a working key as its last line', async () => {
  const { exitCode, stdout } = await runKeyCommand(
    'create',
    'billing',
    '--scope',
    'billing',
  );
  const client = server.createClient(stdout.trimEnd().split('\n').at(-1));
  expect(exitCode).toBe(0);
  expect((await sendCheckpoint(client)).body.accepted).toBe(1);
});

test("list shows a partner key's grants, and no key", async () => {
  const { name } = await server.createPartner();
  await runKeyCommand(
    'create',
    'fleet',
    '--scope=partner',
    `--partner=${name}`,
    '--grant=photos,personal',
  );
  const { exitCode, stdout } = await runKeyCommand('list');
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(
    new RegExp(`^fleet +partner +${name} +personal,photos `, 'm'),
  );
  expect(stdout).not.toContain('badlo_');
});

test('revoke stops a key on its next request', async () => {
  const client = await server.createKeyClient('billing', { name: 'old' });
  expect((await sendCheckpoint(client)).status).toBe(200);
  expect((await runKeyCommand('revoke', 'old')).exitCode).toBe(0);
  expect((await sendCheckpoint(client)).status).toBe(401);
});

test.each([
  [['create', 'new'], '--scope'],
  [['create', '', '--scope=battery'], 'needs a name'],
  [['create', 'new', '--scope=admin'], 'battery, billing, partner'],
  [['create', 'existing', '--scope=battery'], 'already named "existing"'],
  [
    ['create', 'new', '--scope=battery', '--grant=photos'],
    'need --scope partner',
  ],
  [['create', 'new', '--scope=partner'], 'needs --partner'],
  [
    ['create', 'new', '--scope=partner', '--partner=Unknown'],
    'No partner is named',
  ],
  [['create', 'new', '--scope=partner', '--grant=wallet'], 'Allowed grants'],
  [['revoke', 'unknown'], 'No active key'],
])('%j exits with 1 and says why', async (commandArguments, expectedText) => {
  expect(await runKeyCommand(...commandArguments)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedText),
  });
});

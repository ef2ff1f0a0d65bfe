import { runSql } from '../../../dev/postgres';
import { runAdmin } from '../../../test/support/builtServer';
import { startTestServer } from '../../../test/support/testServer';
import { HeadMailService } from '../../src/audit/headMail.service';
import { SealsService } from '../../src/audit/seals.service';

let server;

const sealEntries = () => server.app.get(SealsService).sealEntries();
const verifyChain = (...options) =>
  runAdmin(['audit', 'verify', ...options], {
    DATABASE_URL: server.databaseUrl,
  });
const readHead = async () =>
  (await verifyChain()).stdout.match(/Head: (\w{64})/)[1];

/** Runs a statement as the database's owner, who can switch the triggers off. */
function tamperWith(table, statement) {
  return runSql(
    server.databaseUrl,
    `ALTER TABLE ${table} DISABLE TRIGGER USER; ${statement}; ALTER TABLE ${table} ENABLE TRIGGER USER`,
  );
}

beforeEach(async () => {
  server = await startTestServer({
    auditHeadRecipient: 'auditor@badlo.example',
  });
  await sealEntries();
  await server.createRider({ name: 'Sealed rider' });
  await sealEntries();
  await server.createZone();
  await sealEntries();
});

afterEach(() => server.close());

test.each([
  [
    'altered',
    2,
    `UPDATE audit_entries SET after = after || '{"name": "Forged"}' WHERE entity_type = 'rider'`,
  ],
  [
    'altered',
    2,
    `UPDATE audit_entries SET at = at + interval '1 millisecond' WHERE entity_type = 'rider'`,
  ],
  ['removed', 2, `DELETE FROM audit_entries WHERE entity_type = 'rider'`],
  [
    'added',
    1,
    `INSERT INTO audit_entries (sequence_number, action, entity_type, entity_id) OVERRIDING SYSTEM VALUE VALUES (-1, 'a', 'b', 'c')`,
  ],
])(
  'verification finds entries that were %s in seal %i',
  async (damage, sealNumber, statement) => {
    await tamperWith('audit_entries', statement);
    expect(await verifyChain()).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        `Seal ${sealNumber}, .* entries were ${damage}`,
      ),
    });
  },
);

test('the chain passes through a head that was kept earlier', async () => {
  const head = await readHead();
  await server.createZone();
  await sealEntries();
  expect(await verifyChain('--head', head)).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('at seal 3'),
  });
});

test('a kept head reveals a chain that was rewritten from scratch', async () => {
  const head = await readHead();
  await tamperWith(
    'audit_entries',
    `DELETE FROM audit_entries WHERE entity_type = 'rider'`,
  );
  await tamperWith('audit_seals', 'DELETE FROM audit_seals');
  await sealEntries();
  expect(await verifyChain('--head', head)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('does not pass through'),
  });
});

test('no seal covers an entry whose transaction is still open', async () => {
  await server.database.runTransaction(
    { source: 'operator' },
    async transaction => {
      await transaction.queryRows(
        `INSERT INTO zones (name) VALUES ('Committed last')`,
      );
      await server.createZone();
      await sealEntries();
    },
  );
  await sealEntries();
  expect(await verifyChain()).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Not sealed yet: 0'),
  });
});

test('a busy log with competing sealers verifies', async () => {
  async function repeatTask(task) {
    for (let count = 0; count < 30; count += 1) await task();
  }
  await Promise.all(
    [
      server.createZone,
      server.createRider,
      server.createKeyfob,
      sealEntries,
      sealEntries,
    ].map(repeatTask),
  );
  await sealEntries();
  expect(await verifyChain()).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Not sealed yet: 0'),
  });
});

test('the head is mailed once a day', async () => {
  const head = await readHead();
  const headMail = server.app.get(HeadMailService);
  await Promise.all([headMail.sendHeadIfDue(), headMail.sendHeadIfDue()]);
  expect(server.mailbox.messages).toMatchObject([
    { to: 'auditor@badlo.example', text: expect.stringContaining(head) },
  ]);
});

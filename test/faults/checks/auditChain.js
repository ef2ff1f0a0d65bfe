import { runAdmin } from '../../support/builtServer';
import { waitUntil } from '../../support/waitUntil';

/** Verifies the whole log, through the head that the servers mailed if one arrived. */
export async function checkAuditChain({ queryRows, databaseUrl, mailServer }) {
  await waitUntil(async () => {
    const [{ isSealed }] = await queryRows(
      `SELECT max(last_sequence_number) = (SELECT max(sequence_number) FROM audit_entries) AS "isSealed"
       FROM audit_seals`,
    );
    return isSealed;
  });
  const head = mailServer.mails
    .map(({ text }) => text.match(/[0-9a-f]{64}/)?.[0])
    .find(Boolean);
  const { exitCode, stderr } = await runAdmin(
    ['audit', 'verify', ...(head ? ['--head', head] : [])],
    { DATABASE_URL: databaseUrl },
  );
  return exitCode === 0 ? [] : [stderr.trim()];
}

import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createPhotoDirectory } from '../../../backend/src/adapters/photoDirectory';

const joinAuditEntry = (keyColumn, action) =>
  `JOIN audit_entries audit ON audit.entity_id = ${keyColumn}::text AND audit.action = '${action}'`;

/** For each kind of write, a query that gives one row per stored record and audit entry. */
const STORED_WRITE_QUERIES = {
  report: `SELECT description AS key, created_by AS "authorId", photo_paths AS "photoPaths"
    FROM issues ${joinAuditEntry('issues.id', 'issue.report')}`,
  photo: `SELECT photos.id AS key, sha256 FROM photos ${joinAuditEntry('photos.id', 'photo.create')}`,
  note: `SELECT text AS key, issue_id AS "issueId"
    FROM issue_notes ${joinAuditEntry('issue_notes.id', 'issue_note.add')}`,
  issueStatus: `SELECT issue_id AS key, status
    FROM issue_changes ${joinAuditEntry('issue_id', 'issue.change_status')}`,
  command: `SELECT commands.id AS key, state, target_id AS "targetId"
    FROM commands JOIN audit_entries ON command_id = commands.id AND NOT is_step`,
  commandResult: `SELECT id AS key FROM commands, jsonb_array_elements(answers) answer
    WHERE answer ->> 'state' = 'acknowledged'`,
  removal: `SELECT battery_removals.id AS key, serial
    FROM battery_removals ${joinAuditEntry('battery_removals.id', 'battery_removal.create')}`,
  validatedKeyfob: `SELECT uid AS key FROM keyfobs ${joinAuditEntry('uid', 'keyfob.validate')}`,
  disabledKeyfob: `SELECT uid AS key, status FROM keyfobs ${joinAuditEntry('uid', 'keyfob.disable')}`,
  vehicleStatus: `SELECT reason AS key, after ->> 'status' AS status
    FROM audit_entries WHERE action = 'vehicle.change_status'`,
  walletEntry: `SELECT wallet_entries.id AS key, rider_ref AS "riderRef", amount_paise::integer AS "amountPaise"
    FROM wallet_entries ${joinAuditEntry('wallet_entries.id', 'wallet_entry.create')}`,
};

export async function checkConfirmedWrites({ queryRows, journal }) {
  const storedCopies = {};
  for (const [kind, query] of Object.entries(STORED_WRITE_QUERIES)) {
    for (const { key, ...content } of await queryRows(query)) {
      storedCopies[`${kind} ${key}`] ??= [];
      storedCopies[`${kind} ${key}`].push(content);
    }
  }
  return journal.writes.flatMap(({ kind, key, content }) => {
    const copies = storedCopies[`${kind} ${key}`] ?? [];
    return isDeepStrictEqual(copies, [content])
      ? []
      : `${kind} ${key}: stored ${JSON.stringify(copies)}, expected ${JSON.stringify([content])}`;
  });
}

export async function checkPhotoFiles({ queryRows, photoDirectory }) {
  const { readPhoto } = createPhotoDirectory(photoDirectory);
  const violations = [];
  for (const { id, sha256 } of await queryRows(
    'SELECT id, sha256 FROM photos',
  )) {
    const bytes = await readPhoto(sha256).catch(() => '');
    if (createHash('sha256').update(bytes).digest('hex') !== sha256)
      violations.push(`the file of photo ${id} is missing or altered`);
  }
  return violations;
}

import { createHash, randomUUID } from 'node:crypto';
import { createJpegImage } from '../../support/photos';

const MAX_PHOTOS_PER_REPORT = 2;

async function takePhoto({ app }) {
  const id = randomUUID();
  const bytes = await createJpegImage({ width: 16, height: 16 }).toBuffer();
  await app.device.photoFiles.savePhoto(id, bytes);
  return { id, sha256: createHash('sha256').update(bytes).digest('hex') };
}

/** A report or note counts as confirmed once the outbox has it, as it does for the agent. */
export async function submitReport(agent, vehicle) {
  const photos = await Promise.all(
    Array.from(
      { length: agent.random.drawInteger(0, MAX_PHOTOS_PER_REPORT) },
      () => takePhoto(agent),
    ),
  );
  const id = randomUUID();
  const description = `Report ${id}`;
  await agent.app.submitItem({
    id,
    kind: 'report',
    issueId: id,
    vehicle: { id: vehicle.id, riderId: vehicle.riderId },
    body: { category: 'other', description },
    photoIds: photos.map(photo => photo.id),
  });
  agent.issueIds.push(id);
  agent.journal.recordWrite('report', description, {
    authorId: agent.staff.id,
    photoPaths: photos.map(photo => `/photos/${photo.id}`),
  });
  for (const photo of photos)
    agent.journal.recordWrite('photo', photo.id, { sha256: photo.sha256 });
}

/** Writes on the newest report, which may still be in the outbox. */
export async function submitNote(agent, vehicle) {
  if (agent.issueIds.length === 0) await submitReport(agent, vehicle);
  const id = randomUUID();
  const text = `Note ${id}`;
  const issueId = agent.issueIds.at(-1);
  await agent.app.submitItem({ id, kind: 'note', issueId, body: { text } });
  agent.journal.recordWrite('note', text, { issueId });
}

export async function startIssue(agent, vehicle) {
  if (agent.issueIds.length === 0) await submitReport(agent, vehicle);
  const id = agent.issueIds.shift();
  const change = { status: 'in_progress' };
  await agent.sendRequest('PATCH', `/issues/${id}`, change);
  agent.journal.recordWrite('issueStatus', id, change);
}

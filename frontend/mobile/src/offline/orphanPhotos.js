import { DRAFT_KEY_PREFIX } from './drafts';
import { OUTBOX_KEY_PREFIX } from './outbox';

/** Removes photo files that no person's draft or outbox refers to. */
export async function removeOrphanPhotos(records, photoFiles) {
  const storedIds = await photoFiles.listPhotoIds();
  const entries = [
    ...(await records.listEntries(DRAFT_KEY_PREFIX)),
    ...(await records.listEntries(OUTBOX_KEY_PREFIX)),
  ];
  // An unreadable record could refer to any of the files.
  if (entries.some(([, record]) => !record)) return;
  const usedIds = new Set(
    entries.flatMap(([, record]) => record.photoIds ?? []),
  );
  await Promise.all(
    storedIds
      .filter(id => !usedIds.has(id))
      .map(id => photoFiles.removePhoto(id)),
  );
}

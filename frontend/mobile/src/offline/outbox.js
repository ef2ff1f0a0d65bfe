import { RequestError } from '../api/requestError';

export const OUTBOX_KEY_PREFIX = 'outbox/';

const getRecordKey = item => `${OUTBOX_KEY_PREFIX}${item.staffId}/${item.id}`;

/**
 * The signed-in person's unsent reports and notes, oldest first. An item is
 * `{ id, kind, staffId, sequenceNumber, issueId, vehicle, body, photoIds,
 * uploadedPhotoIds, queuedAt, refusal }`. A report's `issueId` is its own id.
 */
export function createOutbox({ records, photoFiles, clock, onChange }) {
  let staffId = null;
  let items = [];

  function setItems(newItems) {
    items = newItems.sort(
      (left, right) => left.sequenceNumber - right.sequenceNumber,
    );
    onChange(items);
  }

  /** The item is shown only once it is on disk, and only to its own author. */
  async function saveItem(item) {
    await records.writeRecord(getRecordKey(item), item).catch(() => {
      throw new RequestError('storage_failed');
    });
    if (item.staffId === staffId)
      setItems([...items.filter(({ id }) => id !== item.id), item]);
  }

  async function removeItem(item) {
    await records.removeRecord(getRecordKey(item));
    setItems(items.filter(({ id }) => id !== item.id));
    await Promise.allSettled(
      item.photoIds.map(photoId => photoFiles.removePhoto(photoId)),
    );
  }

  return {
    getItems: () => items,
    saveItem,
    removeItem,

    async open(staff) {
      staffId = staff?.id ?? null;
      setItems(
        staff
          ? await records.listRecords(`${OUTBOX_KEY_PREFIX}${staff.id}/`)
          : [],
      );
    },

    /** Adds an item, or replaces a refused one that has the same id. */
    enqueueItem({ photoIds = [], ...content }) {
      const replacedItem = items.find(({ id }) => id === content.id);
      return saveItem({
        sequenceNumber: (items.at(-1)?.sequenceNumber ?? 0) + 1,
        queuedAt: new Date(clock.getTime()).toISOString(),
        ...replacedItem,
        ...content,
        staffId,
        photoIds,
        uploadedPhotoIds: [],
        refusal: null,
      });
    },

    /** Discarding a report discards its notes first. */
    async discardItem(item) {
      const notes = items.filter(
        ({ kind, issueId }) => kind === 'note' && issueId === item.id,
      );
      for (const discardedItem of [...notes, item])
        await removeItem(discardedItem);
    },
  };
}

export const DRAFT_KEY_PREFIX = 'draft/';

export const getReportDraftKey = vehicleId => `report/${vehicleId}`;
export const getCorrectionDraftKey = itemId => `correction/${itemId}`;
export const getNoteDraftKey = issueId => `note/${issueId}`;

/** The signed-in person's unsubmitted reports and notes, by key. */
export function createDrafts({ records, onChange }) {
  let keyPrefix = null;
  let drafts = {};

  function setDrafts(newDrafts) {
    drafts = newDrafts;
    onChange(drafts);
  }

  return {
    /** `submittedIds` names drafts that reached the outbox just before the app was killed. */
    async open(staff, submittedIds) {
      keyPrefix = staff && `${DRAFT_KEY_PREFIX}${staff.id}/`;
      const openDrafts = {};
      for (const draft of staff ? await records.listRecords(keyPrefix) : []) {
        if (submittedIds.includes(draft.id))
          await records.tryRemoveRecord(keyPrefix + draft.key);
        else openDrafts[draft.key] = draft;
      }
      setDrafts(openDrafts);
    },

    getDraft: key => drafts[key],

    saveDraft(key, values) {
      const draft = { ...values, key };
      setDrafts({ ...drafts, [key]: draft });
      return records.tryWriteRecord(keyPrefix + key, draft);
    },

    removeDraft(key) {
      const { [key]: _removed, ...remaining } = drafts;
      setDrafts(remaining);
      return records.tryRemoveRecord(keyPrefix + key);
    },
  };
}

import { formatAccessScope } from '@badlo/domain/accessScope';
import { DAY_MS, MINUTE_MS } from '@badlo/domain/durations';

export const MAX_CACHED_RESPONSES = 200;

const KEY_PREFIX = 'cache/';
const LIFETIME_MS = 3 * DAY_MS;
const MAX_CLOCK_ROLLBACK_MS = 5 * MINUTE_MS;

/** The signed-in person's last answers from the server: `{ key, data, fetchedAtMs }` by key. */
export function createResponseCache({ records, clock, onChange }) {
  let owner = null;
  let entries = {};
  let requestCount = 0;
  const savedRequestNumbers = new Map();

  function setEntries(newEntries) {
    entries = newEntries;
    onChange(entries);
  }

  function removeEntries(keys) {
    setEntries(
      Object.fromEntries(
        Object.entries(entries).filter(([key]) => !keys.includes(key)),
      ),
    );
    return Promise.all(
      keys.map(key => records.tryRemoveRecord(KEY_PREFIX + key)),
    );
  }

  function saveResponse(key, data, fetchedAtMs = clock.getTime()) {
    if (!owner) return;
    const entry = { key, owner, data, fetchedAtMs };
    setEntries({ ...entries, [key]: entry });
    records.tryWriteRecord(KEY_PREFIX + key, entry);

    const oldestFirst = Object.values(entries).sort(
      (left, right) => left.fetchedAtMs - right.fetchedAtMs,
    );
    if (oldestFirst.length > MAX_CACHED_RESPONSES)
      removeEntries([oldestFirst[0].key]);
  }

  /** A clock that was set back would make old values look fresh, so it expires them too. */
  async function removeIfExpired() {
    const keys = Object.keys(entries);
    if (keys.length === 0) return;
    const idleMs =
      clock.getTime() - Math.max(...keys.map(key => entries[key].fetchedAtMs));
    if (idleMs > LIFETIME_MS || idleMs < -MAX_CLOCK_ROLLBACK_MS)
      await removeEntries(keys);
  }

  return {
    saveResponse,
    removeIfExpired,

    /** Loads what was cached for this person, role and zone, and erases everything else. */
    async open(staff) {
      owner = staff && `${staff.id} ${formatAccessScope(staff)}`;
      const ownEntries = {};
      for (const [storageKey, entry] of await records.listEntries(KEY_PREFIX)) {
        if (entry?.owner === owner) ownEntries[entry.key] = entry;
        else await records.tryRemoveRecord(storageKey);
      }
      setEntries(ownEntries);
      await removeIfExpired();
    },

    getEntry: key => entries[key],

    /** Saves what `fetchData` resolves to. A 404 removes the key and the keys below it. */
    async fetchAndSave(key, fetchData) {
      requestCount += 1;
      const requestNumber = requestCount;
      try {
        const data = await fetchData();
        // A slow answer must not replace the answer to a later request.
        if (requestNumber > (savedRequestNumbers.get(key) ?? 0)) {
          savedRequestNumbers.set(key, requestNumber);
          saveResponse(key, data);
        }
        return data;
      } catch (error) {
        if (error.status === 404)
          removeEntries(
            Object.keys(entries).filter(other =>
              `${other}/`.startsWith(`${key}/`),
            ),
          );
        throw error;
      }
    },
  };
}

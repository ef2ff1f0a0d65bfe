/** Raise this only together with a migration in `decodeRecord`. */
const FORMAT_VERSION = 1;

export function encodeRecord(record) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, record });
}

/** Returns null for absent or damaged text, and for a format that this release does not know. */
export function decodeRecord(text) {
  try {
    const { formatVersion, record } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? record : null;
  } catch {
    return null;
  }
}

/** Versioned JSON records in the phone's storage, one key for each. */
export function createRecordStore(storage) {
  // Native storage may run concurrent calls in any order, so they are queued here.
  let lastOperation = Promise.resolve();

  function enqueue(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  /** Resolves to `[key, record]` pairs. An unreadable record is null, and stays in storage. */
  function listEntries(keyPrefix) {
    return enqueue(async () => {
      const keys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(keyPrefix),
      );
      return Object.entries(await storage.getMany(keys)).map(([key, text]) => [
        key,
        decodeRecord(text),
      ]);
    });
  }

  const writeRecord = (key, record) =>
    enqueue(() => storage.setItem(key, encodeRecord(record)));
  const removeRecord = key => enqueue(() => storage.removeItem(key));

  return {
    listEntries,
    listRecords: async keyPrefix =>
      (await listEntries(keyPrefix))
        .map(([, record]) => record)
        .filter(Boolean),
    writeRecord,
    removeRecord,
    // For data that the app can do without when the phone's storage is full.
    tryWriteRecord: (key, record) => writeRecord(key, record).catch(() => {}),
    tryRemoveRecord: key => removeRecord(key).catch(() => {}),
  };
}

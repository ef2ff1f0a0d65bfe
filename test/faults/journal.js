/** What the clients were told during a run, to be compared with the database afterwards. */
export function createJournal() {
  const counts = {};
  const writes = [];
  const violations = [];

  return {
    counts,
    writes,
    violations,

    incrementCount(group, name) {
      counts[group] ??= {};
      counts[group][name] = (counts[group][name] ?? 0) + 1;
    },

    sumCounts: group =>
      Object.values(counts[group] ?? {}).reduce((sum, count) => sum + count, 0),

    /** `key` identifies the write within its kind, and `content` is what must be stored. */
    recordWrite: (kind, key, content = {}) =>
      writes.push({ kind, key, content }),

    recordViolation: message => violations.push(message),
  };
}

// The Date header has whole seconds, so a smaller difference is only noise.
const TOLERANCE_MS = 2000;
const RECORD_KEY = 'clock';

/** The server's time, kept as an offset from the phone's clock, which is often wrong. */
export function createServerClock(records) {
  let offsetMs = 0;

  return {
    getTime: () => Date.now() + offsetMs,

    async loadOffset() {
      const [record] = await records.listRecords(RECORD_KEY);
      offsetMs = record?.offsetMs ?? 0;
    },

    synchronize(dateHeader) {
      const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        records.tryWriteRecord(RECORD_KEY, { offsetMs });
      }
    },
  };
}

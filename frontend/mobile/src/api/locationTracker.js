import { MINUTE_MS } from '@badlo/domain/durations';

const REFRESH_AFTER_MS = MINUTE_MS / 2;
const MAX_FIX_AGE_MS = 3 * MINUTE_MS;

/** Remembers the phone's last position, so that no write has to wait for one. */
export function createLocationTracker(deviceLocation) {
  let fix = null;
  let pendingFix = null;
  let hasPrompted = false;

  const getFixAgeMs = () => (fix ? Date.now() - fix.takenAtMs : Infinity);

  async function takeFix(canPrompt) {
    hasPrompted = true;
    const position = await deviceLocation
      .getPosition({ canPrompt })
      .catch(() => null);
    if (position) fix = { position, takenAtMs: Date.now() };
    pendingFix = null;
  }

  /** Returns `{ lat, lng }`, or null if there is no recent fix. */
  const getRecentPosition = () =>
    getFixAgeMs() <= MAX_FIX_AGE_MS ? fix.position : null;

  return {
    getRecentPosition,

    /** Asks for permission only the first time, or when the person requests it. */
    async refreshPosition({ isRequested = false } = {}) {
      if (getFixAgeMs() > REFRESH_AFTER_MS)
        pendingFix ??= takeFix(isRequested || !hasPrompted);
      await pendingFix;
    },
  };
}

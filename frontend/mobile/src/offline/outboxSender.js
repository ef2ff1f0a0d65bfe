import { MINUTE_MS, SECOND_MS } from '@badlo/domain/durations';
import { isRefusal, serializeError } from '../api/requestError';
import { deliverItem } from './deliverItem';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;
// This many failures in a row point to the connection, not to the items.
const MAX_CONSECUTIVE_FAILURES = 3;

/** Lists the items that can be sent now: a note waits for its report and for earlier notes. */
function listSendableItems(items) {
  const blockedIssueIds = new Set();
  return items.filter(item => {
    const isSendable = !item.refusal && !blockedIssueIds.has(item.issueId);
    if (item.kind === 'report' || !item.refusal)
      blockedIssueIds.add(item.issueId);
    return isSendable;
  });
}

/** Sends the outbox one item at a time, and retries on a back-off timer. */
export function createOutboxSender({
  outbox,
  session,
  photoFiles,
  isOnline,
  onSendingChange,
  onDelivered,
}) {
  const failureCounts = new Map();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer = null;
  let lastPass = Promise.resolve();

  /** Items that failed least come first, so that none can hold up the rest. */
  function selectNextItem(failedIds) {
    const getFailureCount = item => failureCounts.get(item.id) ?? 0;
    return listSendableItems(outbox.getItems())
      .filter(item => !failedIds.has(item.id))
      .sort((left, right) => getFailureCount(left) - getFailureCount(right))[0];
  }

  /** Delivers the item or marks it refused. Throws if it must be tried again. */
  async function sendItem(item) {
    try {
      onDelivered(
        item,
        await deliverItem({ outbox, session, photoFiles }, item),
      );
      await outbox.removeItem(item);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await outbox.saveItem({ ...item, refusal: serializeError(error) });
    }
  }

  async function runPass() {
    const failedIds = new Set();
    let consecutiveFailures = 0;
    while (isOnline() && consecutiveFailures < MAX_CONSECUTIVE_FAILURES) {
      const item = selectNextItem(failedIds);
      if (!item) break;
      onSendingChange(item.id);
      try {
        await sendItem(item);
        failureCounts.delete(item.id);
        consecutiveFailures = 0;
      } catch {
        failureCounts.set(item.id, (failureCounts.get(item.id) ?? 0) + 1);
        failedIds.add(item.id);
        consecutiveFailures += 1;
      }
    }
    onSendingChange(null);
    scheduleRetry(failedIds.size > 0);
  }

  function scheduleRetry(hasFailures) {
    clearTimeout(retryTimer);
    if (hasFailures && isOnline())
      retryTimer = setTimeout(sendItems, retryDelayMs);
    retryDelayMs = hasFailures
      ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
      : FIRST_RETRY_DELAY_MS;
  }

  /** Starts a pass over the outbox after any that is running, and resolves when it ends. */
  function sendItems() {
    lastPass = lastPass.then(runPass);
    return lastPass;
  }

  return { sendItems };
}

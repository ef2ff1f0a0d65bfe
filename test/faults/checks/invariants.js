import { checkAuditChain } from './auditChain';
import {
  checkAcknowledgements,
  checkCommandArrivals,
  checkCommandResolution,
} from './commands';
import {
  checkBatteryEvents,
  checkBatteryPositions,
  checkWallets,
} from './fleetState';
import { checkNoticeDelivery, checkNoticeOrder } from './notices';
import { checkOutboxes, checkSessions } from './phones';
import { checkConfirmedWrites, checkPhotoFiles } from './writes';

/** Each check takes the finished run and returns a message for every violation. */
const INVARIANTS = {
  'every confirmed write is stored once, with its audit entry':
    checkConfirmedWrites,
  'every photo has its file': checkPhotoFiles,
  'every outbox is empty': checkOutboxes,
  'nobody was signed out': checkSessions,
  'no command is pending past its deadline': checkCommandResolution,
  'no command was sent after its deadline': checkCommandArrivals,
  'only confirmed commands took effect': checkAcknowledgements,
  'every notice was delivered': checkNoticeDelivery,
  "each record's notices arrived in order": checkNoticeOrder,
  'every wallet equals its ledger': checkWallets,
  'every battery shows its newest events': checkBatteryEvents,
  'every battery is where staff last put it': checkBatteryPositions,
  'audit verify passes': checkAuditChain,
  'the servers recovered, with no 500, crash or logged secret': ({ journal }) =>
    journal.violations,
};

/** Resolves to `{ name, violations }` for each invariant. A check that throws has failed. */
export async function checkInvariants(run) {
  const results = [];
  for (const [name, check] of Object.entries(INVARIANTS)) {
    try {
      results.push({ name, violations: await check(run) });
    } catch (error) {
      results.push({ name, violations: [error.message] });
    }
  }
  return results;
}

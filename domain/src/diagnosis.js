import { isLowCharge } from './charge.js';
import { DAY_MS, HOUR_MS } from './durations.js';
import { listSlots } from './slots.js';
import { getAgeMs, isStale } from './staleness.js';

export const REFUSAL_RELEVANCE_MS = DAY_MS;
export const LATE_CONFIRMATION_RELEVANCE_MS = HOUR_MS;

/** Every cause that can keep a rider from swapping, most serious first. */
const CAUSE_CODES = [
  'blocked',
  'in_repair',
  'awaiting_redeploy',
  'no_rider',
  'no_keyfob',
  'balance_negative',
  'slot_empty',
  'battery_low',
  'battery_unlocked',
  'battery_silent',
  'command_pending',
  'command_late',
  'keyfob_refused',
];

function listAccountCauses({ status, rider, keyfob, wallet }) {
  return [
    status !== 'active' && { code: status },
    !rider && { code: 'no_rider' },
    rider && !keyfob && { code: 'no_keyfob' },
    wallet.balancePaise < 0 && {
      code: 'balance_negative',
      balancePaise: wallet.balancePaise,
    },
  ];
}

function listSlotCauses({ slot, battery }, fetchedAtMs) {
  if (!battery) return [{ code: 'slot_empty', slot }];
  const { socPercent, socUpdatedAt, lockState } = battery;
  // Measured when the detail was fetched: a phone without signal does not make a battery silent.
  const isSilent = socUpdatedAt === null || isStale(socUpdatedAt, fetchedAtMs);
  return [
    isLowCharge(socPercent) && { code: 'battery_low', slot },
    lockState === 'unlocked' && { code: 'battery_unlocked', slot },
    isSilent && { code: 'battery_silent', slot },
  ];
}

function listActivityCauses(
  { pendingCommands, lateCommand, keyfobRefusal },
  nowMs,
) {
  return [
    ...pendingCommands.map(command => ({ code: 'command_pending', command })),
    lateCommand &&
      getAgeMs(lateCommand.confirmedAt, nowMs) <=
        LATE_CONFIRMATION_RELEVANCE_MS && {
        code: 'command_late',
        command: lateCommand,
      },
    keyfobRefusal &&
      getAgeMs(keyfobRefusal.at, nowMs) <= REFUSAL_RELEVANCE_MS && {
        code: 'keyfob_refused',
        refusal: keyfobRefusal,
      },
  ];
}

function listDataGaps({ rider, wallet, batteries, serverTime }, nowMs) {
  if (isStale(serverTime, nowMs)) return ['detail_stale'];
  return [
    rider && wallet.balancePaise === null && 'balance_unknown',
    isStale(wallet.updatedAt, nowMs) && 'balance_stale',
    batteries.some(battery => isStale(battery.socUpdatedAt, nowMs)) &&
      'charge_stale',
  ].filter(Boolean);
}

/**
 * Answers "Why can't this rider swap?" from a vehicle detail. `causes` are in the
 * order of CAUSE_CODES. `dataGaps` names stale or unknown data; all is well only
 * when both lists are empty.
 */
export function diagnoseVehicle(vehicle, nowMs) {
  const fetchedAtMs = new Date(vehicle.serverTime).getTime();
  const causes = [
    ...listAccountCauses(vehicle),
    ...listSlots(vehicle).flatMap(slot => listSlotCauses(slot, fetchedAtMs)),
    ...listActivityCauses(vehicle, nowMs),
  ]
    .filter(Boolean)
    .sort(
      (left, right) =>
        CAUSE_CODES.indexOf(left.code) - CAUSE_CODES.indexOf(right.code),
    );
  return { causes, dataGaps: listDataGaps(vehicle, nowMs) };
}

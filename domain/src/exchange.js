import { findReplacementProblem } from './commandRules.js';
import { listSlots } from './slots.js';

export const EXCHANGE_STEPS = ['scan', 'unlock', 'remove', 'issue'];

/**
 * Returns the current step of a battery exchange, or 'done'. It depends only on
 * the slot's state and the replacement as it was scanned, so any phone can resume it.
 */
export function getExchangeStep(vehicle, slot, replacement) {
  const installed = vehicle.batteries.find(battery => battery.slot === slot);
  if (!replacement || findReplacementProblem(replacement)) return 'scan';
  if (installed?.serial === replacement.serial) return 'done';
  if (!installed) return 'issue';
  return installed.lockState === 'locked' ? 'unlock' : 'remove';
}

function getExchangeRank({ battery }) {
  if (!battery) return -3;
  if (battery.lockState === 'unlocked') return -2;
  return battery.socPercent ?? -1;
}

/** Suggests the slot whose exchange is furthest along, or else the one with the least charge. */
export function suggestExchangeSlot(vehicle) {
  return listSlots(vehicle).sort(
    (left, right) => getExchangeRank(left) - getExchangeRank(right),
  )[0].slot;
}

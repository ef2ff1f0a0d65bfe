import { isLowCharge } from './charge.js';
import { SECOND_MS } from './durations.js';
import { ProblemError } from './errors/index.js';
import { findValidationProblem } from './keyfobs.js';

/** A command with no answer times out after this long. */
export const COMMAND_TIMEOUT_MS = 30 * SECOND_MS;

/** The server refuses a new command that the agent confirmed longer ago than this. */
export const MAX_CONFIRMATION_AGE_MS = 30 * SECOND_MS;

/** The phone polls at this interval, and the server holds each poll for as long. */
export const COMMAND_POLL_INTERVAL_MS = 2 * SECOND_MS;

// Each rule takes a vehicle detail and returns the ProblemError that forbids the action, or null.

function findInstalledBattery(vehicle, serial) {
  return vehicle.batteries.find(battery => battery.serial === serial);
}

export function findUnlockProblem(vehicle, serial) {
  if (vehicle.status === 'blocked') return new ProblemError('vehicle_blocked');
  if (!findInstalledBattery(vehicle, serial))
    return new ProblemError('battery_not_in_vehicle');
  return null;
}

/** The part of the issue rule that depends on the battery alone. */
export function findReplacementProblem({ status, socPercent }) {
  if (status === 'in_vehicle') return new ProblemError('battery_in_use');
  if (status === 'faulty') return new ProblemError('battery_faulty');
  if (socPercent === null) return new ProblemError('battery_charge_unknown');
  if (isLowCharge(socPercent))
    return new ProblemError('battery_charge_low', { socPercent });
  return null;
}

export function findIssueProblem(vehicle, battery, slot) {
  if (slot > vehicle.slotCount) return new ProblemError('slot_unknown');
  if (vehicle.batteries.some(installed => installed.slot === slot))
    return new ProblemError('slot_taken');
  return findReplacementProblem(battery);
}

export function findProvisionProblem(vehicle, keyfob) {
  if (!vehicle.rider) return new ProblemError('vehicle_without_rider');
  if (!keyfob || keyfob.status === 'unassigned')
    return new ProblemError('keyfob_not_validated');
  return (
    findValidationProblem(keyfob) ??
    (vehicle.keyfob ? new ProblemError('rider_has_keyfob') : null)
  );
}

export function findRemovalProblem(vehicle, serial, role) {
  const battery = findInstalledBattery(vehicle, serial);
  if (!battery) return new ProblemError('battery_not_in_vehicle');
  if (battery.lockState === 'locked' && role !== 'supervisor')
    return new ProblemError('battery_locked');
  return null;
}

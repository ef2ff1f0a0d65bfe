import { ProblemError } from '@badlo/domain/errors';
import { DatabaseError } from 'pg';

const DEADLOCK_DETECTED = '40P01';
// Connection exceptions, insufficient resources, timeouts, shutdowns, and a read-only standby.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|25P03|25006)/;

/** The constraints that concurrent requests can violate, with the error that each one means. */
const CONSTRAINT_ERROR_CODES = {
  commands_pkey: 'id_conflict',
  commands_pending_battery_key: 'battery_command_pending',
  commands_pending_slot_key: 'slot_command_pending',
  commands_pending_keyfob_key: 'keyfob_command_pending',
  commands_pending_rider_key: 'rider_command_pending',
  battery_removals_pkey: 'id_conflict',
  batteries_slot_key: 'slot_taken',
  slot_within_slot_count: 'slot_unknown',
  keyfobs_active_rider_key: 'rider_has_keyfob',
};

// Two transactions registered the same new battery; the second attempt finds it.
const RETRYABLE_CONSTRAINTS = ['batteries_pkey', 'batteries_serial_key_key'];

export function toUnavailableProblem(cause) {
  return new ProblemError('database_unavailable', {}, { cause });
}

/** These fields quote rows and parameters, such as a password hash, and the error may be logged. */
function removeQuotedValues(error) {
  return Object.assign(error, { detail: undefined, where: undefined });
}

export function translateQueryError(error) {
  // pg reports a lost connection as a plain Error.
  if (
    !(error instanceof DatabaseError) ||
    UNAVAILABLE_SQLSTATE.test(error.code)
  ) {
    return toUnavailableProblem(error);
  }
  const code = CONSTRAINT_ERROR_CODES[error.constraint];
  return code ? new ProblemError(code) : removeQuotedValues(error);
}

export function isRetryable(error) {
  return (
    error.code === DEADLOCK_DETECTED ||
    RETRYABLE_CONSTRAINTS.includes(error.constraint)
  );
}

import { STAFF_ROLES } from './enums.js';
import { ProblemError } from './errors/index.js';

const SUPERVISOR = ['supervisor'];

/** For each status, the statuses that may follow it and the roles that may choose them. */
export const VEHICLE_TRANSITIONS = {
  refusalCode: 'vehicle_status_refused',
  rolesByStatus: {
    active: { in_repair: STAFF_ROLES, blocked: SUPERVISOR },
    in_repair: { awaiting_redeploy: STAFF_ROLES, blocked: SUPERVISOR },
    awaiting_redeploy: { active: STAFF_ROLES, blocked: SUPERVISOR },
    blocked: {
      active: SUPERVISOR,
      in_repair: SUPERVISOR,
      awaiting_redeploy: SUPERVISOR,
    },
  },
};

export const ISSUE_TRANSITIONS = {
  refusalCode: 'issue_status_refused',
  rolesByStatus: {
    open: { in_progress: STAFF_ROLES },
    in_progress: { resolved: STAFF_ROLES },
    resolved: { closed: SUPERVISOR, open: SUPERVISOR },
    closed: {},
  },
};

export function listNextStatuses(transitions, status, role) {
  const rolesByNextStatus = transitions.rolesByStatus[status];
  return Object.keys(rolesByNextStatus).filter(nextStatus =>
    rolesByNextStatus[nextStatus].includes(role),
  );
}

/** Returns the ProblemError that forbids the status change, or null. */
export function findTransitionProblem(transitions, { from, to, role }) {
  const roles = transitions.rolesByStatus[from][to];
  if (!roles) return new ProblemError(transitions.refusalCode);
  return roles.includes(role) ? null : new ProblemError('not_allowed');
}

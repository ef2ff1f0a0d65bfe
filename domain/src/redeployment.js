import { toIndianDay } from './days.js';
import { ProblemError } from './errors/index.js';

/** Returns the ProblemError that forbids `day` as a redeployment date, or null. */
export function findRedeploymentProblem(day, nowMs) {
  return day < toIndianDay(nowMs)
    ? new ProblemError('redeployment_date_past')
    : null;
}

/** Returns 'due' or 'overdue' for a vehicle that should be back on the road, otherwise null. */
export function getRedeploymentUrgency({ status, redeploymentDate }, nowMs) {
  if (status === 'active' || redeploymentDate === null) return null;
  const today = toIndianDay(nowMs);
  if (redeploymentDate === today) return 'due';
  return redeploymentDate < today ? 'overdue' : null;
}

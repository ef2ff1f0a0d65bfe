/** A battery below this state of charge counts as low and cannot be issued. */
const MIN_ISSUE_SOC_PERCENT = 20;

export function isLowCharge(socPercent) {
  return socPercent !== null && socPercent < MIN_ISSUE_SOC_PERCENT;
}

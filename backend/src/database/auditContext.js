export const SYSTEM_AUDIT_CONTEXT = { source: 'system' };
export const OPERATOR_AUDIT_CONTEXT = { source: 'operator' };
export const BATTERY_AUDIT_CONTEXT = { source: 'battery' };
export const BILLING_AUDIT_CONTEXT = { source: 'billing' };
export const PARTNER_AUDIT_CONTEXT = { source: 'partner' };

/**
 * Describes a write by a member of staff to the audit triggers. `action` starts
 * with the entity type whose entry it names; other writes become its steps.
 */
export function buildStaffAuditContext(
  actorId,
  action,
  { vehicleId, commandId, reason, lat, lng } = {},
) {
  return {
    source: 'staff',
    actorId,
    action,
    vehicleId,
    commandId,
    reason,
    lat,
    lng,
  };
}

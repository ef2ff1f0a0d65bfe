export const STAFF_ROLES = ['agent', 'supervisor'];

export const VEHICLE_TYPES = [
  'two_wheeler',
  'e_rickshaw',
  'three_wheeler_cargo',
];
export const VEHICLE_STATUSES = [
  'active',
  'blocked',
  'in_repair',
  'awaiting_redeploy',
];

export const BATTERY_STATUSES = [
  'in_vehicle',
  'at_station',
  'faulty',
  'in_transit',
];
export const LOCK_STATES = ['locked', 'unlocked'];

export const KEYFOB_SOURCES = ['own', 'partner'];
export const KEYFOB_STATUSES = [
  'unassigned',
  'validated',
  'active',
  'disabled',
];

export const COMMAND_TYPES = ['unlock', 'issue', 'provision_fob'];
export const COMMAND_STATES = [
  'pending',
  'acknowledged',
  'failed',
  'timed_out',
];
export const UNLOCK_REASONS = ['swap', 'fault', 'stuck'];

export const ISSUE_CATEGORIES = [
  'battery_stuck',
  'low_soc',
  'fob_rejected',
  'vehicle_fault',
  'other',
];
export const ISSUE_STATUSES = ['open', 'in_progress', 'resolved', 'closed'];

export const WALLET_ENTRY_KINDS = [
  'top_up',
  'swap',
  'refund',
  'penalty',
  'adjustment',
];
export const STATEMENT_LINE_KINDS = [...WALLET_ENTRY_KINDS, 'unexplained'];

export const API_KEY_SCOPES = ['battery', 'billing', 'partner'];
export const PARTNER_GRANTS = ['personal', 'location', 'photos'];

// The icon and tone of each enumerated value, so that colour is never the only signal.

export const VEHICLE_TYPE_ICONS = {
  two_wheeler: 'moped-electric',
  e_rickshaw: 'rickshaw-electric',
  three_wheeler_cargo: 'truck-flatbed',
};

export const VEHICLE_STATUS_STYLES = {
  active: { tone: 'success', icon: 'check-circle' },
  blocked: { tone: 'error', icon: 'cancel' },
  in_repair: { tone: 'warning', icon: 'wrench' },
  awaiting_redeploy: { tone: 'warning', icon: 'calendar-clock' },
};

export const BATTERY_STATUS_STYLES = {
  in_vehicle: { tone: 'info', icon: 'moped-electric' },
  at_station: { tone: 'success', icon: 'ev-station' },
  in_transit: { tone: 'info', icon: 'truck-fast' },
  faulty: { tone: 'error', icon: 'alert-circle' },
};

export const ISSUE_STATUS_STYLES = {
  queued: { tone: 'warning', icon: 'cloud-upload-outline' },
  refused: { tone: 'error', icon: 'alert-circle' },
  open: { tone: 'info', icon: 'record-circle-outline' },
  in_progress: { tone: 'warning', icon: 'progress-wrench' },
  resolved: { tone: 'success', icon: 'check-circle' },
  closed: { tone: 'neutral', icon: 'archive-check' },
};

export const ISSUE_CATEGORY_ICONS = {
  battery_stuck: 'battery-lock',
  low_soc: 'battery-low',
  fob_rejected: 'key-alert',
  vehicle_fault: 'wrench',
  other: 'message-alert',
};

export const STATEMENT_KIND_ICONS = {
  top_up: 'wallet-plus',
  swap: 'battery-sync',
  refund: 'cash-refund',
  penalty: 'gavel',
  adjustment: 'plus-minus-variant',
  unexplained: 'help-circle',
};

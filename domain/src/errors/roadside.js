export const ROADSIDE_ERRORS = {
  serial_malformed: {
    status: 400,
    detail: 'A battery serial has letters or digits.',
  },
  battery_unknown: {
    status: 404,
    detail: 'No battery has this serial. Check it and try again.',
  },
  battery_not_in_vehicle: {
    status: 409,
    detail: 'This battery is no longer in this vehicle.',
  },
  battery_in_use: {
    status: 409,
    detail: 'This battery is already in use in a vehicle.',
  },
  battery_faulty: {
    status: 409,
    detail: 'This battery is marked faulty. Use another one.',
  },
  battery_charge_low: {
    status: 409,
    detail:
      'Low charge: {{socPercent}}%. A battery needs at least 20% to be issued.',
  },
  battery_charge_unknown: {
    status: 409,
    detail: 'This battery has never reported its charge. Use another one.',
  },
  battery_locked: {
    status: 409,
    detail:
      'Unlock the battery first. Only a supervisor can remove a locked one.',
  },
  battery_command_pending: {
    status: 409,
    detail:
      'Another command is waiting for this battery. Try again in 30 seconds.',
  },

  slot_unknown: { status: 409, detail: 'This vehicle has no such slot.' },
  slot_taken: { status: 409, detail: 'This slot already holds a battery.' },
  slot_command_pending: {
    status: 409,
    detail:
      'Another command is waiting for this slot. Try again in 30 seconds.',
  },

  vehicle_blocked: {
    status: 409,
    detail: 'This vehicle is blocked. A supervisor must unblock it first.',
  },
  vehicle_without_rider: {
    status: 409,
    detail: 'This vehicle has no rider, so it cannot take a fob.',
  },
  vehicle_rider_changed: {
    status: 409,
    detail: 'This vehicle now has a different rider.',
  },
  vehicle_status_refused: {
    status: 409,
    detail: 'The vehicle cannot move to this status from its current one.',
  },
  vehicle_change_ambiguous: {
    status: 400,
    detail: 'Send either redeploymentDate or status.',
  },
  redeployment_date_past: {
    status: 400,
    detail: 'The date must be today or later.',
  },

  keyfob_malformed: {
    status: 400,
    detail: 'A fob UID has 8 to 20 characters, using only 0–9 and A–F.',
  },
  keyfob_in_use: { status: 409, detail: 'Fob already in use' },
  keyfob_disabled: {
    status: 409,
    detail: 'This fob was disabled and cannot be used again.',
  },
  keyfob_not_validated: { status: 409, detail: 'Validate this fob first.' },
  keyfob_command_pending: {
    status: 409,
    detail: 'This fob is being provisioned already. Try again in 30 seconds.',
  },
  rider_has_keyfob: {
    status: 409,
    detail: 'This rider already has an active fob. Disable it first.',
  },
  rider_command_pending: {
    status: 409,
    detail:
      'Another fob is being provisioned for this rider. Try again in 30 seconds.',
  },

  confirmation_expired: {
    status: 409,
    detail:
      'The request took too long to arrive, so nothing was sent. Try again.',
  },
};

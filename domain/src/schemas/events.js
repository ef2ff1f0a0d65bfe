import { array, object } from 'yup';
import { BATTERY_STATUSES, LOCK_STATES, WALLET_ENTRY_KINDS } from '../enums.js';
import {
  enumField,
  numberField,
  textField,
  timeField,
  uuidField,
} from './fields.js';
import { keyfobUidField, serialField, slotField } from './roadside.js';

const MAX_EVENT_COUNT = 5000;

// ₹100 crore. Sums of many such amounts still fit a JavaScript integer.
const MAX_PAISE = 1e11;

const at = timeField().required();
const paise = numberField().integer().min(-MAX_PAISE).max(MAX_PAISE).required();

const riderRefField = textField(100).required();

function requireInVehicle(field) {
  return field
    .nullable()
    .when('status', { is: 'in_vehicle', then: schema => schema.required() });
}

export const eventBatchSchema = object({
  events: array()
    .max(MAX_EVENT_COUNT, { code: 'event_batch_too_large' })
    .required(),
});

/** For each event type, the key scope that may send it and the schema of its fields. */
export const EVENT_TYPES = {
  'battery.reading': {
    scope: 'battery',
    schema: object({
      at,
      serial: serialField,
      socPercent: numberField().min(0).max(100).required(),
    }),
  },
  'battery.placed': {
    scope: 'battery',
    schema: object({
      at,
      serial: serialField,
      status: enumField(BATTERY_STATUSES).required(),
      lockState: enumField(LOCK_STATES).required(),
      registration: requireInVehicle(textField(32)),
      slot: requireInVehicle(slotField),
    }),
  },
  'command.result': {
    scope: 'battery',
    schema: object({
      at,
      commandId: uuidField().required(),
      state: enumField(['acknowledged', 'failed']).required(),
      errorCode: textField(100).nullable(),
    }),
  },
  'keyfob.refused': {
    scope: 'battery',
    schema: object({
      at,
      uid: keyfobUidField,
      station: textField(100).required(),
      reason: textField(200).required(),
    }),
  },
  'wallet.entry': {
    scope: 'billing',
    schema: object({
      at,
      id: textField(100).required(),
      riderRef: riderRefField,
      kind: enumField(WALLET_ENTRY_KINDS).required(),
      amountPaise: paise,
      note: textField(500).nullable(),
    }),
  },
  'wallet.balance': {
    scope: 'billing',
    schema: object({ at, riderRef: riderRefField, balancePaise: paise }),
  },
  'wallet.checkpoint': { scope: 'billing', schema: object({ at }) },
};

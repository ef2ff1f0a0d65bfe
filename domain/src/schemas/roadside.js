import { number, object } from 'yup';
import {
  COMMAND_TYPES,
  KEYFOB_SOURCES,
  UNLOCK_REASONS,
  VEHICLE_STATUSES,
} from '../enums.js';
import {
  normalizeIdentifier,
  parseKeyfobUid,
  toSerialKey,
} from '../identifiers.js';
import { parseScannedCode } from '../scannedCodes.js';
import {
  dayField,
  enumField,
  locationFields,
  numberField,
  pageFields,
  stringField,
  textField,
  timeField,
  uuidField,
} from './fields.js';

export const MAX_SERIAL_LENGTH = 64;
export const MAX_SEARCH_LENGTH = 500;

export const serialField = textField(MAX_SERIAL_LENGTH, text =>
  normalizeIdentifier(parseScannedCode(text)),
)
  .required()
  .test(
    'serial',
    { code: 'serial_malformed' },
    serial => !serial || toSerialKey(serial) !== '',
  );

export const keyfobUidField = stringField(
  text => parseKeyfobUid(text) ?? text.trim(),
)
  .required()
  .test(
    'uid',
    { code: 'keyfob_malformed' },
    uid => !uid || parseKeyfobUid(uid) !== null,
  );

const reasonField = textField(200);
const unlockReasonField = enumField(UNLOCK_REASONS).required();
export const slotField = numberField().integer().min(1).max(99);

export const searchQuerySchema = object({
  q: textField(MAX_SEARCH_LENGTH).required(),
  ...pageFields,
});

export const unlockFormSchema = object({ reason: unlockReasonField });
export const optionalReasonSchema = object({ reason: reasonField });
export const requiredReasonSchema = object({ reason: reasonField.required() });

export const commandRequestSchema = object({
  id: uuidField(),
  type: enumField(COMMAND_TYPES).required(),
  vehicleId: uuidField().required(),
  targetId: stringField()
    .required()
    .when('type', {
      is: 'provision_fob',
      then: () => keyfobUidField,
      otherwise: () => serialField,
    }),
  reason: reasonField
    .nullable()
    .when('type', { is: 'unlock', then: () => unlockReasonField }),
  slot: slotField
    .nullable()
    .when('type', { is: 'issue', then: field => field.required() }),
  // The rider whom the agent saw. A fob is never provisioned for a different one.
  riderId: uuidField(),
  confirmedAt: timeField(),
  ...locationFields,
});

export const commandQuerySchema = object({
  waitMs: number().integer().min(0).default(0),
});

export const serialSchema = object({ serial: serialField });

export const REMOVAL_STATUSES = ['in_transit', 'faulty'];

export const removalSchema = object({
  id: uuidField(),
  vehicleId: uuidField().required(),
  status: enumField(REMOVAL_STATUSES).required(),
  reason: reasonField.nullable(),
  ...locationFields,
});

export const keyfobUidSchema = object({ uid: keyfobUidField });

export const keyfobValidationSchema = object({
  uid: keyfobUidField,
  source: enumField(KEYFOB_SOURCES).default('own'),
  ...locationFields,
});

export const keyfobChangeSchema = object({
  status: enumField(['disabled']).required(),
  reason: reasonField.required(),
  ...locationFields,
});

export const vehicleStatusSchema = object({
  status: enumField(VEHICLE_STATUSES).required(),
  reason: reasonField.required(),
});

export const vehicleChangeSchema = object({
  redeploymentDate: dayField(),
  status: enumField(VEHICLE_STATUSES),
  reason: reasonField.when('status', {
    is: Boolean,
    then: field => field.required(),
  }),
  ...locationFields,
}).test(
  'one-change',
  { code: 'vehicle_change_ambiguous' },
  change =>
    (change.status === undefined) !== (change.redeploymentDate === undefined),
);

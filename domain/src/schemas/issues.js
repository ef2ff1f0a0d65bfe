import { array, object } from 'yup';
import { ISSUE_CATEGORIES, ISSUE_STATUSES } from '../enums.js';
import {
  enumField,
  locationFields,
  pageFields,
  stringField,
  textField,
  timeField,
  uuidField,
} from './fields.js';

export const MAX_TEXT_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 4;

/** The statuses that count as open work on Home and on Vehicle Detail. */
export const UNRESOLVED_STATUSES = ['open', 'in_progress'];

export const reportFormSchema = object({
  category: enumField(ISSUE_CATEGORIES).required(),
  description: textField(MAX_TEXT_LENGTH).required(),
});

export const issueRequestSchema = reportFormSchema.shape({
  id: uuidField(),
  vehicleId: uuidField().required(),
  riderId: uuidField().nullable(),
  photoPaths: array(textField(100).required()).max(MAX_PHOTO_COUNT).default([]),
  capturedAt: timeField(),
  ...locationFields,
});

export const issueChangeSchema = object({
  status: enumField(ISSUE_STATUSES),
  assigneeId: uuidField(),
  updatedAt: timeField(),
  ...locationFields,
}).test(
  'one-change',
  { code: 'issue_change_ambiguous' },
  change => (change.status === undefined) !== (change.assigneeId === undefined),
);

export const issueQuerySchema = object({
  scope: enumField(['mine', 'zone']).default('mine'),
  // One status, or several separated by commas.
  status: stringField().test(
    'statuses',
    {
      code: 'field_not_allowed',
      params: { values: ISSUE_STATUSES.join(', ') },
    },
    text =>
      !text || text.split(',').every(status => ISSUE_STATUSES.includes(status)),
  ),
  ...pageFields,
});

export const noteFormSchema = object({
  text: textField(MAX_TEXT_LENGTH).required(),
});

export const noteRequestSchema = noteFormSchema.shape({
  id: uuidField(),
  ...locationFields,
});

export const photoUploadSchema = object({ id: uuidField() });

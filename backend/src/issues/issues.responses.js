import { ISSUE_CATEGORIES, ISSUE_STATUSES } from '@badlo/domain/enums';
import {
  arrayOf,
  decimal,
  enumOf,
  flag,
  integer,
  nullableEnumOf,
  objectOf,
  text,
  time,
  uuid,
} from '../http/responseFields';

export const issueResponse = objectOf({
  id: uuid,
  vehicleId: uuid,
  registration: text,
  riderId: uuid.nullable(),
  riderName: text.nullable(),
  category: enumOf(ISSUE_CATEGORIES),
  description: text,
  photoPaths: arrayOf(text),
  lat: decimal.nullable(),
  lng: decimal.nullable(),
  locationMissing: flag,
  status: enumOf(ISSUE_STATUSES),
  assigneeId: uuid,
  assigneeName: text,
  assigneeActive: flag,
  createdBy: uuid,
  createdByName: text,
  capturedAt: time,
  createdAt: time,
  updatedAt: time,
});

export const noteResponse = objectOf({
  id: uuid,
  issueId: uuid,
  authorId: uuid,
  authorName: text,
  text,
  createdAt: time,
});

export const issueDetailResponse = issueResponse.shape({
  notes: arrayOf(noteResponse),
  history: arrayOf(
    objectOf({
      id: uuid,
      actorName: text,
      status: nullableEnumOf(ISSUE_STATUSES),
      assigneeName: text.nullable(),
      at: time,
    }),
  ),
});

export const issueCountsResponse = objectOf({ mine: integer, zone: integer });

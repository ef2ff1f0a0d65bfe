import { KEYFOB_SOURCES, KEYFOB_STATUSES } from '@badlo/domain/enums';
import {
  arrayOf,
  enumOf,
  objectOf,
  text,
  time,
  uuid,
} from '../http/responseFields';

export const keyfobResponse = objectOf({
  uid: text,
  source: enumOf(KEYFOB_SOURCES),
  status: enumOf(KEYFOB_STATUSES),
  riderId: uuid.nullable(),
  provisionedAt: time.nullable(),
});

export const validatedKeyfobResponse = keyfobResponse.shape({
  warnings: arrayOf(enumOf(['reversed_uid', 'random_uid'])),
});

import { BATTERY_STATUSES, LOCK_STATES } from '@badlo/domain/enums';
import {
  enumOf,
  integer,
  objectOf,
  text,
  time,
  uuid,
} from '../http/responseFields';

export const batteryResponse = objectOf({
  serial: text,
  status: enumOf(BATTERY_STATUSES),
  lockState: enumOf(LOCK_STATES),
  socPercent: integer.nullable(),
  socUpdatedAt: time.nullable(),
  vehicleId: uuid.nullable(),
  slot: integer.nullable(),
});

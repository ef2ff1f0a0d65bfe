import {
  COMMAND_TYPES,
  ISSUE_CATEGORIES,
  ISSUE_STATUSES,
  VEHICLE_STATUSES,
  VEHICLE_TYPES,
} from '@badlo/domain/enums';
import { batteryResponse } from '../batteries/batteries.responses';
import {
  arrayOf,
  day,
  enumOf,
  flag,
  integer,
  objectOf,
  text,
  time,
  uuid,
} from '../http/responseFields';
import { keyfobResponse } from '../keyfobs/keyfobs.responses';
import { walletResponse } from '../wallet/wallet.responses';

const commandSummary = objectOf({
  id: uuid,
  type: enumOf(COMMAND_TYPES),
  targetId: text,
  slot: integer.nullable(),
});

export const vehicleFields = {
  id: uuid,
  registration: text,
  type: enumOf(VEHICLE_TYPES),
  slotCount: integer,
  status: enumOf(VEHICLE_STATUSES),
  redeploymentDate: day.nullable(),
};

export const vehicleDetailResponse = objectOf({
  ...vehicleFields,
  statusReason: text.nullable(),
  zoneId: uuid,
  riderId: uuid.nullable(),
  rider: objectOf({
    id: uuid,
    ref: text,
    name: text,
    phoneLast4: text,
    partnerName: text.nullable(),
  }).nullable(),
  wallet: walletResponse,
  batteries: arrayOf(batteryResponse.omit(['vehicleId'])),
  keyfob: keyfobResponse.omit(['riderId']).nullable(),
  disabledKeyfob: objectOf({ uid: text, stationsUpdated: flag }).nullable(),
  keyfobRefusal: objectOf({ station: text, reason: text, at: time }).nullable(),
  pendingCommands: arrayOf(commandSummary),
  lateCommand: commandSummary
    .shape({ applied: flag, confirmedAt: time })
    .nullable(),
  openIssues: arrayOf(
    objectOf({
      id: uuid,
      category: enumOf(ISSUE_CATEGORIES),
      status: enumOf(ISSUE_STATUSES),
      createdAt: time,
    }),
  ),
  serverTime: time,
});

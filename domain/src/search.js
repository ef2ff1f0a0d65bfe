import {
  getRegistrationSuffix,
  normalizeIdentifier,
  parseKeyfobUid,
  toRegistrationKey,
  toSerialKey,
} from './identifiers.js';
import { parseScannedCode } from './scannedCodes.js';

/** The values of a search result's `matchedBy`, best match first. */
export const MATCH_KINDS = [
  'registration',
  'battery',
  'keyfob',
  'phone',
  'registration_suffix',
];

// Eight or more digits could be a UID or a serial, so they count as a phone
// number only in the form of a complete Indian mobile number.
const PHONE_SUFFIX = /^\d{4,7}$/;
const MOBILE_NUMBER = /^(?:\+91|0091|91)?0?[6-9]\d{9}$/;

/** Returns the lookup key that `query` yields for each of MATCH_KINDS, or null for none. */
export function buildSearchKeys(query) {
  const text = normalizeIdentifier(parseScannedCode(query));
  const number = text.replace(/[\s().-]/g, '');
  const isPhone = PHONE_SUFFIX.test(number) || MOBILE_NUMBER.test(number);
  return {
    registration: toRegistrationKey(text) || null,
    battery: toSerialKey(text) || null,
    keyfob: parseKeyfobUid(text),
    phone: isPhone ? number.slice(-4) : null,
    registration_suffix: /^\d{1,4}$/.test(number)
      ? number.padStart(4, '0')
      : null,
  };
}

function listVehicleKeys(vehicle) {
  return {
    registration: [toRegistrationKey(vehicle.registration)],
    battery: vehicle.batteries.map(battery => toSerialKey(battery.serial)),
    keyfob: [vehicle.keyfob?.uid],
    phone: [vehicle.rider?.phoneLast4],
    registration_suffix: [getRegistrationSuffix(vehicle.registration)],
  };
}

/** Searches vehicle details in memory, giving the items that `GET /search` would. */
export function searchVehicles(vehicles, query) {
  const searchKeys = buildSearchKeys(query);
  const searchedKinds = MATCH_KINDS.filter(kind => searchKeys[kind] !== null);
  return vehicles
    .map(vehicle => {
      const vehicleKeys = listVehicleKeys(vehicle);
      return {
        id: vehicle.id,
        registration: vehicle.registration,
        type: vehicle.type,
        riderName: vehicle.rider?.name ?? null,
        matchedBy: searchedKinds.find(kind =>
          vehicleKeys[kind].includes(searchKeys[kind]),
        ),
      };
    })
    .filter(item => item.matchedBy)
    .sort(
      (left, right) =>
        MATCH_KINDS.indexOf(left.matchedBy) -
        MATCH_KINDS.indexOf(right.matchedBy),
    );
}

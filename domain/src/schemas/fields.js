import { number, object, setLocale, string } from 'yup';
import { isValidDay } from '../days.js';

// A validation message is `{ code, params }` from the error catalogue, so the
// server can send it as a problem and the app can translate it.
setLocale({
  mixed: {
    default: { code: 'field_invalid' },
    required: { code: 'field_required' },
    defined: { code: 'field_required' },
    notNull: { code: 'field_required' },
    notType: ({ type }) => ({ code: 'field_wrong_type', params: { type } }),
    oneOf: ({ values }) => ({ code: 'field_not_allowed', params: { values } }),
  },
  string: {
    min: ({ min }) => ({ code: 'field_too_short', params: { min } }),
    matches: { code: 'field_invalid' },
  },
  number: {
    min: ({ min }) => ({ code: 'field_too_small', params: { min } }),
    max: ({ max }) => ({ code: 'field_too_large', params: { max } }),
    integer: { code: 'field_not_integer' },
  },
  array: {
    max: ({ max }) => ({ code: 'field_too_many_items', params: { max } }),
  },
});

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ISO_TIME =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):?[0-5]\d)$/;
// PostgreSQL text can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Counts code points, as PostgreSQL's char_length does. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Undoes yup's coercion, so that a value of the wrong JSON type fails validation. */
function keepOriginalValue(_castValue, originalValue) {
  return originalValue;
}

/** A string that is passed through `normalize` before it is validated. */
export function stringField(normalize = text => text) {
  return string().transform((_castValue, originalValue) =>
    typeof originalValue === 'string'
      ? normalize(originalValue)
      : originalValue,
  );
}

/** Storable text of at most `maxLength` characters, trimmed unless `normalize` says otherwise. */
export function textField(maxLength, normalize = text => text.trim()) {
  return stringField(normalize)
    .test({
      name: 'max',
      params: { max: maxLength },
      message: { code: 'field_too_long', params: { max: maxLength } },
      skipAbsent: true,
      test: text => countCharacters(text) <= maxLength,
    })
    .test({
      name: 'storable',
      message: { code: 'field_bad_characters' },
      skipAbsent: true,
      test: text => !UNSTORABLE_CHARACTER.test(text),
    });
}

/** One of `values`. An empty string, as an untouched picker gives, counts as absent. */
export function enumField(values) {
  return stringField(text => text || undefined).oneOf(values);
}

/** A JSON number. Query strings use yup's `number()`, which parses text. */
export function numberField() {
  return number().transform(keepOriginalValue);
}

/** A UUID of any version, lowercased. */
export function uuidField() {
  return stringField(text => text.toLowerCase()).matches(UUID, {
    message: { code: 'field_not_uuid' },
  });
}

export function dayField() {
  return stringField().test({
    name: 'day',
    message: { code: 'field_not_day' },
    skipAbsent: true,
    test: isValidDay,
  });
}

function isValidTime(text) {
  return ISO_TIME.test(text) && isValidDay(text.slice(0, 10));
}

export function timeField() {
  return stringField().test({
    name: 'time',
    message: { code: 'field_not_time' },
    skipAbsent: true,
    test: isValidTime,
  });
}

function coordinateField(limit, otherCoordinate) {
  return numberField()
    .min(-limit)
    .max(limit)
    .nullable()
    .test(
      'paired',
      { code: 'field_required' },
      (value, { parent }) => value != null || parent[otherCoordinate] == null,
    );
}

/** The phone's position, which any write may carry for the audit log. */
export const locationFields = {
  lat: coordinateField(90, 'lng'),
  lng: coordinateField(180, 'lat'),
};

export const MAX_PAGE_SIZE = 200;

/** The query parameters of every list. */
export const pageFields = {
  cursor: textField(1000),
  limit: number().integer().min(1).max(MAX_PAGE_SIZE).default(50),
};

export const idParamsSchema = object({ id: uuidField().required() });

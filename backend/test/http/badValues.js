import fc from 'fast-check';

// Values are JSON text, because some cannot be produced by JSON.stringify.

const SAMPLE_COUNT = 3;
const NESTING_DEPTH = 10_000;

const toJson = value => JSON.stringify(value);
const getJsonType = value => (Array.isArray(value) ? 'array' : typeof value);

function generateTextsWith(character) {
  const parts = fc.sample(fc.tuple(fc.string(), fc.string()), SAMPLE_COUNT);
  return [character, ...parts.map(pair => pair.join(character))];
}

function generateWrongTypes(type) {
  return [true, 7, 'seven', [], {}, ...fc.sample(fc.jsonValue(), SAMPLE_COUNT)]
    .filter(value => value !== null && getJsonType(value) !== type)
    .map(toJson);
}

/** Returns JSON values that no field of the yup type `type` accepts. */
export function generateInvalidValues(type) {
  return [
    ...generateWrongTypes(type),
    ...['\0', '\ud800', '\udfff'].flatMap(generateTextsWith).map(toJson),
    toJson('9'.repeat(5000)),
    '1e999',
    '-1e308',
    '9007199254740993',
    '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
    `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
    '{"toString":1,"valueOf":1,"length":1e9}',
    '{"__proto__":{"role":"supervisor"}}',
    '{"constructor":{"prototype":{"role":"supervisor"}}}',
    '[null]',
  ];
}

/** Returns percent-encoded values that no path or query parameter accepts. */
export function generateInvalidUrlValues() {
  return [...generateTextsWith('\0').map(encodeURIComponent), 'z'.repeat(5000)];
}

/** Returns texts that some fields accept and others refuse. */
export function generateExtremeTexts() {
  return [
    ...['', ' ', '-', '%', '\\', '"', "'", '{a,"b"}', '\\u0000', '{{field}}'],
    ...['__proto__', 'constructor', 'NULL', 'NaN', 'Infinity', 'infinity'],
    ...['1e308', '2147483648', '9'.repeat(30), '\u200b', '\ufdfa'.repeat(30)],
    ...['0000-00-00', '1000-01-01', '2999-12-31', '2027-02-30', '9999-12-31'],
    '0000-01-01T00:00:00Z',
    '1000-01-01T00:00+14:59',
    '1969-12-31T23:59:59.999999999-1459',
    '2016-12-31T23:59:60Z',
    '2999-12-31T23:59:59.999999999-14:59',
    '+275760-09-13T00:00:00Z',
    'https://badlo.example/%E0%A4%A',
    'https://badlo.example/%00',
    ...fc.sample(fc.string({ unit: 'binary' }), SAMPLE_COUNT),
  ];
}

/** Returns JSON values that some fields of the yup type `type` accept and others refuse. */
export function generateExtremeValues(type) {
  const texts = generateExtremeTexts().map(toJson);
  const valuesByType = {
    string: texts,
    array: texts.map(text => `[${text},${text}]`),
    number: [
      '0',
      '-0',
      '-1',
      '3',
      '99',
      '0.5',
      '5e-324',
      '1e-999',
      '32768',
      '1e11',
    ],
  };
  return ['null', ...valuesByType[type]];
}

/** Serialises `object` with its field `name` set to the JSON text `json`. */
export function replaceField(object, name, json) {
  const members = Object.entries(object)
    .filter(([key]) => key !== name)
    .map(([key, value]) => `"${key}":${toJson(value)}`);
  return `{${[...members, `"${name}":${json}`]}}`;
}

import fc from 'fast-check';
import {
  getRegistrationSuffix,
  parseKeyfobUid,
  toRegistrationKey,
  toSerialKey,
} from '../src/identifiers.js';
import { parseScannedCode } from '../src/scannedCodes.js';
import { buildSearchKeys } from '../src/search.js';

const anyText = fc.oneof(
  fc.string(),
  fc.string({
    unit: fc.integer({ min: 0, max: 0xffff }).map(String.fromCharCode),
  }),
  fc.webUrl(),
);

describe('registrations', () => {
  test.each([
    'dl-1er-123',
    'DL01ER0123',
    'dl1er0123',
    'IND DL 1 ER 0123',
    'DL–1ER–०१२३',
    '\u202aＤＬ 1ER 0123\u202c',
  ])('%s matches DL 1ER 0123', text => {
    expect(toRegistrationKey(text)).toBe(toRegistrationKey('DL 1ER 0123'));
  });

  test.each([
    ['PY-01 9999', 'PY019999'],
    ['PY 01 99', 'PY010099'],
  ])('%s, with no series letters, matches %s', (spaced, joined) => {
    expect(toRegistrationKey(spaced)).toBe(toRegistrationKey(joined));
  });

  test('plates that differ only in where the office ends stay apart', () => {
    expect(toRegistrationKey('PY 1 99')).not.toBe(toRegistrationKey('PY 19 9'));
  });

  test.each([
    ['KA 01 EK 171', '0171'],
    ['22 BH 1234 AA', '1234'],
    ['PY 01 0099', '0099'],
    ['TEMP', null],
  ])('the suffix of %s is %s', (registration, expected) => {
    expect(getRegistrationSuffix(registration)).toBe(expected);
  });
});

describe('keyfob UIDs', () => {
  test.each([
    ['04a1b2c3', '04A1B2C3'],
    ['04:A1:B2:C3', '04A1B2C3'],
    ['0x04 0xa1 0xb2 0xc3', '04A1B2C3'],
    ['04A1-B2C3', '04A1B2C3'],
    ['ED:B:A9:96', 'ED0BA996'],
    ['12345E10', '12345E10'],
  ])('%s reads as %s', (text, expected) => {
    expect(parseKeyfobUid(text)).toBe(expected);
  });

  test.each(['EDBA996', 'O4A1B2C3', 'A'.repeat(21), '1.2345E+10', ''])(
    '"%s" is malformed',
    text => {
      expect(parseKeyfobUid(text)).toBeNull();
    },
  );

  test('any bytes give the same UID with any separator and without leading zeros', () => {
    fc.assert(
      fc.property(
        fc.uint8Array({ minLength: 4, maxLength: 10 }),
        fc.constantFrom(':', '-', ' '),
        (bytes, separator) => {
          const text = Array.from(bytes, byte => byte.toString(16)).join(
            separator,
          );
          expect(parseKeyfobUid(text)).toBe(
            Buffer.from(bytes).toString('hex').toUpperCase(),
          );
        },
      ),
    );
  });
});

test.each([
  ['https://id.example.com/01/09520123456788/21/BX77120', 'BX77120'],
  [
    'https://id.example.com/x/01/09520123456788/10/LOT7/21/BX%2F77120?17=270101',
    'BX/77120',
  ],
  ['(01)09520123456788(21)BX77120', 'BX77120'],
  [' BX77120\r\n', 'BX77120'],
])('the scanned code %j carries %s', (content, expected) => {
  expect(parseScannedCode(content)).toBe(expected);
});

test.each([
  ['6789', '6789'],
  ['+91 81234 56789', '6789'],
  ['081234-56789', '6789'],
  ['६७८९', '6789'],
  ['௬௭௮௯', '6789'],
  ['0042', '0042'],
  ['789', null],
  ['12346789', null],
])('the search %s has the phone key %s', (query, expected) => {
  expect(buildSearchKeys(query).phone).toBe(expected);
});

test('any text gives search keys that are null or plain letters and digits', () => {
  fc.assert(
    fc.property(anyText, text => {
      const keys = Object.values(buildSearchKeys(text)).filter(
        key => key !== null,
      );
      expect(keys.filter(key => !/^[A-Z0-9]+$/.test(key))).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});

test.each([toRegistrationKey, toSerialKey])(
  '%p gives a key that is its own key',
  toKey => {
    fc.assert(
      fc.property(anyText, text => {
        expect(toKey(toKey(text))).toBe(toKey(text));
      }),
      { numRuns: 2000 },
    );
  },
);

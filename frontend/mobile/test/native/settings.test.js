import { parseSettings } from '../../src/config/settings';

test('a release build accepts an HTTPS address', () => {
  expect(
    parseSettings({ serverUrl: 'https://badlo.example/api', isRelease: true })
      .serverUrl,
  ).toBe('https://badlo.example/api');
});

test('a release build rejects an HTTP address', () => {
  expect(() =>
    parseSettings({ serverUrl: 'http://badlo.example', isRelease: true }),
  ).toThrow('BADLO_SERVER_URL must start with https:// in a release build.');
});

test('a debug build accepts an HTTP address', () => {
  expect(
    parseSettings({ serverUrl: 'http://127.0.0.1:3000', isRelease: false })
      .serverUrl,
  ).toBe('http://127.0.0.1:3000');
});

test.each([
  undefined,
  '',
  'badlo.example',
  'ftp://badlo.example',
  'https://',
  'https:///',
  'https://badlo .example',
])('the address %p is rejected', serverUrl => {
  expect(() => parseSettings({ serverUrl, isRelease: false })).toThrow(
    'BADLO_SERVER_URL',
  );
});

test('trailing slashes are removed from the address', () => {
  expect(
    parseSettings({ serverUrl: 'https://badlo.example//' }).serverUrl,
  ).toBe('https://badlo.example');
});

test.each([
  [undefined, false],
  ['', false],
  ['example-map-key', true],
])('the map key %p sets hasMapKey to %p', (mapKey, expected) => {
  expect(
    parseSettings({ serverUrl: 'https://badlo.example', mapKey }).hasMapKey,
  ).toBe(expected);
});

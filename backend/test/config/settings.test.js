import { Client } from 'pg';
import { createCertificate } from '../../../test/support/certificates';
import { setUpTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { readServerSettings } from '../../src/config/settings';
import { createHttpAdapter } from '../../src/http/createHttpAdapter';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://badlo@127.0.0.1/badlo',
  TOKEN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'badlo@badlo.example',
  BATTERY_BACKEND_URL: 'https://batteries.example',
  BATTERY_BACKEND_TOKEN: 'token',
  PHOTO_DIR: '/var/lib/badlo/photos',
};

const readSettings = overrides =>
  readServerSettings({ ...REQUIRED_SETTINGS, ...overrides });

test('optional settings have defaults', () => {
  expect(readSettings()).toMatchObject({
    http: { host: '127.0.0.1', port: 3000, tls: null, trustProxy: false },
    sms: null,
    metrics: null,
    logLevel: 'info',
  });
});

describe.each([undefined, ' '])('the value %p', value => {
  test.each(Object.keys(REQUIRED_SETTINGS))('reports %s as not set', name => {
    expect(() => readSettings({ [name]: value })).toThrow(
      new Error(`${name} is not set.`),
    );
  });
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/badlo'],
  ['DATABASE_URL', 'postgres://db.example/badlo?sslmode=disabled'],
  ['TOKEN_SECRET', 's'.repeat(31)],
  ['PORT', 'https'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'yes'],
  ['TRUST_PROXY', '2'],
  ['TRUST_PROXY', '10.0.0.300'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['SMTP_URL', 'mail.example:587'],
  ['SMTP_URL', 'smtp://'],
  ['SMTP_URL', 'smtp://user:100%@mail.example'],
  ['MAIL_FROM', 'Badlo'],
  ['SMS_URL', 'http://sms.example'],
  ['SMS_URL', 'https://badlo:secret@sms.example'],
  ['BATTERY_BACKEND_URL', 'batteries.example'],
  ['BATTERY_BACKEND_URL', 'http://batteries.example'],
  ['BATTERY_BACKEND_URL', 'http://127.0.0.1.example'],
  ['METRICS_PORT', '-1'],
  ['AUDIT_HEAD_EMAIL', 'auditor'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused in one line that names the setting', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(
    new RegExp(`^${name} is not valid: .+$`),
  );
});

test('the error for a malformed URL omits its password', () => {
  expect(() =>
    readSettings({ DATABASE_URL: 'postgres://badlo:hunter2@:x' }),
  ).toThrow(/^DATABASE_URL (?!.*hunter2)/);
});

test.each(['http://127.0.0.1:8080', 'http://localhost', 'http://[::1]'])(
  'the loopback service %s needs no TLS',
  url => {
    expect(
      readSettings({ BATTERY_BACKEND_URL: url, SMS_URL: url }),
    ).toMatchObject({ batteryBackend: { url }, sms: { url } });
  },
);

describe('database TLS', () => {
  const readSslOption = overrides =>
    new Client(readSettings(overrides).database).ssl;

  test.each([
    ['postgres://127.0.0.1/badlo', false],
    ['postgres://[::1]/badlo', false],
    ['postgres:///badlo?host=/var/run/postgresql', false],
    ['postgres://db.example/badlo', true],
    ['postgres://127.0.0.1/badlo?host=db.example', true],
    ['postgres://db.example/badlo?sslmode=disable', false],
    [
      'postgres://db.example/badlo?sslmode=no-verify',
      { rejectUnauthorized: false },
    ],
    ['postgres://127.0.0.1/badlo?sslmode=verify-full', {}],
  ])('%s gives pg the ssl option %j', (url, expectedOption) => {
    expect(readSslOption({ DATABASE_URL: url })).toEqual(expectedOption);
  });

  test('a remote host from PGHOST uses TLS', () => {
    expect(
      readSslOption({
        DATABASE_URL: 'postgres:///badlo',
        PGHOST: 'db.example',
      }),
    ).toBe(true);
  });
});

describe('listening beyond loopback', () => {
  const directory = setUpTemporaryDirectory();
  let certificate;

  const readWithTls = overrides =>
    readSettings({
      HOST: '0.0.0.0',
      TLS_CERT_FILE: certificate.certFile,
      TLS_KEY_FILE: certificate.keyFile,
      ...overrides,
    });

  beforeAll(async () => {
    certificate = await createCertificate(directory);
  });

  test.each([undefined, 'false', '0'])(
    'is refused without TLS when TRUST_PROXY is %p',
    value => {
      expect(() =>
        readSettings({ HOST: '0.0.0.0', TRUST_PROXY: value }),
      ).toThrow(/^HOST .*TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY\.$/);
    },
  );

  test('is allowed behind a proxy', () => {
    expect(
      readSettings({ HOST: '0.0.0.0', TRUST_PROXY: 'true' }).http.host,
    ).toBe('0.0.0.0');
  });

  test('is allowed with a certificate and its key', () => {
    expect(String(readWithTls().http.tls.cert)).toBe(certificate.cert);
  });

  describe.each(['TLS_CERT_FILE', 'TLS_KEY_FILE'])(
    'is refused when %s',
    name => {
      test.each([
        ['is not set', undefined],
        ['does not exist', `${__filename}.pem`],
        ['is not PEM', __filename],
      ])('%s', (_description, path) => {
        expect(() => readWithTls({ [name]: path })).toThrow(
          new RegExp(`^${name} is not .+$`),
        );
      });
    },
  );

  test("is refused with another certificate's key", async () => {
    const { keyFile } = await createCertificate(directory);
    expect(() => readWithTls({ TLS_KEY_FILE: keyFile })).toThrow(
      /^TLS_KEY_FILE is not valid: .+$/,
    );
  });
});

test.each([
  ['true', '172.18.0.5', '203.0.113.7'],
  ['1', '127.0.0.1', '203.0.113.7'],
  ['true', '198.51.100.9', '198.51.100.9'],
  ['::1, 198.51.100.0/24', '198.51.100.9', '203.0.113.7'],
  ['false', '172.18.0.5', '172.18.0.5'],
])(
  'with TRUST_PROXY=%s, a forwarded request from %s has the client address %s',
  async (value, remoteAddress, expectedAddress) => {
    const fastify = createHttpAdapter(
      readSettings({ TRUST_PROXY: value }).http,
    ).getInstance();
    fastify.get('/', async request => request.ip);
    const { body } = await fastify.inject({
      url: '/',
      remoteAddress,
      headers: { 'x-forwarded-for': '192.0.2.1, 203.0.113.7' },
    });
    expect(body).toBe(expectedAddress);
  },
);

import { createCertificate } from '../../../test/support/certificates';
import { startSmtpServer } from '../../../test/support/smtpServer';
import { setUpTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createSmtpMailer } from '../../src/adapters/smtpMailer';
import { readMailSettings } from '../../src/config/settings';

const MAIL = {
  to: 'asha@badlo.example',
  subject: 'आपका कोड',
  text: 'नमस्ते आशा',
};

const directory = setUpTemporaryDirectory();
let certificate;
let smtp;

beforeAll(async () => {
  certificate = await createCertificate(directory);
});
afterEach(() => smtp.close());

async function startServer(options) {
  smtp = await startSmtpServer({
    cert: certificate.cert,
    key: certificate.key,
    ...options,
  });
}

/** Sends with the TLS options that `smtpUrl` yields, but to the server on loopback. */
function sendMail(smtpUrl, { isCertificateTrusted = true } = {}) {
  const { from, transport } = readMailSettings({
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Badlo <badlo@badlo.example>',
  });
  return createSmtpMailer({
    from,
    transport: {
      ...transport,
      host: '127.0.0.1',
      port: smtp.port,
      tls: isCertificateTrusted ? { ca: certificate.cert } : {},
    },
  }).sendMail(MAIL);
}

describe.each([
  ['implicit TLS', 'smtps://mail.example', { secure: true }],
  ['STARTTLS', 'smtp://mail.example', { secure: false }],
])('%s', (_description, smtpUrl, serverOptions) => {
  beforeEach(() => startServer(serverOptions));

  test('delivers the mail encrypted', async () => {
    await sendMail(smtpUrl);
    expect(smtp.messages).toMatchObject([
      { ...MAIL, from: 'badlo@badlo.example', isEncrypted: true },
    ]);
  });

  test('refuses an untrusted certificate', async () => {
    await expect(
      sendMail(smtpUrl, { isCertificateTrusted: false }),
    ).rejects.toThrow(/self.signed certificate/);
    expect(smtp.messages).toEqual([]);
  });
});

test('a remote server without STARTTLS gets no mail', async () => {
  await startServer({ disabledCommands: ['STARTTLS'] });
  await expect(sendMail('smtp://mail.example')).rejects.toThrow('STARTTLS');
  expect(smtp.messages).toEqual([]);
});

test('a loopback relay needs no trusted certificate', async () => {
  await startServer();
  await sendMail('smtp://127.0.0.1', { isCertificateTrusted: false });
  expect(smtp.messages).toMatchObject([{ isEncrypted: false }]);
});

test('credentials in the URL are percent-decoded', async () => {
  await startServer();
  await sendMail('smtp://ops%40badlo.example:p%2Fss@mail.example');
  expect(smtp.messages[0].credentials).toEqual({
    username: 'ops@badlo.example',
    password: 'p/ss',
  });
});

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback, which accepts any credentials and keeps what it receives. */
export async function startSmtpServer(
  options = { disabledCommands: ['STARTTLS'] },
) {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: { username, password } }),
    async onData(stream, session, callback) {
      const { subject, text } = await simpleParser(stream);
      messages.push({
        from: session.envelope.mailFrom.address,
        to: session.envelope.rcptTo[0].address,
        subject,
        text,
        isEncrypted: session.secure,
        credentials: session.user,
      });
      callback();
    },
    ...options,
  });
  // A client that refuses the certificate resets the connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    port: smtp.server.address().port,
    messages,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}

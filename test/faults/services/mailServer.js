import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const SLOW_REPLY_DELAY_MS = 20_000;

/** An SMTP server whose `mode` is 'healthy', 'slow' or 'wrong' (refuses every mail). */
export async function startMailServer() {
  const mailServer = { mode: 'healthy', mails: [] };

  async function receiveMail(stream) {
    const { subject, text } = await simpleParser(stream);
    if (mailServer.mode === 'wrong') throw new Error('Mailbox unavailable');
    if (mailServer.mode === 'slow') await sleep(SLOW_REPLY_DELAY_MS);
    mailServer.mails.push({ subject, text });
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData: callbackify(receiveMail),
  });
  // Faults reset connections, which smtp-server reports as errors of the server.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  mailServer.url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  mailServer.close = () => smtp.close();
  return mailServer;
}

import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 15_000;

export function createSmtpMailer({ from, transport }) {
  const transporter = createTransport({
    ...transport,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      try {
        await transporter.sendMail({ from, to, subject, text });
      } catch (error) {
        throw new Error(
          `Sending through SMTP_URL failed: ${error.message || error.code}`,
          { cause: error },
        );
      }
    },

    checkConnection: () => transporter.verify(),
  };
}

/** A mailer and SMS sender that keeps its messages in memory. */
export function createFakeMailbox() {
  const messages = [];
  return {
    messages,
    async sendMail(mail) {
      messages.push({ channel: 'email', ...mail });
    },
    async sendSms(sms) {
      messages.push({ channel: 'sms', ...sms });
    },
  };
}

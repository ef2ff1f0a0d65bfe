import {
  assertSuccessStatus,
  checkHttpConnection,
  createHttpClient,
} from './httpClient';

export function createSmsGateway(settings) {
  const sendRequest = createHttpClient(settings);

  return {
    async sendSms({ to, text }) {
      assertSuccessStatus(
        await sendRequest({ method: 'POST', body: { to, text } }),
      );
    },

    checkConnection: () => checkHttpConnection(sendRequest),
  };
}

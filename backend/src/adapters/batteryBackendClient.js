import { COMMAND_TIMEOUT_MS } from '@badlo/domain/commandRules';
import { EVENT_TYPES } from '@badlo/domain/schemas/events';
import { stringField, timeField } from '@badlo/domain/schemas/fields';
import { parseInput } from '@badlo/domain/schemas/parseInput';
import { object } from 'yup';
import {
  assertSuccessStatus,
  checkHttpConnection,
  createHttpClient,
} from './httpClient';

const answerSchema = EVENT_TYPES['command.result'].schema
  .omit(['commandId'])
  .shape({ at: timeField().nullable() });

const refusalSchema = object({
  errorCode: stringField()
    .matches(/^[\w .:-]{1,100}$/)
    .required(),
});

function isRefusalStatus(status) {
  return status >= 400 && status < 500 && status !== 408 && status !== 429;
}

function getRefusalCode({ status, text }) {
  try {
    return parseInput(refusalSchema, JSON.parse(text)).errorCode;
  } catch {
    return `http_${status}`;
  }
}

export function createBatteryBackendClient(settings) {
  const sendRequest = createHttpClient(settings);

  return {
    /**
     * Resolves to `{ state, errorCode, at }`, with the state 'acknowledged', 'failed'
     * or 'accepted'. Rejects when the command should be sent again.
     */
    async sendCommand(command, signal) {
      const response = await sendRequest({
        method: 'POST',
        path: '/commands',
        body: command,
        timeoutMs: COMMAND_TIMEOUT_MS,
        signal,
      });
      if (response.status === 202) return { state: 'accepted' };
      if (isRefusalStatus(response.status))
        return { state: 'failed', errorCode: getRefusalCode(response) };
      assertSuccessStatus(response);
      return parseInput(answerSchema, JSON.parse(response.text));
    },

    async sendNotice(notice, signal) {
      assertSuccessStatus(
        await sendRequest({
          method: 'POST',
          path: '/notices',
          body: notice,
          signal,
        }),
      );
    },

    checkConnection: () => checkHttpConnection(sendRequest),
  };
}

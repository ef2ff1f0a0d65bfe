import { inspect } from 'node:util';
import { setUpHttpStub } from '../../../test/support/httpStub';
import { setUpOccupiedPort } from '../../../test/support/ports';
import { createSmsGateway } from '../../src/adapters/smsGateway';

const SMS = { to: '9000000001', text: '12345678 is your Badlo code.' };

const stub = setUpHttpStub();
const occupied = setUpOccupiedPort();

const sendSms = settings =>
  createSmsGateway({ url: stub.url, token: 'sms-token', ...settings }).sendSms(
    SMS,
  );

test('posts the message to the exact URL, with the token', async () => {
  await sendSms({ url: `${stub.url}/v1/send?sender=BADLO` });
  expect(stub.requests).toEqual([
    {
      method: 'POST',
      url: '/v1/send?sender=BADLO',
      authorization: 'Bearer sms-token',
      body: SMS,
    },
  ]);
});

test('sends no Authorization header without a token', async () => {
  await sendSms({ token: undefined });
  expect(stub.requests[0].authorization).toBeUndefined();
});

test.each([307, 401, 500])(
  'rejects after one request on status %i',
  async status => {
    stub.response = { status, headers: { location: '/elsewhere' } };
    await expect(sendSms()).rejects.toThrow(`status ${status}`);
    expect(stub.requests).toHaveLength(1);
  },
);

test('a network error holds no token, number or code', async () => {
  const error = await sendSms({
    url: `http://127.0.0.1:${occupied.port}`,
  }).catch(cause => cause);
  expect(error.message).toContain(`127.0.0.1:${occupied.port}`);
  expect(inspect(error, { depth: null })).not.toMatch(
    /sms-token|9000000001|12345678/,
  );
});

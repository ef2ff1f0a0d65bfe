import { setUpHttpStub } from '../../../test/support/httpStub';
import { createBatteryBackendClient } from '../../src/adapters/batteryBackendClient';

const COMMAND = { id: 'command-1', type: 'unlock', targetId: 'BX90001' };
const NOTICE = { id: 'notice-1', type: 'battery.removed', serial: 'BX90001' };

const stub = setUpHttpStub();

const createClient = () =>
  createBatteryBackendClient({
    url: `${stub.url}/v2/`,
    token: 'backend-token',
  });

function sendCommand(response) {
  stub.response = response;
  return createClient().sendCommand(COMMAND);
}

describe('a command', () => {
  test('is posted under the base URL, with the token', async () => {
    await sendCommand({ status: 202 });
    expect(stub.requests).toEqual([
      {
        method: 'POST',
        url: '/v2/commands',
        authorization: 'Bearer backend-token',
        body: COMMAND,
      },
    ]);
  });

  test.each([
    [200, { state: 'acknowledged' }, { state: 'acknowledged' }],
    [
      200,
      { state: 'failed', errorCode: 'latch_jammed' },
      { state: 'failed', errorCode: 'latch_jammed' },
    ],
    [202, undefined, { state: 'accepted' }],
    [202, { state: 'acknowledged' }, { state: 'accepted' }],
    [400, undefined, { state: 'failed', errorCode: 'http_400' }],
    [401, '<html>', { state: 'failed', errorCode: 'http_401' }],
    [404, { errorCode: 7 }, { state: 'failed', errorCode: 'http_404' }],
    [
      409,
      { errorCode: 'vehicle_moving' },
      { state: 'failed', errorCode: 'vehicle_moving' },
    ],
  ])(
    'answered with %i %j resolves to %j',
    async (status, body, expectedAnswer) => {
      expect(await sendCommand({ status, body })).toEqual(expectedAnswer);
    },
  );

  test("keeps the time of the backend's confirmation", async () => {
    const { at } = await sendCommand({
      status: 200,
      body: { state: 'acknowledged', at: '2026-05-01T10:00:00+05:30' },
    });
    expect(new Date(at).toISOString()).toBe('2026-05-01T04:30:00.000Z');
  });

  test.each([408, 429, 500, 503])(
    'answered with %i rejects, to be sent again',
    async status => {
      await expect(
        sendCommand({ status, body: { state: 'acknowledged' } }),
      ).rejects.toThrow(`status ${status}`);
    },
  );

  test.each([
    '',
    '<html>OK</html>',
    'null',
    '[]',
    '{}',
    '{"state":"accepted"}',
  ])(
    'answered with 200 and the body %p rejects, to be sent again',
    async body => {
      await expect(sendCommand({ status: 200, body })).rejects.toThrow();
    },
  );

  test('answered with more than 64 KiB rejects, to be sent again', async () => {
    const body = { state: 'acknowledged', padding: 'x'.repeat(64 * 1024) };
    await expect(sendCommand({ status: 200, body })).rejects.toThrow(
      'exceeded max size',
    );
  });

  test('is not sent once its signal has aborted', async () => {
    await expect(
      createClient().sendCommand(COMMAND, AbortSignal.abort()),
    ).rejects.toThrow('aborted');
    expect(stub.requests).toEqual([]);
  });

  test.each([302, 307])('does not follow a %i redirect', async status => {
    await expect(
      sendCommand({ status, headers: { location: '/elsewhere' } }),
    ).rejects.toThrow(`status ${status}`);
    expect(stub.requests).toHaveLength(1);
  });
});

describe('a notice', () => {
  test.each([200, 202, 204])('is delivered by status %i', async status => {
    stub.response = { status };
    await createClient().sendNotice(NOTICE);
    expect(stub.requests).toMatchObject([{ url: '/v2/notices', body: NOTICE }]);
  });

  test.each([302, 400, 503])(
    'rejects on status %i, to be sent again',
    async status => {
      stub.response = { status };
      await expect(createClient().sendNotice(NOTICE)).rejects.toThrow(
        `status ${status}`,
      );
    },
  );
});

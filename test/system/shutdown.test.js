import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { startBuiltServer } from '../support/builtServer';
import { setUpTestServer, TEST_PASSWORD } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();

describe('SIGTERM with a request in flight', () => {
  let agent;
  let builtServer;
  let exit;
  let response;
  let body;

  const isRefusingRequests = () =>
    fetch(`${builtServer.url}/health`).then(
      () => false,
      () => true,
    );

  beforeAll(async () => {
    ({ agent } = await server.createStaffedZone());
    builtServer = await startBuiltServer({
      ...server.environment,
      METRICS_PORT: '0',
    });
    // "100 Continue" shows that the server has begun the request and awaits its body.
    const request = createRequest(`${builtServer.url}/auth/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');

    exit = builtServer.stop();
    await waitUntil(isRefusingRequests);
    request.end(
      JSON.stringify({ email: agent.authSubject, password: TEST_PASSWORD }),
    );
    [response] = await once(request, 'response');
    body = await readJson(response);
  });

  afterAll(() => builtServer.stop('SIGKILL'));

  test('answers the request', () => {
    expect(body.staff.id).toBe(agent.id);
  });

  test('closes the connection after the response', () => {
    expect(response.headers.connection).toBe('close');
  });

  test('exits with 0', async () => {
    expect(await exit).toBe(0);
  });
});

test('SIGINT exits with 0', async () => {
  const builtServer = await startBuiltServer(server.environment);
  expect(await builtServer.stop('SIGINT')).toBe(0);
});

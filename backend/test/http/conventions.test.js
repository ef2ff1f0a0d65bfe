import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();

test.each([
  ['GET', '/health'],
  ['HEAD', '/health'],
  ['GET', '/ready'],
])('%s %s answers 204 without a token', async (method, path) => {
  const response = await fetch(server.url + path, { method });
  expect(response.status).toBe(204);
});

test('an error is problem JSON with the id of its request', async () => {
  const { body, headers } = await server.anonymous.get('/nothing-here');
  expect(body).toMatchObject({
    status: 404,
    code: 'route_not_found',
    requestId: headers.get('x-request-id'),
  });
});

test.each(['/health', '/nothing-here'])('%s forbids caching', async path => {
  const { headers } = await server.anonymous.get(path);
  expect(headers.get('cache-control')).toBe('no-store');
});

test.each(['/vehicles/1', '/nothing-here'])(
  'DELETE %s gets 405',
  async path => {
    const { body } = await server.anonymous.send('DELETE', path);
    expect(body).toMatchObject({ status: 405, code: 'deletion_refused' });
  },
);

test('the log names a request by id and route, without its token or query', async () => {
  const { agent } = await server.createStaffedZone();
  const { headers } = await agent.get('/search?q=8123456789');

  const line = server.logLines.find(text =>
    text.includes(headers.get('x-request-id')),
  );
  expect(JSON.parse(line)).toMatchObject({
    route: '/search',
    status: 200,
    callerId: agent.id,
  });
  expect(server.logLines.join()).not.toMatch(
    new RegExp(`8123456789|${agent.token}`),
  );
});

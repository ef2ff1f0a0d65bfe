import { setUpTestServer } from '../../../../test/support/testServer';
import {
  expireToken,
  failWithServerError,
  loseReply,
  loseRequest,
  setUpSignedInPhone,
} from '../testPhone';

const server = setUpTestServer();
const context = setUpSignedInPhone(server);

const fetchVehicle = () =>
  context.phone.runtime.session.sendAuthorizedRequest({
    url: `/vehicles/${context.vehicle.id}`,
  });

test('five requests that meet an expired token share one refresh, and all succeed', async () => {
  const urls = [];
  let rejectedResponse;
  context.phone.interceptRequest = async (config, send) => {
    urls.push(config.url);
    if (urls.length > 5) return send();
    rejectedResponse ??= expireToken(config, send);
    return { ...(await rejectedResponse) };
  };
  const details = await Promise.all(Array.from({ length: 5 }, fetchVehicle));
  expect(details.map(({ id }) => id)).toEqual(
    Array(5).fill(context.vehicle.id),
  );
  expect(urls.filter(url => url === '/auth/refresh')).toHaveLength(1);
});

test.each([loseRequest, loseReply, failWithServerError])(
  '%p during a refresh signs nobody out',
  async disturb => {
    const { phone, vehicle } = context;
    await phone.startApp();
    phone.interceptRequest = disturb;
    await expect(fetchVehicle()).rejects.toThrow();

    phone.interceptRequest = (_config, send) => send();
    await phone.startApp();
    expect((await fetchVehicle()).id).toBe(vehicle.id);
  },
);

test('the next answer after a change of role updates the person and clears the cache', async () => {
  const { phone, zone } = context;
  phone.runtime.cache.saveResponse('vehicle/1', {});
  await server.database.queryRows(
    `UPDATE staff SET role = 'supervisor' WHERE id = $1`,
    [zone.agent.id],
  );
  await fetchVehicle();
  expect([
    phone.getState().session.staff.role,
    phone.getState().offline.cache,
  ]).toEqual(['supervisor', {}]);
});

test('an answer that arrives after sign-out is dropped', async () => {
  const { phone } = context;
  phone.interceptRequest = async (config, send) => {
    const response = await send();
    if (config.url.startsWith('/vehicles'))
      await phone.runtime.session.signOut();
    return response;
  };
  await expect(fetchVehicle()).rejects.toMatchObject({ code: 'not_signed_in' });
});

test('the keystore holds the refresh token, and no access token is stored', async () => {
  const { keystore, storage } = context.phone.device;
  expect(Object.keys(JSON.parse(await keystore.readSecret()).record)).toEqual([
    'refreshToken',
    'staff',
  ]);
  expect(
    JSON.stringify(await storage.getMany(await storage.getAllKeys())),
  ).not.toContain('Token');
});

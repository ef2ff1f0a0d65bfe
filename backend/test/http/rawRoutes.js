import { listRoutes } from '../../src/openapi/listRoutes';
import { buildRouteRequests, createRecords } from './routeRequests';

/** Sends `body` as it is. Resolves to the status, with the fields of a problem or the `body` of a success. */
export async function sendRawRequest(url, { method, token, body, headers }) {
  const response = await fetch(url, {
    method,
    body,
    headers: {
      authorization: `Bearer ${token}`,
      ...(typeof body === 'string' && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const text = await response.text();
  const isProblem = response.headers
    .get('content-type')
    ?.startsWith('application/problem+json');
  return {
    ...(isProblem ? JSON.parse(text) : { body: text }),
    status: response.status,
  };
}

/** Describes every route on new records. `sendRequest(overrides)` sends its valid request with those changes. */
export async function createRawRoutes(server) {
  const zone = await server.createStaffedZone();
  const partner = await server.createPartner();
  const requests = buildRouteRequests(
    await createRecords(server, zone, partner),
  );
  const partnerKey = await server.createKeyClient('partner', {
    partnerName: partner.name,
    grants: ['photos'],
  });
  const keysByAccess = {
    eventKeys: await server.createKeyClient('battery'),
    partnerKeys: partnerKey,
    ownPartnerKey: partnerKey,
  };

  return listRoutes(server.app).map(({ method, path: pattern, schemas }) => {
    const name = `${method} ${pattern}`;
    const {
      access,
      body,
      path: validPath = pattern,
      successStatus,
    } = requests[name];
    const validRequest = {
      method,
      token: (keysByAccess[access] ?? zone.supervisor).token,
      body: body instanceof FormData ? body : JSON.stringify(body),
    };
    return {
      name,
      pattern,
      schemas,
      successStatus,
      validPath,
      validBody: body,
      sendRequest: ({ path = validPath, ...overrides } = {}) =>
        sendRawRequest(server.url + path, { ...validRequest, ...overrides }),
    };
  });
}

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { setUpTestServer } from '../../../test/support/testServer';
import {
  generateExtremeTexts,
  generateExtremeValues,
  generateInvalidUrlValues,
  generateInvalidValues,
  replaceField,
} from './badValues';
import { createRawRoutes } from './rawRoutes';

const server = setUpTestServer();
const LOCATION = { lat: 12.97, lng: 77.59 };

/** The rest of the body for a field that excludes the one in its route's valid request. */
const ALTERNATIVE_BODIES = {
  'PATCH /vehicles/:id': { status: { reason: 'Service' } },
  'PATCH /issues/:id': { assigneeId: {} },
};

/** Has the fields of every list's cursor. */
const CURSOR_POSITION = {
  at: '2027-01-01T00:00:00Z',
  id: randomUUID(),
  vehicleId: randomUUID(),
  offset: 0,
  sequenceNumber: 1,
  sortKey: 'entry:1',
};

let routes;

beforeEach(async () => {
  routes = await createRawRoutes(server);
});

const listFields = schema => Object.entries(schema?.fields ?? {});
const namesField = ({ status, params }, { field }) =>
  status === 400 && params?.field?.startsWith(field);
const isNotServerError = ({ status, code }) =>
  status < 300 || (status < 500 && code !== undefined);
const hasCode =
  (...codes) =>
  ({ code }) =>
    codes.includes(code);

function setQueryValue({ validPath }, field, value) {
  const [path, query] = validPath.split('?');
  const otherValues = new URLSearchParams(query);
  otherValues.delete(field);
  return { field, path: `${path}?${otherValues}&${field}=${value}` };
}

const setCursor = (route, json) =>
  setQueryValue(route, 'cursor', Buffer.from(json).toString('base64url'));

function getOtherFields({ name, validBody }, field) {
  return { ...(ALTERNATIVE_BODIES[name]?.[field] ?? validBody), ...LOCATION };
}

const varyBodyFields = generateValues => route =>
  listFields(route.schemas.body).flatMap(([field, { type }]) =>
    generateValues(type).map(json => ({
      field,
      body: replaceField(getOtherFields(route, field), field, json),
    })),
  );

const varyQueryValues = values => route =>
  listFields(route.schemas.query).flatMap(([field]) =>
    values.map(value => setQueryValue(route, field, value)),
  );

const varyPathValues = values => route =>
  listFields(route.schemas.path).flatMap(([field]) =>
    values.map(value => ({
      field,
      path: route.pattern.replace(`:${field}`, value),
    })),
  );

const varyBodies = requests => route => (route.validBody ? requests : []);

const varyCursors = jsonTexts => route =>
  route.schemas.query?.fields.cursor
    ? jsonTexts.map(json => setCursor(route, json))
    : [];

async function sendRequests(route, requests) {
  const exchanges = [];
  for (const request of requests)
    exchanges.push({
      route,
      request,
      response: await route.sendRequest(request),
    });
  return exchanges;
}

/** Sends `buildRequests(route)` to every route, and describes each response that is not expected. */
async function listUnexpectedResponses(buildRequests, isExpected) {
  const exchanges = (
    await Promise.all(
      routes.map(route => sendRequests(route, buildRequests(route))),
    )
  ).flat();
  if (exchanges.length === 0) throw new Error('buildRequests gave no request');
  return exchanges
    .filter(({ request, response }) => !isExpected(response, request))
    .map(
      ({ route, request, response }) =>
        `${route.name} gave ${response.status} ${response.code} for ${JSON.stringify(request).slice(0, 300)}`,
    );
}

const INVALID_REQUESTS = [
  [
    'an invalid body field',
    // Events are rejected one by one: see badEvents.test.js.
    route =>
      route.pattern === '/events'
        ? []
        : varyBodyFields(generateInvalidValues)(route),
    namesField,
  ],
  [
    'an invalid query value',
    varyQueryValues(generateInvalidUrlValues()),
    namesField,
  ],
  [
    'a repeated query key',
    route =>
      listFields(route.schemas.query).map(([field]) =>
        setQueryValue(route, field, `1&${field}=2`),
      ),
    namesField,
  ],
  [
    'an invalid or over-long path parameter',
    varyPathValues(generateInvalidUrlValues()),
    namesField,
  ],
  [
    'bad percent-encoding in a path',
    varyPathValues(['%', '%zz', '%E0%A4', '%ED%A0%80']),
    hasCode('request_malformed'),
  ],
  [
    'a cursor that is no position',
    varyCursors(['{', '{}', '['.repeat(700), ...fc.sample(fc.json(), 10)]),
    namesField,
  ],
  [
    'malformed JSON',
    varyBodies(
      ['', '{', '{"a":}', "{'a':1}", '{}{}', '\0'].map(body => ({ body })),
    ),
    hasCode('request_malformed'),
  ],
  [
    'a body that is no object',
    varyBodies(['null', '[]', '"text"', '7'].map(body => ({ body }))),
    hasCode('field_wrong_type', 'request_malformed'),
  ],
  [
    'a missing body or content type',
    varyBodies([{ body: undefined }, { body: Buffer.from('{}') }]),
    hasCode('field_wrong_type', 'request_malformed'),
  ],
  [
    'random bytes under any content type',
    varyBodies(
      [
        'application/json',
        'application/json; charset=utf-16',
        'application/xml',
        'application/x-www-form-urlencoded',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
        'text/plain',
        ';',
      ].flatMap(contentType =>
        fc.sample(fc.uint8Array({ minLength: 8 }), 2).map(bytes => ({
          body: Buffer.from(bytes),
          headers: { 'content-type': contentType },
        })),
      ),
    ),
    hasCode('field_wrong_type', 'request_malformed'),
  ],
  [
    'an oversized body',
    varyBodies([
      { body: JSON.stringify({ text: 'x'.repeat(4.1 * 1024 * 1024) }) },
    ]),
    hasCode('request_too_large'),
  ],
  [
    'oversized headers',
    () => [{ headers: { 'x-padding': 'x'.repeat(20_000) } }],
    hasCode('request_too_large'),
  ],
];

test.each(INVALID_REQUESTS)(
  'a request with %s gets a problem that names the cause',
  async (_description, buildRequests, isExpected) => {
    expect(await listUnexpectedResponses(buildRequests, isExpected)).toEqual(
      [],
    );
  },
);

test.each([
  ['body field', varyBodyFields(generateExtremeValues)],
  [
    'query value',
    varyQueryValues([
      ...generateExtremeTexts().map(encodeURIComponent),
      '%',
      '%ED%A0%80',
    ]),
  ],
  [
    'path parameter',
    varyPathValues(generateExtremeTexts().map(encodeURIComponent)),
  ],
  [
    'cursor field',
    varyCursors(
      Object.entries(CURSOR_POSITION).flatMap(([field, value]) =>
        [...generateExtremeValues(typeof value), '1e308', '"\\u0000"'].map(
          json => replaceField(CURSOR_POSITION, field, json),
        ),
      ),
    ),
  ],
  [
    'token',
    () =>
      [
        '.',
        'a.b.c',
        'bnVsbA.bnVsbA.bnVsbA',
        'e30.e30.',
        'é',
        'x'.repeat(5000),
      ].map(token => ({ token })),
  ],
])(
  'an extreme %s is accepted or refused, never a server error',
  async (_description, buildRequests) => {
    expect(
      await listUnexpectedResponses(buildRequests, isNotServerError),
    ).toEqual([]);
  },
);

test("every route's valid request works after the bad input", async () => {
  const failures = [];
  for (const { name, successStatus, sendRequest } of routes) {
    const { status, code } = await sendRequest();
    if (status >= 300 && status !== successStatus)
      failures.push(`${name} gave ${code}`);
  }
  expect(failures).toEqual([]);
});

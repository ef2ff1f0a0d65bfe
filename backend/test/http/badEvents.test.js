import { randomUUID } from 'node:crypto';
import { EVENT_TYPES } from '@badlo/domain/schemas/events';
import {
  buildPlacedEvent,
  buildResultEvent,
  buildUnlock,
  completeCommand,
} from '../../../test/support/requests';
import { setUpTestServer } from '../../../test/support/testServer';
import {
  generateExtremeValues,
  generateInvalidValues,
  replaceField,
} from './badValues';
import { sendRawRequest } from './rawRoutes';

const server = setUpTestServer();

async function buildValidEvent(type) {
  const zone = await server.createStaffedZone();
  const vehicle = await zone.createVehicle();
  const command = await completeCommand(zone.agent, buildUnlock(vehicle));
  const [battery] = vehicle.batteries;
  const riderRef = vehicle.rider.ref;
  const fieldsByType = {
    'battery.reading': { serial: battery.serial, socPercent: 50 },
    'battery.placed': buildPlacedEvent(battery, vehicle),
    'command.result': buildResultEvent(command, { state: 'failed' }),
    'keyfob.refused': {
      uid: vehicle.keyfob.uid,
      station: 'Hebbal',
      reason: 'Unknown fob',
    },
    'wallet.entry': {
      id: randomUUID(),
      riderRef,
      kind: 'top_up',
      amountPaise: 100,
    },
    'wallet.balance': { riderRef, balancePaise: 100 },
  };
  return { type, at: new Date(), ...fieldsByType[type] };
}

describe.each(Object.entries(EVENT_TYPES))('%s', (type, { scope, schema }) => {
  let validEvent;

  beforeEach(async () => {
    validEvent = await buildValidEvent(type);
  });

  const varyFields = generateValues =>
    Object.entries({ ...schema.fields, type: { type: 'string' } }).flatMap(
      ([name, field]) =>
        generateValues(field.type).map(json =>
          replaceField(validEvent, name, json),
        ),
    );

  async function sendEvents(jsonTexts) {
    const { token } = await server.createKeyClient(scope);
    const { status, body = '{}' } = await sendRawRequest(
      `${server.url}/events`,
      {
        method: 'POST',
        token,
        body: `{"events":[${jsonTexts}]}`,
      },
    );
    return { status, ...JSON.parse(body) };
  }

  test('an invalid value in any field rejects that event alone', async () => {
    const invalidEvents = [
      ...varyFields(generateInvalidValues),
      ...generateInvalidValues('object'),
      'null',
    ];
    const { status, rejected } = await sendEvents([
      ...invalidEvents,
      JSON.stringify(validEvent),
    ]);

    expect(status).toBe(200);
    // A checkpoint vouches for its whole batch, so it falls with the others.
    const rejectedForContent = rejected.filter(
      ({ code }) => code !== 'wallet_checkpoint_incomplete',
    );
    expect(rejectedForContent).toMatchObject(
      invalidEvents.map((_event, index) => ({
        index,
        code: expect.stringMatching(/^field_|_malformed$/),
      })),
    );
  });

  test('extreme values do not fail the batch', async () => {
    expect((await sendEvents(varyFields(generateExtremeValues))).status).toBe(
      200,
    );
  });
});

test.each([7, 'seven', '[]', {}, null])(
  '%j in place of the list of events gets 400',
  async events => {
    const key = await server.createKeyClient('battery');
    expect((await key.post('/events', { events })).body).toMatchObject({
      status: 400,
      params: { field: 'events' },
    });
  },
);

import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createMemoryDevice } from '../../../test/support/memoryDevice';
import { TEST_PASSWORD } from '../../../test/support/testServer';
import { createRuntime } from '../src/createRuntime';

const sendWithFetch = axios.getAdapter('fetch');

/** The app's real runtime on an in-memory device. Replace `interceptRequest` to disturb its requests. */
export function createTestPhone(serverUrl) {
  const phone = {
    runtime: null,
    interceptRequest: (_config, send) => send(),
    device: createMemoryDevice({
      httpAdapter: config =>
        phone.interceptRequest(config, () => sendWithFetch(config)),
    }),

    getState: () => phone.runtime.store.getState(),
    setOnline: isOnline => phone.runtime.updateConnectivity({ isOnline }),
    signIn: staff =>
      phone.runtime.session.signIn({
        email: staff.authSubject,
        password: TEST_PASSWORD,
      }),

    /** Starts the app anew on what the device has stored, without signal. */
    async startApp(device = phone.device) {
      await phone.runtime?.updateConnectivity({ isOnline: false });
      phone.runtime = createRuntime({ device, settings: { serverUrl } });
      await phone.setOnline(false);
      await phone.runtime.start();
    },

    /** Resolves to the report's id. `photos` are the bytes of each photo. */
    async submitReport({ id: vehicleId, riderId }, photos = []) {
      const id = randomUUID();
      const photoIds = photos.map(() => randomUUID());
      await Promise.all(
        photos.map((bytes, index) =>
          phone.device.photoFiles.savePhoto(photoIds[index], bytes),
        ),
      );
      const body = { category: 'other', description: 'The latch is bent.' };
      await phone.runtime.submitItem({
        id,
        kind: 'report',
        issueId: id,
        vehicle: { id: vehicleId, riderId },
        body,
        photoIds,
      });
      return id;
    },

    submitNote: (issueId, text) =>
      phone.runtime.submitItem({
        id: randomUUID(),
        kind: 'note',
        issueId,
        body: { text },
      }),
  };
  return phone;
}

/** Gives each test a new zone and vehicle, and a phone on which the zone's agent is signed in. */
export function setUpSignedInPhone(server) {
  const context = {};
  beforeEach(async () => {
    context.zone = await server.createStaffedZone();
    context.vehicle = await context.zone.createVehicle();
    context.phone = createTestPhone(server.url);
    await context.phone.startApp();
    await context.phone.signIn(context.zone.agent);
  });
  afterEach(() => context.phone.setOnline(false));
  return context;
}

// Ways in which a request can go wrong, each in the form of `interceptRequest`.

export async function loseRequest() {
  throw new Error('The request was lost');
}

export async function loseReply(_config, send) {
  await send();
  throw new Error('The reply was lost');
}

export async function failWithServerError() {
  return { status: 500, headers: {}, data: '' };
}

export function expireToken(config, send) {
  config.headers.set('authorization', 'Bearer expired');
  return send();
}

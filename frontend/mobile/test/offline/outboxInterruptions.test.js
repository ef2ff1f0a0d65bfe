import fc from 'fast-check';
import { createJpegImage } from '../../../../test/support/photos';
import { setUpTestServer } from '../../../../test/support/testServer';
import {
  createTestPhone,
  expireToken,
  failWithServerError,
  loseReply,
  loseRequest,
} from '../testPhone';

const server = setUpTestServer();
const PHONE_COUNT = 4;
const RUNS_PER_PHONE = 250;
const TEST_TIMEOUT_MS = 600_000;

const REQUEST_FAULTS = {
  loseRequest,
  loseReply,
  failWithServerError,
  expireToken,
};

const anyReports = fc.array(
  fc.record({ photoCount: fc.nat(2), noteCount: fc.nat(2) }),
  { minLength: 1, maxLength: 2 },
);
// Each request and each write to storage takes the next of these.
const anyFaults = fc.array(
  fc.constantFrom(
    'none',
    'none',
    'none',
    'killBefore',
    'killAfter',
    'changeUser',
    ...Object.keys(REQUEST_FAULTS),
  ),
  { minLength: 3, maxLength: 10 },
);

/** Returns a device for one life of the app, on which operations meet `faults` until one kills it. */
function createFaultyDevice(device, faults, changeUser) {
  let isKilled = false;

  async function runOperation(operation, config) {
    const fault = isKilled ? 'killBefore' : faults.shift();
    if (fault === 'killBefore' || fault === 'killAfter') {
      isKilled = true;
      if (fault === 'killAfter') await operation();
      throw new Error('The app was killed');
    }
    if (!config) return operation();
    if (fault === 'changeUser') await changeUser();
    return fault in REQUEST_FAULTS
      ? REQUEST_FAULTS[fault](config, operation)
      : operation();
  }

  return {
    ...device,
    httpAdapter: config =>
      config.url.startsWith('/auth/sign-')
        ? device.httpAdapter(config)
        : runOperation(() => device.httpAdapter(config), config),
    storage: {
      ...device.storage,
      setItem: (key, text) =>
        runOperation(() => device.storage.setItem(key, text)),
      removeItem: key => runOperation(() => device.storage.removeItem(key)),
    },
  };
}

async function runScenarios(scenarios) {
  const jpeg = await createJpegImage({ width: 16, height: 16 }).toBuffer();
  const {
    agent,
    supervisor: colleague,
    createVehicle,
  } = await server.createStaffedZone();
  const phone = createTestPhone(server.url);
  const isAgentSignedIn = () => phone.getState().session.staff.id === agent.id;

  async function changeUser() {
    const nextUser = isAgentSignedIn() ? colleague : agent;
    await phone.runtime.session.signOut();
    await phone.signIn(nextUser);
  }

  await phone.startApp();
  await phone.signIn(agent);

  for (const [reports, faults] of scenarios) {
    const vehicle = await createVehicle({ rider: null, charges: [] });
    const expectedIssues = [];
    for (const { photoCount, noteCount } of reports) {
      const id = await phone.submitReport(
        vehicle,
        Array(photoCount).fill(jpeg),
      );
      const noteTexts = Array.from(
        { length: noteCount },
        (_item, index) => `Note ${index}`,
      );
      for (const text of noteTexts) await phone.submitNote(id, text);
      expectedIssues.push({
        id,
        author: agent.id,
        photoCount,
        notes: noteTexts.map(text => `${agent.id} ${text}`),
      });
    }

    const remainingFaults = [...faults];
    for (
      let life = 0;
      life <= faults.length && phone.runtime.outbox.getItems().length > 0;
      life += 1
    ) {
      await phone.startApp(
        createFaultyDevice(phone.device, remainingFaults, changeUser),
      );
      await phone.setOnline(true);
      await phone.startApp();
      if (!isAgentSignedIn()) await changeUser();
    }

    const issues = await server.database.queryRows(
      `SELECT id, created_by AS author,
         (SELECT count(*) FROM unnest(photo_paths) path JOIN photos ON photos.id = right(path, 36)::uuid) AS "photoCount",
         ARRAY(SELECT author_id || ' ' || text FROM issue_notes WHERE issue_id = issues.id ORDER BY created_at) AS notes
       FROM issues WHERE vehicle_id = $1 AND status = 'open' ORDER BY id`,
      [vehicle.id],
    );
    expect({ faults, issues, unsent: phone.runtime.outbox.getItems() }).toEqual(
      {
        faults,
        issues: expectedIssues.sort((left, right) =>
          left.id < right.id ? -1 : 1,
        ),
        unsent: [],
      },
    );
  }
}

test(
  'over 1,000 interrupted runs, each report and note arrives once, with its photos, under its author',
  async () => {
    const scenarios = fc.sample(
      fc.noBias(fc.tuple(anyReports, anyFaults)),
      PHONE_COUNT * RUNS_PER_PHONE,
    );
    await Promise.all(
      Array.from({ length: PHONE_COUNT }, () =>
        runScenarios(scenarios.splice(0, RUNS_PER_PHONE)),
      ),
    );
    expect.assertions(PHONE_COUNT * RUNS_PER_PHONE);
  },
  TEST_TIMEOUT_MS,
);

import { join } from 'node:path';
import { runWithService } from '../../backend/src/admin/runWithService';
import { ImportsModule } from '../../backend/src/imports/imports.module';
import {
  IMPORTERS,
  ImportsService,
} from '../../backend/src/imports/imports.service';
import { PasswordCodesService } from '../../backend/src/staff/passwordCodes.service';
import { createApiCaller } from '../apiCaller';
import {
  AGENT_EMAIL,
  COLLEAGUE_EMAIL,
  MODES_BY_SERIAL,
  SAMPLE_EMAILS,
  SAMPLE_PASSWORD,
} from './scenarios';

const POSITION = { lat: 28.5494, lng: 77.2517 };

const SAMPLE_ISSUES = [
  {
    email: AGENT_EMAIL,
    registration: 'DL 1LAH 5582',
    category: 'vehicle_fault',
    description:
      'Rear brake drags and the hub gets hot. Towed to the Okhla workshop.',
  },
  {
    email: AGENT_EMAIL,
    registration: 'DL 1ER 5368',
    category: 'other',
    description:
      'Slot 1 has not reported since the morning. The connector looks corroded.',
  },
  {
    email: COLLEAGUE_EMAIL,
    registration: 'DL 5ER 2859',
    category: 'fob_rejected',
    description: 'स्टेशन पर फ़ॉब दो बार नहीं चला। रीडर की लाइट लाल हो जाती है।',
  },
];

function importTables(databaseUrl) {
  const target = {
    module: ImportsModule,
    service: ImportsService,
    environment: { DATABASE_URL: databaseUrl },
  };
  return runWithService(target, async imports => {
    for (const kind of Object.keys(IMPORTERS))
      await imports.importFile(kind, join(__dirname, `${kind}.csv`));
  });
}

/** Sets a password as a new colleague would, and resolves to a signed-in caller. */
async function onboardStaff({ url, app, mailbox }, email) {
  const callPublicApi = createApiCaller(url);
  await app.get(PasswordCodesService).sendInvitation(email);
  const [code] = mailbox.messages.pop().text.match(/\d{8}/);
  await callPublicApi('POST', '/auth/password', {
    email,
    code,
    password: SAMPLE_PASSWORD,
  });
  const { accessToken } = await callPublicApi('POST', '/auth/sign-in', {
    email,
    password: SAMPLE_PASSWORD,
  });
  return createApiCaller(url, accessToken);
}

async function findVehicleId(callApi, query) {
  const { items } = await callApi('GET', `/search?q=${query}`);
  return items[0].id;
}

/** Loads the sample through the real importer and routes. */
export async function loadSampleFleet(server) {
  await importTables(server.databaseUrl);
  const callers = {};
  for (const email of SAMPLE_EMAILS)
    callers[email] = await onboardStaff(server, email);

  for (const { email, registration, ...report } of SAMPLE_ISSUES) {
    const vehicleId = await findVehicleId(callers[email], registration);
    await callers[email]('POST', '/issues', {
      ...report,
      ...POSITION,
      vehicleId,
    });
  }
  const callApi = callers[COLLEAGUE_EMAIL];
  for (const targetId of Object.keys(MODES_BY_SERIAL)) {
    const vehicleId = await findVehicleId(callApi, targetId);
    await callApi('POST', '/commands', {
      ...POSITION,
      type: 'unlock',
      vehicleId,
      targetId,
      reason: 'stuck',
    });
  }
}

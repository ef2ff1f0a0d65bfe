import { createBatteryBackendClient } from '../../adapters/batteryBackendClient';
import { createPhotoDirectory } from '../../adapters/photoDirectory';
import { createSmsGateway } from '../../adapters/smsGateway';
import { createSmtpMailer } from '../../adapters/smtpMailer';
import {
  readBatteryBackendSettings,
  readDatabaseSettings,
  readMailSettings,
  readPhotoDirectory,
  readSmsSettings,
} from '../../config/settings';
import { listPendingMigrations } from '../../database/migrate';
import { describeError } from '../output';

async function checkDatabase(environment) {
  const pendingNames = await listPendingMigrations(
    readDatabaseSettings(environment),
  );
  if (pendingNames.length > 0)
    throw new Error('migrations are pending. Run "npm run admin -- migrate".');
}

const CHECKS_BY_SETTING = {
  DATABASE_URL: checkDatabase,
  SMTP_URL: environment =>
    createSmtpMailer(readMailSettings(environment)).checkConnection(),
  SMS_URL: environment =>
    createSmsGateway(readSmsSettings(environment)).checkConnection(),
  BATTERY_BACKEND_URL: environment =>
    createBatteryBackendClient(
      readBatteryBackendSettings(environment),
    ).checkConnection(),
  PHOTO_DIR: environment =>
    createPhotoDirectory(readPhotoDirectory(environment)).checkConnection(),
};

async function checkConnections() {
  for (const [setting, check] of Object.entries(CHECKS_BY_SETTING)) {
    if (!process.env[setting] && setting !== 'DATABASE_URL') {
      console.log(`${setting}: not set`);
      continue;
    }
    try {
      await check(process.env);
      console.log(`${setting}: ok`);
    } catch (error) {
      console.log(`${setting}: FAILED: ${describeError(error)}`);
      process.exitCode = 1;
    }
  }
}

export function addCheckCommand(program) {
  program
    .command('check')
    .description('try each configured connection')
    .action(checkConnections);
}

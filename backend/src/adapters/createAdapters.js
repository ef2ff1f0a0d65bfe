import { createBatteryBackendClient } from './batteryBackendClient';
import { createPhotoDirectory } from './photoDirectory';
import { createSmsGateway } from './smsGateway';
import { createSmtpMailer } from './smtpMailer';

export function createAdapters(settings) {
  return {
    batteryBackend: createBatteryBackendClient(settings.batteryBackend),
    mailer: createSmtpMailer(settings.mail),
    smsSender: settings.sms && createSmsGateway(settings.sms),
    photoStore: createPhotoDirectory(settings.photoDirectory),
  };
}

export const SETTINGS = Symbol('settings');
export const LOGGER = Symbol('logger');

/** `{ sendCommand(command, signal), sendNotice(notice, signal) }` */
export const BATTERY_BACKEND = Symbol('batteryBackend');

/** `{ sendMail({ to, subject, text }) }` */
export const MAILER = Symbol('mailer');

/** `{ sendSms({ to, text }) }`, or null when no gateway is configured. */
export const SMS_SENDER = Symbol('smsSender');

/** `{ writePhoto(sha256, bytes), readPhoto(sha256) }` */
export const PHOTO_STORE = Symbol('photoStore');

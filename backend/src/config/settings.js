import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import {
  isLoopbackHost,
  parseLogLevel,
  parseMailAddress,
  parsePort,
  parseSecret,
  parseServiceUrl,
  parseTrustProxy,
  parseUrl,
  readOptional,
  readRequired,
} from './settingParsers';

const SSL_MODES = [
  'disable',
  'no-verify',
  'prefer',
  'require',
  'verify-ca',
  'verify-full',
];

/** Returns the connection options for `pg`. */
export function readDatabaseSettings(environment) {
  return readRequired(environment, 'DATABASE_URL', connectionString => {
    const url = parseUrl(connectionString, ['postgres', 'postgresql']);
    const sslMode = url.searchParams.get('sslmode');
    if (sslMode !== null && !SSL_MODES.includes(sslMode))
      throw new Error(`expected sslmode to be one of ${SSL_MODES.join(', ')}.`);
    const host =
      url.searchParams.get('host') ||
      decodeURIComponent(url.hostname) ||
      environment.PGHOST ||
      'localhost';
    const isLocal = host.startsWith('/') || isLoopbackHost(host);
    // An sslmode in the connection string takes precedence over `ssl`.
    return { connectionString, ssl: !isLocal };
  });
}

/** Returns the transport options for Nodemailer. */
function parseSmtpUrl(text) {
  const url = parseUrl(text, ['smtp', 'smtps']);
  if (!url.hostname) throw new Error('expected a host name.');
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopbackHost(url.hostname),
    // A local relay usually offers STARTTLS with a certificate that cannot be verified.
    ignoreTLS: isLoopbackHost(url.hostname),
    auth: url.username
      ? {
          user: decodeURIComponent(url.username),
          pass: decodeURIComponent(url.password),
        }
      : undefined,
  };
}

export function readMailSettings(environment) {
  return {
    transport: readRequired(environment, 'SMTP_URL', parseSmtpUrl),
    from: readRequired(environment, 'MAIL_FROM', parseMailAddress),
  };
}

export function readSmsSettings(environment) {
  const url = readOptional(environment, 'SMS_URL', parseServiceUrl);
  return url ? { url, token: readOptional(environment, 'SMS_TOKEN') } : null;
}

export function readBatteryBackendSettings(environment) {
  return {
    url: readRequired(environment, 'BATTERY_BACKEND_URL', parseServiceUrl),
    token: readRequired(environment, 'BATTERY_BACKEND_TOKEN'),
  };
}

export function readPhotoDirectory(environment) {
  return readRequired(environment, 'PHOTO_DIR', resolve);
}

function readTlsSettings(environment) {
  if (!environment.TLS_CERT_FILE && !environment.TLS_KEY_FILE) return null;
  const cert = readRequired(environment, 'TLS_CERT_FILE', path => {
    const content = readFileSync(path);
    createSecureContext({ cert: content });
    return content;
  });
  const key = readRequired(environment, 'TLS_KEY_FILE', path => {
    const content = readFileSync(path);
    createSecureContext({ cert, key: content });
    return content;
  });
  return { cert, key };
}

function readHttpSettings(environment) {
  const host = readOptional(environment, 'HOST') ?? '127.0.0.1';
  const tls = readTlsSettings(environment);
  const trustProxy =
    readOptional(environment, 'TRUST_PROXY', parseTrustProxy) ?? false;
  if (!isLoopbackHost(host) && !tls && !trustProxy) {
    throw new Error(
      `HOST ${host} is beyond loopback: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY.`,
    );
  }
  return {
    host,
    port: readOptional(environment, 'PORT', parsePort) ?? 3000,
    tls,
    trustProxy,
  };
}

function readMetricsSettings(environment) {
  const port = readOptional(environment, 'METRICS_PORT', parsePort);
  if (port === undefined) return null;
  return {
    host: readOptional(environment, 'METRICS_HOST') ?? '127.0.0.1',
    port,
  };
}

export function readServerSettings(environment) {
  return {
    database: readDatabaseSettings(environment),
    tokenSecret: readRequired(environment, 'TOKEN_SECRET', parseSecret),
    http: readHttpSettings(environment),
    mail: readMailSettings(environment),
    sms: readSmsSettings(environment),
    batteryBackend: readBatteryBackendSettings(environment),
    photoDirectory: readPhotoDirectory(environment),
    metrics: readMetricsSettings(environment),
    auditHeadRecipient: readOptional(
      environment,
      'AUDIT_HEAD_EMAIL',
      parseMailAddress,
    ),
    logLevel: readOptional(environment, 'LOG_LEVEL', parseLogLevel) ?? 'info',
  };
}

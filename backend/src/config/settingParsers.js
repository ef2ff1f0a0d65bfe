import { isIP, isIPv4 } from 'node:net';

const PRIVATE_RANGE_NAMES = ['loopback', 'uniquelocal'];

export function isLoopbackHost(host) {
  return (
    ['localhost', '::1', '[::1]'].includes(host) ||
    (isIPv4(host) && host.startsWith('127.'))
  );
}

/** Returns the parsed value of a variable, or undefined if it is unset. Errors name the variable. */
export function readOptional(environment, name, parse = text => text) {
  const text = environment[name]?.trim();
  if (!text) return undefined;
  try {
    return parse(text);
  } catch (error) {
    throw new Error(`${name} is not valid: ${error.message}`, { cause: error });
  }
}

export function readRequired(environment, name, parse) {
  const value = readOptional(environment, name, parse);
  if (value === undefined) throw new Error(`${name} is not set.`);
  return value;
}

export function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new Error('expected a port from 0 to 65535.');
  return Number(text);
}

export function parseUrl(text, schemes) {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!schemes.some(scheme => url?.protocol === `${scheme}:`)) {
    throw new Error(
      `expected a URL that starts with ${schemes.join(':// or ')}://.`,
    );
  }
  return url;
}

export function parseServiceUrl(text) {
  const url = parseUrl(text, ['https', 'http']);
  if (url.protocol === 'http:' && !isLoopbackHost(url.hostname)) {
    throw new Error('an address beyond loopback must use https://.');
  }
  if (url.username || url.password)
    throw new Error('expected no user name or password in the URL.');
  return text;
}

export function parseSecret(text) {
  if (text.length < 32) throw new Error('expected at least 32 characters.');
  return text;
}

export function parseMailAddress(text) {
  if (!/^[^@\r\n]+@[^@\s]+$/.test(text))
    throw new Error('expected one e-mail address.');
  return text;
}

export function parseLogLevel(text) {
  const levels = ['debug', 'info', 'warn', 'error', 'silent'];
  if (!levels.includes(text))
    throw new Error(`expected one of ${levels.join(', ')}.`);
  return text;
}

function isAddressRange(text) {
  const [, address, prefixLength] = text.match(/^(.*?)(?:\/([1-9]\d*))?$/s);
  const maxPrefixLength = isIPv4(address) ? 32 : 128;
  return isIP(address) !== 0 && Number(prefixLength ?? 0) <= maxPrefixLength;
}

/**
 * Returns Fastify's `trustProxy` option: false or a list of address ranges. Given
 * `true`, Fastify would let a client choose its own address; given a hop count, it trusts no proxy.
 */
export function parseTrustProxy(text) {
  if (['false', '0'].includes(text)) return false;
  if (['true', '1'].includes(text)) return PRIVATE_RANGE_NAMES;
  const ranges = text.split(',').map(range => range.trim());
  if (
    !ranges.every(
      range => PRIVATE_RANGE_NAMES.includes(range) || isAddressRange(range),
    )
  )
    throw new Error("expected true, or the proxies' addresses or CIDR ranges.");
  return ranges;
}

import { EnvHttpProxyAgent, request } from 'undici';

const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 64 * 1024;

/** Returns `sendRequest(options)`, which resolves to `{ status, text }` for any HTTP status and follows no redirect. */
export function createHttpClient({ url, token }) {
  const dispatcher = new EnvHttpProxyAgent({
    maxResponseSize: MAX_RESPONSE_BYTES,
  });
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Badlo',
    authorization: token && `Bearer ${token}`,
  };

  return async function sendRequest({
    method,
    path,
    body,
    signal,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  }) {
    try {
      const response = await request(
        path ? url.replace(/\/+$/, '') + path : url,
        {
          method,
          headers,
          body: JSON.stringify(body),
          signal,
          headersTimeout: timeoutMs,
          bodyTimeout: timeoutMs,
          dispatcher,
        },
      );
      return { status: response.statusCode, text: await response.body.text() };
    } catch (error) {
      // The cause is left out: it can quote the response, and this error is logged.
      throw new Error(
        `request to ${new URL(url).host} failed: ${error.message || error.code}`,
      );
    }
  };
}

export function assertSuccessStatus({ status }) {
  if (status < 200 || status > 299)
    throw new Error(`unexpected HTTP status ${status}`);
}

/** Fails unless the host answers and does not refuse the token. Sends nothing that it could act on. */
export async function checkHttpConnection(sendRequest) {
  const { status } = await sendRequest({ method: 'HEAD' });
  if (status === 401 || status === 403)
    throw new Error(`the token was refused with HTTP status ${status}`);
  if ([502, 503, 504].includes(status))
    throw new Error(`the service is unavailable, with HTTP status ${status}`);
}

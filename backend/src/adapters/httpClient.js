import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 64 * 1024;

/** Returns `sendRequest(config)`, which resolves for any HTTP status and follows no redirect. */
export function createHttpClient({ url, token }) {
  const client = axios.create({
    baseURL: url,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT_MS,
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
    validateStatus: null,
  });

  return async function sendRequest(config) {
    try {
      return await client.request(config);
    } catch (error) {
      // The axios error carries the request, with its token and body, and must not be logged.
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

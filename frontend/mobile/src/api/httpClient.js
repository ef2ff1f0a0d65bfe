import axios from 'axios';
import { RequestError } from './requestError';

// Android sets no timeout of its own.
const REQUEST_TIMEOUT_MS = 15_000;

function toRequestError({ status, data }) {
  if (data?.code && data.detail)
    return new RequestError(data.code, { ...data, status });
  // A download's error body is not parsed, but its 401 must still start a token refresh.
  if (status === 401) return new RequestError('server_unavailable', { status });
  // Not Badlo's own answer, so it is not treated as a refusal.
  return new RequestError('server_unavailable');
}

/** Returns `sendRequest(axiosConfig)`, which resolves to the response or throws a RequestError. */
export function createHttpClient({ serverUrl, httpAdapter, clock }) {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    adapter: httpAdapter,
  });

  return async function sendRequest(config) {
    const response = await client.request(config).catch(() => {
      throw new RequestError('network');
    });
    clock.synchronize(response.headers.date);
    if (response.status >= 300) throw toRequestError(response);
    return response;
  };
}

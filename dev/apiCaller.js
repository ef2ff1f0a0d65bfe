/** Resolves to `{ status, headers, body }`. A body that is not JSON is a Buffer. */
export async function sendApiRequest(url, { method = 'GET', token, body }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJson =
    bytes.length > 0 && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: hasJson ? JSON.parse(bytes) : bytes,
  };
}

/** Returns `callApi(method, path, body)`, which resolves to the response body or throws. */
export function createApiCaller(serverUrl, token) {
  return async function callApi(method, path, body) {
    const response = await sendApiRequest(serverUrl + path, {
      method,
      token,
      body,
    });
    if (response.status >= 400)
      throw new Error(
        `${method} ${path} gave ${response.status}: ${response.body.detail}`,
      );
    return response.body;
  };
}

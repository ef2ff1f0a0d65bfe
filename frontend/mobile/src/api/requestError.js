/** A failed request. `code` is the server's problem code, or one that the app defines in its locales. */
export class RequestError extends Error {
  constructor(code, { status = null, params = {}, detail = null } = {}) {
    super(`Request failed with code ${code}`);
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
    this.params = params;
    this.detail = detail;
  }
}

/** True if Badlo's server refused the request itself, so that repeating it unchanged cannot help. */
export function isRefusal({ status }) {
  return [400, 403, 404, 409, 413].includes(status);
}

/** Returns a plain copy of an error, fit for the Redux store and for storage. */
export function serializeError({
  code = 'unexpected',
  status = null,
  params = {},
  detail = null,
}) {
  return { code, status, params, detail };
}

import {
  ACCESS_SCOPE_HEADER,
  formatAccessScope,
} from '@badlo/domain/accessScope';
import { decodeRecord, encodeRecord } from '../offline/recordStore';
import { RequestError } from './requestError';

/**
 * The signed-in person and their tokens. `onChange({ staff, wasRevoked })` is
 * awaited whenever the person, their role or their zone changes.
 */
export function createSession({ sendRequest, keystore, onChange }) {
  // Each sign-in has its own object, so work begun under an earlier one is recognised.
  let current = null;

  // The token and its owner are one keystore entry, so they can never be mismatched.
  function storeCredentials({ refreshToken, staff }) {
    return keystore.writeSecret(encodeRecord({ refreshToken, staff }));
  }

  function assertCurrent(credentials) {
    if (!credentials || credentials !== current)
      throw new RequestError('not_signed_in');
  }

  async function endSession({ wasRevoked }) {
    current = null;
    try {
      await keystore.clearSecret();
    } finally {
      await onChange({ staff: null, wasRevoked });
    }
  }

  async function requestNewTokens(credentials) {
    let response;
    try {
      response = await sendRequest({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: credentials.refreshToken },
      });
    } catch (error) {
      // Only the server's own refusal signs a person out.
      if (error.code === 'not_signed_in' && credentials === current)
        await endSession({ wasRevoked: true });
      throw error;
    }
    assertCurrent(credentials);
    await storeCredentials(response.data);
    assertCurrent(credentials);
    const hasNewScope =
      formatAccessScope(response.data.staff) !==
      formatAccessScope(credentials.staff);
    Object.assign(credentials, response.data);
    if (hasNewScope) await onChange({ staff: credentials.staff });
  }

  /** Concurrent callers share one refresh. */
  function refreshTokens(credentials) {
    credentials.pendingRefresh ??= requestNewTokens(credentials).finally(() => {
      credentials.pendingRefresh = null;
    });
    return credentials.pendingRefresh;
  }

  async function sendWithRefresh(credentials, config) {
    const send = token =>
      sendRequest({
        ...config,
        headers: { ...config.headers, authorization: `Bearer ${token}` },
      });
    if (!credentials.accessToken) await refreshTokens(credentials);
    const firstToken = credentials.accessToken;
    try {
      return await send(firstToken);
    } catch (error) {
      if (error.status !== 401) throw error;
      if (credentials.accessToken === firstToken)
        await refreshTokens(credentials);
      return send(credentials.accessToken);
    }
  }

  return {
    /** Resumes the last person's session without contacting the server. */
    async resume() {
      current = decodeRecord(await keystore.readSecret());
      await onChange({ staff: current?.staff ?? null });
    },

    async signIn(emailAndPassword) {
      const { data } = await sendRequest({
        method: 'POST',
        url: '/auth/sign-in',
        data: emailAndPassword,
      });
      await storeCredentials(data);
      current = { ...data };
      await onChange({ staff: data.staff });
    },

    async signOut() {
      const { refreshToken } = current;
      // Without signal the server is not told, but the phone's only copy of the token is gone.
      sendRequest({
        method: 'POST',
        url: '/auth/sign-out',
        data: { refreshToken },
      }).catch(() => {});
      await endSession({ wasRevoked: false });
    },

    /** Resolves to the response body. With `staffId`, nothing is sent unless that person is signed in. */
    async sendAuthorizedRequest(config, staffId = current?.staff.id) {
      const credentials = current?.staff.id === staffId ? current : null;
      assertCurrent(credentials);
      const response = await sendWithRefresh(credentials, config);
      const scope = response.headers[ACCESS_SCOPE_HEADER];
      if (scope && scope !== formatAccessScope(credentials.staff))
        await refreshTokens(credentials);
      // An answer that arrives after sign-out must not reach the next person's cache.
      assertCurrent(credentials);
      return response.data;
    },
  };
}

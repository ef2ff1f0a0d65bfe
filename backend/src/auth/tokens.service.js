import { createHmac } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@badlo/domain/durations';
import { Dependencies, Injectable } from '@nestjs/common';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { SETTINGS } from '../config/tokens';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const VERIFIED_SIGNATURE_CACHE_SIZE = 10_000;
const ALGORITHM = 'HS256';

/** Separate keys keep one kind of token from being accepted as the other. */
function deriveKey(secret, purpose) {
  return createHmac('sha256', secret).update(purpose).digest('hex');
}

function verifyOrNull(verify, token) {
  try {
    return verify(token);
  } catch {
    return null;
  }
}

@Injectable()
@Dependencies(SETTINGS)
export class TokensService {
  constructor({ tokenSecret }) {
    const accessKey = deriveKey(tokenSecret, 'access');
    const refreshKey = deriveKey(tokenSecret, 'refresh');
    this.accessSigner = createSigner({
      key: accessKey,
      algorithm: ALGORITHM,
      expiresIn: ACCESS_TOKEN_LIFETIME_MS,
    });
    const accessVerifier = createVerifier({
      key: accessKey,
      algorithms: [ALGORITHM],
    });
    // fast-jwt's own cache hashes each token, which costs about as much as verifying it.
    const verifiedClaims = new LRUCache({
      max: VERIFIED_SIGNATURE_CACHE_SIZE,
      memoMethod: token => accessVerifier(token),
    });
    this.cachedAccessVerifier = token => verifiedClaims.memo(token);
    // Without a timestamp, a session and count always give the same refresh token.
    this.refreshSigner = createSigner({
      key: refreshKey,
      algorithm: ALGORITHM,
      noTimestamp: true,
    });
    this.refreshVerifier = createVerifier({
      key: refreshKey,
      algorithms: [ALGORITHM],
    });
  }

  issueTokens({ id: sessionId, refreshCount }) {
    return {
      accessToken: this.accessSigner({ sessionId }),
      refreshToken: this.refreshSigner({ sessionId, refreshCount }),
    };
  }

  /** Returns `{ sessionId }`, or null for a forged or expired token. */
  verifyAccessToken(token) {
    const claims = verifyOrNull(this.cachedAccessVerifier, token);
    // A cached token may have expired since it was verified.
    return claims && Date.now() < claims.exp * SECOND_MS ? claims : null;
  }

  /** Returns `{ sessionId, refreshCount }`, or null for a forged token. */
  verifyRefreshToken(token) {
    return verifyOrNull(this.refreshVerifier, token);
  }
}

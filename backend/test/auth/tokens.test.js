import { MINUTE_MS } from '@badlo/domain/durations';
import { TokensService } from '../../src/auth/tokens.service';

const SESSION = { id: 'session-1', refreshCount: 0 };

let tokens;
let accessToken;

beforeEach(() => {
  jest.useFakeTimers();
  tokens = new TokensService({ tokenSecret: 's'.repeat(32) });
  ({ accessToken } = tokens.issueTokens(SESSION));
  tokens.verifyAccessToken(accessToken);
});

afterEach(() => jest.useRealTimers());

describe('an access token that has been verified before', () => {
  test('is accepted after 14 minutes', () => {
    jest.advanceTimersByTime(14 * MINUTE_MS);
    expect(tokens.verifyAccessToken(accessToken).sessionId).toBe(SESSION.id);
  });

  test('is refused after 15 minutes', () => {
    jest.advanceTimersByTime(15 * MINUTE_MS);
    expect(tokens.verifyAccessToken(accessToken)).toBeNull();
  });

  test('is refused with a signature made from another secret', () => {
    const otherTokens = new TokensService({ tokenSecret: 't'.repeat(32) });
    expect(
      tokens.verifyAccessToken(otherTokens.issueTokens(SESSION).accessToken),
    ).toBeNull();
  });
});

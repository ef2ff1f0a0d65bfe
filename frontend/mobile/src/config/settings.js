/** Validates the values that the build read from `.env`. */
export function parseSettings({ serverUrl, mapKey, isRelease }) {
  const pattern = isRelease
    ? /^https:\/\/[^/\s]\S*$/
    : /^https?:\/\/[^/\s]\S*$/;
  if (!pattern.test(serverUrl ?? '')) {
    throw new Error(
      `BADLO_SERVER_URL must start with ${isRelease ? 'https:// in a release build' : 'http:// or https://'}.`,
    );
  }
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    hasMapKey: Boolean(mapKey),
  };
}

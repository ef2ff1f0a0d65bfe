import { randomUUID } from 'node:crypto';

/**
 * The non-visual parts of a phone, in memory. Handing the same device to a new
 * runtime is a restart of the app. `savePhoto` takes bytes in place of a URI.
 */
export function createMemoryDevice(overrides) {
  const storedTexts = new Map();
  const storedPhotos = new Map();
  let secret = null;

  return {
    createId: randomUUID,
    httpAdapter: 'fetch',
    location: { getPosition: async () => null },
    storage: {
      getAllKeys: async () => [...storedTexts.keys()],
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, storedTexts.get(key)])),
      setItem: async (key, text) => storedTexts.set(key, text),
      removeItem: async key => storedTexts.delete(key),
    },
    keystore: {
      readSecret: async () => secret,
      async writeSecret(newSecret) {
        secret = newSecret;
      },
      async clearSecret() {
        secret = null;
      },
    },
    photoFiles: {
      savePhoto: async (id, bytes) => storedPhotos.set(id, bytes),
      hasPhoto: async id => storedPhotos.has(id),
      getUploadPart: async id =>
        new Blob([storedPhotos.get(id)], { type: 'image/jpeg' }),
      removePhoto: async id => storedPhotos.delete(id),
      listPhotoIds: async () => [...storedPhotos.keys()],
    },
    ...overrides,
  };
}

import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function syncDirectory(path) {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Stores each photo under the SHA-256 digest of its content. */
export function createPhotoDirectory(rootDirectory) {
  const getPhotoPath = sha256 =>
    join(rootDirectory, sha256.slice(0, 2), `${sha256}.jpg`);

  async function useTemporaryFile(bytes, work) {
    await mkdir(rootDirectory, { recursive: true });
    const temporaryPath = join(rootDirectory, `${randomUUID()}.tmp`);
    try {
      await writeFile(temporaryPath, bytes, { flush: true, mode: 0o640 });
      await work(temporaryPath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  return {
    /** Resolves once the photo would survive a power cut. */
    writePhoto: (sha256, bytes) =>
      useTemporaryFile(bytes, async temporaryPath => {
        const path = getPhotoPath(sha256);
        await mkdir(dirname(path), { recursive: true });
        // Unlike rename, link never replaces a file.
        await link(temporaryPath, path).catch(error => {
          if (error.code !== 'EEXIST') throw error;
        });
        await Promise.all([
          syncDirectory(dirname(path)),
          syncDirectory(rootDirectory),
        ]);
      }),

    readPhoto: sha256 => readFile(getPhotoPath(sha256)),

    checkConnection: () => useTemporaryFile('check', readFile),
  };
}

import { listPendingMigrations } from '../database/migrate';

// A refused role or password, or an unknown database.
const WRONG_SETTING_SQLSTATE = /^(28|3D)/;

/** An unreachable database passes: the server answers 503 until it is back. */
export async function assertDatabaseUsable(databaseSettings) {
  const pendingNames = await listPendingMigrations(databaseSettings).catch(
    ({ cause }) => {
      if (WRONG_SETTING_SQLSTATE.test(cause?.code))
        throw new Error(`DATABASE_URL is not usable: ${cause.message}`, {
          cause,
        });
      return [];
    },
  );
  if (pendingNames.length > 0)
    throw new Error(
      'DATABASE_URL is not usable: migrations are pending. Run "npm run admin -- migrate".',
    );
}

export async function assertPhotoDirectoryUsable(photoStore) {
  await photoStore.checkConnection().catch(cause => {
    throw new Error(`PHOTO_DIR is not usable: ${cause.message}`, { cause });
  });
}

import { Dirs, FileSystem } from 'react-native-file-access';

// The system may purge the cache directory, but never the document directory.
const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/photos`;
const EXTENSION = '.jpg';

const getPath = id => `${PHOTO_DIRECTORY}/${id}${EXTENSION}`;
const getUri = id => `file://${getPath(id)}`;
const hasPhoto = id => FileSystem.exists(getPath(id));

// On Android, mkdir rejects if the directory exists.
async function ensureDirectory() {
  if (!(await FileSystem.exists(PHOTO_DIRECTORY)))
    await FileSystem.mkdir(PHOTO_DIRECTORY);
}

/** Unsent photos. Callers store only ids, because iOS may move the directory on an app update. */
export const photoFiles = {
  hasPhoto,
  getPhotoUri: async id => getUri(id),
  getUploadPart: async id => ({
    uri: getUri(id),
    name: id + EXTENSION,
    type: 'image/jpeg',
  }),

  async savePhoto(id, sourceUri) {
    await ensureDirectory();
    await FileSystem.cp(sourceUri, getPath(id));
  },

  async removePhoto(id) {
    if (await hasPhoto(id)) await FileSystem.unlink(getPath(id));
  },

  async listPhotoIds() {
    await ensureDirectory();
    const fileNames = await FileSystem.ls(PHOTO_DIRECTORY);
    return fileNames.map(fileName => fileName.replace(EXTENSION, ''));
  },
};

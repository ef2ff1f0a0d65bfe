import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX } from '@badlo/domain/photos';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const LAUNCHERS = { camera: launchCamera, gallery: launchImageLibrary };
const QUALITY_PERCENT = Math.round(PHOTO_JPEG_QUALITY * 100);

async function resizePhoto(originalUri) {
  const { uri } = await ImageResizer.createResizedImage(
    originalUri,
    PHOTO_MAX_EDGE_PX,
    PHOTO_MAX_EDGE_PX,
    'JPEG',
    QUALITY_PERCENT,
    0, // rotation: the EXIF orientation is applied automatically
    null, // outputPath: the cache directory
    false, // keepMeta
    { mode: 'contain', onlyScaleDown: true },
  );
  return uri;
}

export const photoPicker = {
  /** Resolves to the URI of a temporary JPEG, or to null if cancelled. The `camera` source requires the camera permission. */
  async pickPhoto(source) {
    const { didCancel, errorCode, errorMessage, assets } = await LAUNCHERS[
      source
    ]({ mediaType: 'photo' });
    if (didCancel) return null;
    if (errorCode)
      throw new Error(`Image picker failed: ${errorMessage ?? errorCode}`);
    return resizePhoto(assets[0].uri);
  },
};

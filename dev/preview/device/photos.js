import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX } from '@badlo/domain/photos';
import { del, get, keys, set } from 'idb-keyval';

/** Draws a battery in its bay, at the size of a 12-megapixel camera. */
function drawCameraPhoto() {
  const canvas = new OffscreenCanvas(4000, 3000);
  const context = canvas.getContext('2d');
  const shapes = [
    [`hsl(${Math.random() * 360} 12% 42%)`, 0, 0, 4000, 3000, 0],
    ['#23262d', 1000, 300, 2000, 2500, 160],
    ['#c9ced6', 1650, 420, 700, 300, 90],
    ['#3d4452', 1250, 640, 1500, 2000, 120],
    ['#86df20', 1450, 900, 300 + Math.random() * 800, 160, 60],
    ['#f4f5f7', 1450, 1800, 1100, 600, 40],
  ];
  for (const [color, ...rectangle] of shapes) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(...rectangle);
    context.fill();
  }
  return canvas;
}

function chooseImageFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => resolve(createImageBitmap(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function resizeImage(image) {
  const scale = Math.min(
    1,
    PHOTO_MAX_EDGE_PX / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
}

export const photoPicker = {
  async pickPhoto(source) {
    const image =
      source === 'camera' ? drawCameraPhoto() : await chooseImageFile();
    return image && URL.createObjectURL(await resizeImage(image));
  },
};

export const photoFiles = {
  savePhoto: async (id, uri) => set(id, await (await fetch(uri)).blob()),
  hasPhoto: async id => (await get(id)) !== undefined,
  getPhotoUri: async id => URL.createObjectURL(await get(id)),
  getUploadPart: id => get(id),
  removePhoto: id => del(id),
  listPhotoIds: () => keys(),
};

import {LIMITS} from '@audit/core';
import {blobStore} from './blobStore';
import {JPEG_QUALITY, savePhoto} from './savePhoto';
import type {PhotoSource, PickPhotos} from './types';

function chooseFiles(source: PhotoSource, limit: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = source === 'gallery' && limit > 1;
  input.hidden = true;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari fires no event on an input that is outside the document.
  document.body.append(input);

  return new Promise(resolve => {
    const finish = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

/** Decoding applies the orientation tag, and a canvas keeps only pixels. */
async function encode(file: File): Promise<Blob> {
  const picture = await createImageBitmap(file);
  try {
    const scale = Math.min(1, LIMITS.photoEdge / Math.max(picture.width, picture.height));
    const width = Math.max(1, Math.round(picture.width * scale));
    const height = Math.max(1, Math.round(picture.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas to draw on');
    // JPEG has no transparency, and would turn it black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, width, height);
    return await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
  } finally {
    picture.close();
  }
}

export const pickPhotos: PickPhotos = async (source, limit) => {
  const chosen = await chooseFiles(source, limit);
  if (chosen.length === 0) return {outcome: 'cancelled'};
  const photos = chosen.slice(0, limit + 1).map(file => ({
    saveTo: (path: string): Promise<void> =>
      savePhoto(
        () => encode(file),
        jpeg => blobStore.write(path, jpeg),
      ),
  }));
  return {outcome: 'picked', photos};
};

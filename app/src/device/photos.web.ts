import {LIMITS} from '@audit/core';
import {blobStore} from './blobStore';
import {chooseFiles} from './chooseFiles';
import {JPEG_QUALITY, savePhoto} from './savePhoto';
import type {PickPhotos} from './types';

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
  const chosen = await chooseFiles({
    accept: 'image/*',
    multiple: source === 'gallery' && limit > 1,
    camera: source === 'camera',
  });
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

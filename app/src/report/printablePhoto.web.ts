import {PRINTED_PHOTO} from '../device/reportFonts';
import type {UploadPart} from '../device/types';

/** A stored photo as a small JPEG, in base64. */
export async function printablePhoto(file: UploadPart): Promise<string> {
  const picture = await createImageBitmap(file as Blob);
  const scale = Math.min(1, PRINTED_PHOTO.edge / Math.max(picture.width, picture.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(picture.width * scale),
    height: Math.ceil(picture.height * scale),
  });
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas.toDataURL('image/jpeg', PRINTED_PHOTO.quality).replace(/^.*?,/, '');
}

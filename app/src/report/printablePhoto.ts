import {Image} from 'react-native-compressor';
import {PRINTED_PHOTO} from '../device/reportFonts';
import type {UploadPart} from '../device/types';

/** A stored photo as a small JPEG, in base64. */
export async function printablePhoto(file: UploadPart): Promise<string> {
  if (!('uri' in file)) throw new Error('A phone keeps its photos as files');
  return Image.compress(file.uri, {
    maxWidth: PRINTED_PHOTO.edge,
    maxHeight: PRINTED_PHOTO.edge,
    quality: PRINTED_PHOTO.quality,
    output: 'jpg',
    returnableOutputType: 'base64',
  });
}

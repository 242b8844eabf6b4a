import {LIMITS} from '@audit/core';
import sharp, {type Sharp} from 'sharp';
import {Refusal} from '../http/errors';
import {checkImageSize} from './imageLimits';
import {withoutPngText} from './pngText';

const THUMBNAIL_EDGE = 320;
const LIGHT_EDGE = 640;

// Uploads are untrusted, so no other decoder (SVG, TIFF, PDF) may even read their header.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp']});
sharp.cache(false);
// Each further thread holds strips of its own, and the limits are measured for one.
sharp.concurrency(1);

export interface CleanPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

export function unreadable(): never {
  throw new Refusal('invalid_photo');
}

/** Optimised coding would hold the whole picture once more, to save a few percent. */
function shrink(image: Sharp, edge: number): Promise<Buffer> {
  return image
    .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
    .jpeg({quality: 82, optimiseCoding: false})
    .toBuffer();
}

interface OpenImage {
  /** The upload without the parts that are never read. */
  file: Buffer;
  /** Takes next to no memory to decode, like the app's own photos. */
  light: boolean;
  /** Upright, no longer than the limit on its long edge, and without metadata. */
  decode(): Promise<CleanPhoto>;
}

/** Reads the header, and refuses an image that is past a limit. It may alter `upload`. */
export async function openImage(upload: Buffer): Promise<OpenImage> {
  if (upload.length === 0) unreadable();
  const file = withoutPngText(upload);
  const image = sharp(file, {limitInputPixels: false, autoOrient: true, failOn: 'error'});
  const header = await image.metadata().catch(unreadable);
  checkImageSize(header);
  const plainJpeg = header.format === 'jpeg' && !header.isProgressive;
  return {
    file,
    light: Math.max(header.width, header.height) <= (plainJpeg ? LIMITS.photoEdge : LIGHT_EDGE),
    async decode() {
      const full = await shrink(image.flatten({background: 'white'}), LIMITS.photoEdge).catch(
        unreadable,
      );
      return {full, thumbnail: await shrink(sharp(full), THUMBNAIL_EDGE)};
    },
  };
}

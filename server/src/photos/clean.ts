import {LIMITS} from '@audit/core';
import pLimit from 'p-limit';
import sharp, {type Sharp} from 'sharp';
import {Refusal} from '../http/errors';
import {checkImageSize} from './imageLimits';
import {withoutPngText} from './pngText';

const THUMBNAIL_EDGE = 320;
const SMALL_PIXELS = LIMITS.photoEdge ** 2;

// A small file can hold a huge image, so those take turns and never delay the app's own uploads.
// Together they leave a thread of Node's four for files and passwords.
const decodeSmall = pLimit(2);
const decodeLarge = pLimit(1);

/** Uploads wait for a decoder in memory, even after their sender has hung up. */
const MOST_WAITING_BYTES = 100 * 2 ** 20;
let waitingBytes = 0;

// Uploads are untrusted, so no other decoder (SVG, TIFF, PDF) may even read their header.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp']});
sharp.cache(false);

export interface CleanPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

function shrink(image: Sharp, edge: number): Promise<Buffer> {
  return image
    .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
    .jpeg({quality: 82})
    .toBuffer();
}

function unreadable(): never {
  throw new Refusal('invalid_photo');
}

async function decode(upload: Buffer): Promise<CleanPhoto> {
  const image = sharp(upload, {limitInputPixels: false, autoOrient: true, failOn: 'error'});
  const header = await decodeSmall(() => image.metadata()).catch(unreadable);
  checkImageSize(header);
  return (header.width * header.height > SMALL_PIXELS ? decodeLarge : decodeSmall)(async () => {
    const full = await shrink(image.flatten({background: 'white'}), LIMITS.photoEdge).catch(
      unreadable,
    );
    return {full, thumbnail: await shrink(sharp(full), THUMBNAIL_EDGE)};
  });
}

/** Upright, no longer than the limit on its long edge, and without metadata. It may alter `upload`. */
export async function cleanPhoto(upload: Buffer): Promise<CleanPhoto> {
  if (upload.length === 0) unreadable();
  if (waitingBytes + upload.length > MOST_WAITING_BYTES)
    throw new Refusal('unavailable', {retryAfterSeconds: 5});
  waitingBytes += upload.length;
  try {
    return await decode(withoutPngText(upload));
  } finally {
    waitingBytes -= upload.length;
  }
}

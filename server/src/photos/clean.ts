import {LIMITS} from '@audit/core';
import pLimit from 'p-limit';
import sharp, {type Sharp} from 'sharp';
import {Refusal, tooLarge} from '../http/errors';

const THUMBNAIL_EDGE = 320;
const SMALL_PIXELS = LIMITS.photoEdge ** 2;

// A small file can hold a huge image, so those take turns and never delay the app's own uploads.
// Together they leave a thread of Node's four for files and passwords.
const decodeSmall = pLimit(2);
const decodeLarge = pLimit(1);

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

/** Upright, no longer than the limit on its long edge, and without metadata. */
export async function cleanPhoto(upload: Buffer): Promise<CleanPhoto> {
  if (upload.length === 0) unreadable();
  const image = sharp(upload, {limitInputPixels: false, autoOrient: true, failOn: 'error'});
  const {width, height} = await image.metadata().catch(unreadable);
  if (width * height > LIMITS.photoPixels)
    throw tooLarge('The photo', `${LIMITS.photoPixels / 1e6} megapixels`);
  return (width * height > SMALL_PIXELS ? decodeLarge : decodeSmall)(async () => {
    const full = await shrink(image.flatten({background: 'white'}), LIMITS.photoEdge).catch(
      unreadable,
    );
    return {full, thumbnail: await shrink(sharp(full), THUMBNAIL_EDGE)};
  });
}

import {LIMITS} from '@audit/core';
import type {Metadata} from 'sharp';
import {tooLarge} from '../http/errors';

/** What one decoder may hold. `bench/images.bench.ts` measures the server with images at this limit. */
const DECODER_BYTES = 120_000_000;

/** About as many rows as are in hand at once while an image is shrunk in strips. */
const STRIP_ROWS = 1600;

/** The bytes that a decoder holds for a pixel, and whether it holds every row at once. */
function decoding({format, channels, depth, isProgressive}: Metadata): {
  bytes: number;
  whole: boolean;
} {
  // A lossless picture, or a lossy one's transparency, is unpacked whole.
  if (format === 'webp') return {bytes: 6, whole: true};
  const wide = depth === 'ushort' || (format === 'jpeg' && isProgressive);
  return {bytes: channels * (wide ? 2 : 1), whole: isProgressive};
}

/** Refuses, from the header alone, an image that would take too much memory or time. */
export function checkImageSize(header: Metadata): void {
  const {width, height} = header;
  if (width * height > LIMITS.photoPixels)
    throw tooLarge('The photo', `${LIMITS.photoPixels / 1e6} megapixels`);
  if (Math.max(width, height) > LIMITS.photoSide)
    throw tooLarge('The photo', `${LIMITS.photoSide} pixels a side`);

  const {bytes, whole} = decoding(header);
  if (width * (whole ? height : Math.min(height, STRIP_ROWS)) * bytes <= DECODER_BYTES) return;
  const limit = whole
    ? `${Math.floor(DECODER_BYTES / bytes / 1e6)} megapixels`
    : `${Math.floor(DECODER_BYTES / bytes / STRIP_ROWS)} pixels across`;
  throw tooLarge('The photo', `${limit} for its format. Shrink it, or save it as a plain JPEG`);
}

import {oneAtATime} from './oneAtATime';
import {PhotoError} from './types';

export const JPEG_QUALITY = 0.8;

/** Encodes a picture and stores it, and says in a `PhotoError` which of the two failed. */
export async function savePhoto<Jpeg>(
  encode: () => Promise<Jpeg>,
  store: (jpeg: Jpeg) => Promise<void>,
): Promise<void> {
  // A decoded photo takes tens of megabytes, so five picked together must not decode together.
  const jpeg = await oneAtATime('device:photo', encode).catch((cause: unknown) => {
    throw new PhotoError('unreadable', cause);
  });
  await store(jpeg).catch((cause: unknown) => {
    throw new PhotoError('storage', cause);
  });
}

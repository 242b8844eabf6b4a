import {LIMITS} from '@audit/core';
import {Platform} from 'react-native';
import {Image} from 'react-native-compressor';
import {launchCamera, launchImageLibrary, type Asset} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {writeBase64} from './files';
import {withoutMetadata} from './jpegMetadata';
import {discard, pickerCopies, sweepLeftovers} from './leftovers';
import {JPEG_QUALITY, savePhoto} from './savePhoto';
import type {PickedPhoto, PickPhotos} from './types';

async function encode({uri, width = 0}: Asset): Promise<string> {
  // On iOS, a file that does not decode makes the compressor crash the app instead of rejecting.
  if (!uri || width <= 0) throw new Error('The picker could not decode the picture');
  const jpeg = await Image.compress(uri, {
    maxWidth: LIMITS.photoEdge,
    maxHeight: LIMITS.photoEdge,
    quality: JPEG_QUALITY,
    output: 'jpg',
    // Asked for a file, it hands back the untouched original whenever that is smaller.
    returnableOutputType: 'base64',
  });
  // The compressor turns the pixels upright, but copies the original's EXIF, GPS included.
  return withoutMetadata(jpeg);
}

function pathOf({uri = ''}: Asset): string {
  return decodeURI(uri).replace('file://', '');
}

/** One Android folder can have several paths, so copies are told apart by name. */
function fileNameOf(path: string): string {
  return path.slice(path.lastIndexOf('/'));
}

function toPickedPhoto(asset: Asset): PickedPhoto {
  return {
    async saveTo(path) {
      await savePhoto(
        () => encode(asset),
        jpeg => writeBase64(path, jpeg),
      );
      // The picker's copy still holds its metadata.
      await discard([pathOf(asset)]);
    },
  };
}

export const pickPhotos: PickPhotos = async (source, limit) => {
  // The system's gallery picker needs no permission.
  if (source === 'camera') {
    const status = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    if (status === RESULTS.UNAVAILABLE) return {outcome: 'unavailable'};
    if (status !== RESULTS.GRANTED) return {outcome: 'denied'};
  }

  await sweepLeftovers();
  const earlier = await pickerCopies();
  const {assets = [], errorCode} = await (source === 'camera'
    ? launchCamera({mediaType: 'photo'})
    : launchImageLibrary({mediaType: 'photo', selectionLimit: limit}));
  // Older Android phones open a file chooser, which ignores the limit.
  const taken = assets.slice(0, limit + 1);
  // Android's picker copies each original twice, and reports only the first copy.
  const needed = new Set([...earlier, ...taken.map(pathOf)].map(fileNameOf));
  await discard((await pickerCopies()).filter(path => !needed.has(fileNameOf(path))));

  if (errorCode) return {outcome: errorCode === 'permission' ? 'denied' : 'unavailable'};
  if (taken.length === 0) return {outcome: 'cancelled'};
  return {outcome: 'picked', photos: taken.map(toPickedPhoto)};
};

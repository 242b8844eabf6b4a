import FastImage from '@d11/react-native-fast-image';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PictureProps} from './pictureProps';

export function Picture({
  uri,
  headers,
  label,
  style,
  resizeMode = 'cover',
  onError,
}: PictureProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={[{overflow: 'hidden'}, style]}>
      <FastImage
        source={{uri, headers}}
        resizeMode={resizeMode}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** Empties the image library's caches, so that no photo outlives the session that could see it. */
export async function forgetPictures(): Promise<void> {
  await Promise.allSettled([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
}

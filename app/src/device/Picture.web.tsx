import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {PictureProps} from './pictureProps';

/** An `<img>` cannot send headers, so a photo that needs them is fetched into an object URL. */
function useImageSource({uri, headers, onError}: PictureProps): string | undefined {
  const [fetched, setFetched] = useState<{uri: string; objectUrl: string}>();
  const reportError = useEffectEvent(() => onError?.());
  // Compared as text, since callers make a new object on every render.
  const headerText = headers && JSON.stringify(headers);

  useEffect(() => {
    if (!headerText) return;
    const request = new AbortController();
    const load = async (): Promise<void> => {
      const response = await fetch(uri, {
        headers: JSON.parse(headerText) as Record<string, string>,
        signal: request.signal,
      });
      if (!response.ok) throw new Error(`The picture was refused with ${response.status}`);
      setFetched({uri, objectUrl: URL.createObjectURL(await response.blob())});
    };
    load().catch(() => {
      if (!request.signal.aborted) reportError();
    });
    return () => request.abort();
  }, [uri, headerText]);

  useEffect(() => fetched && (() => URL.revokeObjectURL(fetched.objectUrl)), [fetched]);

  if (!headers) return uri;
  return fetched?.uri === uri ? fetched.objectUrl : undefined;
}

export function Picture(props: PictureProps): ReactElement {
  const {label, style, resizeMode = 'cover', onError} = props;
  const source = useImageSource(props);
  return (
    <View role="img" aria-label={label} style={[{overflow: 'hidden'}, style]}>
      {source && (
        <img
          src={source}
          alt=""
          onError={onError}
          style={{position: 'absolute', width: '100%', height: '100%', objectFit: resizeMode}}
        />
      )}
    </View>
  );
}

/** A browser shows photos from memory, and lets go of each when it leaves the screen. */
export async function forgetPictures(): Promise<void> {}

import {clsx} from 'clsx';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/Text';
import {useOnline} from '@/data/services';
import {Picture} from '@/device/Picture';
import {usePhotoSource} from './usePhotos';

interface Props {
  id: string;
  label: string;
  /** A square tile, or the whole picture in all the room there is. */
  size: 'thumbnail' | 'full';
}

/** Shows a photo from the device or the server, or says why it can't. */
export function Photo({id, label, size}: Props): ReactElement {
  const {t} = useTranslation('result');
  const online = useOnline();
  const {source, loading, missing} = usePhotoSource(id, size);
  const [failed, setFailed] = useState<string>();
  const full = size === 'full';
  // A new token, a new address or a new connection is worth another try.
  const attempt = JSON.stringify([source, online]);
  return (
    <View
      className={clsx(
        'w-full items-center justify-center overflow-hidden',
        full ? 'flex-1 bg-heading' : 'aspect-square rounded-option bg-fill',
      )}
    >
      {source && failed !== attempt ? (
        <Picture
          {...source}
          label={label}
          resizeMode={full ? 'contain' : 'cover'}
          style={{width: '100%', height: '100%'}}
          onError={() => setFailed(attempt)}
        />
      ) : (
        !loading && (
          <Text
            variant="meta"
            color={full ? 'white' : 'secondary'}
            className="max-w-full p-1 text-center"
          >
            {t(online || missing ? 'photo.unavailable' : 'photo.offline')}
          </Text>
        )
      )}
    </View>
  );
}

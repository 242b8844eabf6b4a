import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Picture} from '@/device/Picture';
import {usePhotoSource} from './usePhotos';
import {Text} from '@/components/Text';

interface Props {
  id: string;
  label: string;
  size: 'thumbnail' | 'full';
}

/** A square that shows a photo from the device or the server, or says that it can't. */
export function Photo({id, label, size}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const {source, loading} = usePhotoSource(id, size);
  const [failed, setFailed] = useState<string>();
  // A new token or a new address is worth another try.
  const attempt = JSON.stringify(source);
  return (
    <View className="aspect-square w-full items-center justify-center overflow-hidden rounded-option bg-fill">
      {source && failed !== attempt ? (
        <Picture
          {...source}
          label={label}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={{width: '100%', height: '100%'}}
          onError={() => setFailed(attempt)}
        />
      ) : (
        !loading && (
          <Text variant="meta" color="secondary" className="max-w-full p-1 text-center">
            {t('photos.unavailable')}
          </Text>
        )
      )}
    </View>
  );
}

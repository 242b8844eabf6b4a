import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Touchable} from '@/components/Touchable';
import {Photo} from './Photo';
import {PhotoViewer, type PhotoContext} from './PhotoViewer';
import {usePhotoSource} from './usePhotos';

interface TileProps {
  id: string;
  number: number;
  onOpen: () => void;
  onRemove: ((id: string) => void) | undefined;
}

function Tile({id, number, onOpen, onRemove}: TileProps): ReactElement | null {
  const {t} = useTranslation('result');
  // A lost file keeps its tile only in a draft, where it can be removed and taken again.
  if (usePhotoSource(id, 'thumbnail').missing && !onRemove) return null;
  return (
    <View className="w-1/3 p-1">
      <Touchable role="button" label={t('photo.view', {number})} onPress={onOpen}>
        <Photo id={id} label={t('photo.name', {number})} size="thumbnail" />
      </Touchable>
      {onRemove && (
        <Touchable
          role="button"
          label={t('photo.remove', {number})}
          onPress={() => onRemove(id)}
          className="absolute right-0 top-0 items-end p-2"
        >
          <View className="rounded-full border border-white bg-heading p-1">
            <Icon name="close" color="white" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

interface Props {
  ids: readonly string[];
  about?: PhotoContext;
  onRemove?: (id: string) => void;
}

/** Squares, three across. A tap opens the photo full screen. */
export function PhotoGrid({ids, about, onRemove}: Props): ReactElement {
  const [open, setOpen] = useState<string>();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {ids.map((id, index) => (
        <Tile key={id} id={id} number={index + 1} onOpen={() => setOpen(id)} onRemove={onRemove} />
      ))}
      {!!open && ids.includes(open) && (
        <PhotoViewer id={open} ids={ids} about={about} onShow={setOpen} />
      )}
    </View>
  );
}

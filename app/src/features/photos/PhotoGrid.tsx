import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sheet} from '@/modals/Sheet';
import {Icon} from '@/components/Icon';
import {Photo} from './Photo';
import {Touchable} from '@/components/Touchable';

interface Props {
  ids: readonly string[];
  onRemove?: (id: string) => void;
}

/** Squares, three across. A tap opens the photo whole. */
export function PhotoGrid({ids, onRemove}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const [open, setOpen] = useState<string>();
  const name = (id: string): string => t('photos.name', {number: ids.indexOf(id) + 1});
  return (
    <View className="-m-1 flex-row flex-wrap">
      {ids.map((id, index) => (
        <View key={id} className="w-1/3 p-1">
          <Touchable
            role="button"
            label={t('photos.view', {number: index + 1})}
            onPress={() => setOpen(id)}
          >
            <Photo id={id} label={name(id)} size="thumbnail" />
          </Touchable>
          {onRemove && (
            <Touchable
              role="button"
              label={t('photos.remove', {number: index + 1})}
              onPress={() => onRemove(id)}
              className="absolute right-0 top-0 items-end p-2"
            >
              <View className="rounded-full border border-white bg-heading p-1">
                <Icon name="close" color="white" size={16} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {!!open && (
        <Sheet title={name(open)} onClose={() => setOpen(undefined)}>
          <Photo id={open} label={name(open)} size="full" />
        </Sheet>
      )}
    </View>
  );
}

import {LIMITS} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PhotoGrid} from '@/features/photos/PhotoGrid';
import {Problem} from '@/components/Problem';
import {Text} from '@/components/Text';
import {usePhotoActions} from '@/features/photos/usePhotos';
import {useAction} from '@/hooks/useAction';
import {useLocalize} from '@/i18n/useLanguage';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {useCardFocus} from '../hooks/useCardFocus';
import {usePlace} from '../hooks/usePlace';
import type {CardProps} from './card';
import {PhotoAnalysis, PrefillOffer} from './PhotoAnalysis';

export function DraftPhotos({ids, ...card}: CardProps & {ids: string[]}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const photos = usePhotoActions(card.editor, card.answerKey);
  const about = {question: useLocalize()(card.question.text), place: usePlace(card).whole};
  const settle = useCardFocus();
  const [removing, setRemoving] = useState<string>();
  const remove = useAction(async (id: string) => {
    setRemoving(undefined);
    await photos.remove(id);
    settle();
  });

  return (
    <View className="gap-2">
      <Text variant="label" color="secondary" aria-live="polite">
        {t('photos.count', {have: ids.length, max: LIMITS.photosPerQuestion})}
      </Text>
      <PhotoGrid ids={ids} about={about} onRemove={setRemoving} />
      <Problem of={remove} />
      {ids.map((id, index) => (
        <PhotoAnalysis key={id} id={id} number={index + 1} />
      ))}
      <PrefillOffer {...card} ids={ids} />
      {!!removing && (
        <ConfirmSheet
          title={t('photos.removeTitle')}
          message={t('photos.removeBody')}
          confirm={{label: t('common:delete'), onPress: () => remove.run(removing)}}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </View>
  );
}

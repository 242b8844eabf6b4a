import {LIMITS, type Question} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PhotoGrid} from '@/features/photos/PhotoGrid';
import {Problem} from '@/components/Problem';
import {Text} from '@/components/Text';
import {usePhotoActions} from '@/features/photos/usePhotos';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {DraftEditor} from '@/sync';
import {useCardFocus} from '../hooks/useCardFocus';
import {PhotoAnalysis} from './PhotoAnalysis';

interface Props {
  editor: DraftEditor;
  question: Question;
  ids: string[];
}

export function DraftPhotos({editor, question, ids}: Props): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const photos = usePhotoActions(editor, question.key);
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
      <PhotoGrid ids={ids} onRemove={setRemoving} />
      <Problem of={remove} />
      {ids.map((id, index) => (
        <PhotoAnalysis
          key={id}
          editor={editor}
          question={question}
          photoId={id}
          number={index + 1}
        />
      ))}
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

import {LIMITS} from '@audit/core';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {Button} from '@/components/Button';
import {TextField} from '@/components/form/TextField';
import type {PhotoSource} from '@/device/types';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {usePhotoActions} from '@/features/photos/usePhotos';
import type {AddOutcome} from '@/sync/drafts/PhotoIntake';
import type {CardProps} from './card';
import {DraftPhotos} from './DraftPhotos';
import {PhotoNotices} from './PhotoNotices';

/** A question's note and photos. */
export function Evidence(card: CardProps): ReactElement {
  const {t} = useTranslation('survey');
  const {editor, answerKey} = card;
  const note = useDraftValue(editor, () => editor.answer(answerKey).note);
  const photoIds = useDraftValue(editor, () => editor.answer(answerKey).photoIds) ?? [];
  const {add} = usePhotoActions(editor, answerKey);
  const [outcome, setOutcome] = useState<AddOutcome>();
  const [writing, setWriting] = useState(false);
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (writing) input.current?.focus();
  }, [writing]);

  const pick = (source: PhotoSource): void => {
    setOutcome(undefined);
    add(source).then(setOutcome, () => setOutcome('unavailable'));
  };
  const showNote = writing || note !== undefined;
  const full = photoIds.length >= LIMITS.photosPerQuestion;

  return (
    <>
      {showNote && (
        <TextField
          ref={input}
          multiline
          label={t('note')}
          maxLength={LIMITS.note}
          value={note ?? ''}
          onChangeText={text => editor.change(answerKey, {note: text})}
        />
      )}
      {photoIds.length > 0 && <DraftPhotos {...card} ids={photoIds} />}
      <PhotoNotices {...card} outcome={outcome === 'limit' && !full ? undefined : outcome} />
      <View className="-mt-2 min-h-5 flex-row flex-wrap gap-x-5">
        {!showNote && (
          <Button kind="link" icon="pencil" label={t('addNote')} onPress={() => setWriting(true)} />
        )}
        {!full &&
          (['camera', 'gallery'] as const).map(source => (
            <Button
              key={source}
              kind="link"
              icon={source}
              label={t(`photos.${source}`)}
              onPress={() => pick(source)}
            />
          ))}
      </View>
    </>
  );
}

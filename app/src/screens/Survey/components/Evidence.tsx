import {LIMITS, type Question} from '@audit/core';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {Button} from '@/components/Button';
import {TextField} from '@/components/form/TextField';
import {Notice} from '@/components/Notice';
import type {PhotoSource} from '@/device/types';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {usePhotoActions} from '@/features/photos/usePhotos';
import type {AddOutcome, DraftEditor} from '@/sync';
import {DraftPhotos} from './DraftPhotos';

/** A question's note and photos. */
export function Evidence({
  editor,
  question,
}: {
  editor: DraftEditor;
  question: Question;
}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const {key} = question;
  const note = useDraftValue(editor, () => editor.answer(key).note);
  const photoIds = useDraftValue(editor, () => editor.answer(key).photoIds) ?? [];
  const interrupted = useDraftValue(editor, () => editor.head().retakeKey === key);
  const {add, openSettings} = usePhotoActions(editor, key);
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
  const problem = interrupted
    ? 'interrupted'
    : outcome !== 'added' && outcome !== 'cancelled' && outcome;

  return (
    <>
      {showNote && (
        <TextField
          ref={input}
          multiline
          label={t('note')}
          maxLength={LIMITS.note}
          value={note ?? ''}
          onChangeText={text => editor.change(key, {note: text})}
        />
      )}
      {photoIds.length > 0 && <DraftPhotos editor={editor} question={question} ids={photoIds} />}
      {!!problem && (
        <Notice live kind="warning" message={t(`photos.problem.${problem}`)}>
          {problem === 'denied' && openSettings && (
            <Button kind="outline" label={t('common:openSettings')} onPress={openSettings} />
          )}
          {interrupted && (
            <Button
              kind="outline"
              label={t('common:close')}
              onPress={() => editor.setCamera(null)}
            />
          )}
        </Notice>
      )}
      <View className="-mt-2 min-h-5 flex-row flex-wrap gap-x-5">
        {!showNote && (
          <Button kind="link" icon="pencil" label={t('addNote')} onPress={() => setWriting(true)} />
        )}
        {photoIds.length < LIMITS.photosPerQuestion && (
          <>
            <Button
              kind="link"
              icon="camera"
              label={t('photos.camera')}
              onPress={() => pick('camera')}
            />
            <Button
              kind="link"
              icon="gallery"
              label={t('photos.gallery')}
              onPress={() => pick('gallery')}
            />
          </>
        )}
      </View>
    </>
  );
}

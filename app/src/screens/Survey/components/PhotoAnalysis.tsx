import {supportingDetection} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {detectionWords, featureName} from '@/features/photos/detectionWords';
import {useDetections, usePhotoAnalysis, usePhotoSource} from '@/features/photos/usePhotos';
import {useLocalize} from '@/i18n/useLanguage';
import {useCardFocus} from '../hooks/useCardFocus';
import type {CardProps} from './card';

/** What the server saw in one photo. */
export function PhotoAnalysis({id, number}: {id: string; number: number}): ReactElement | null {
  const {t} = useTranslation(['survey', 'common']);
  const {status, detections, retry} = usePhotoAnalysis(id);
  const {missing} = usePhotoSource(id);

  if (missing) return <Notice kind="warning" message={t('photos.missing', {number})} />;
  if (status === 'off') return null;
  if (status === 'failed') {
    return (
      <Notice kind="warning" message={t('analysis.failed', {number})}>
        <Button
          kind="outline"
          label={t('common:retry')}
          about={t('photos.name', {number})}
          onPress={retry}
        />
      </Notice>
    );
  }
  const features = detectionWords(t, detections);
  const result = features
    ? t('analysis.found', {number, features})
    : t('analysis.nothing', {number});
  return (
    <Text variant="hint" color="secondary" aria-live="polite">
      {status === 'pending' ? t('analysis.pending', {number}) : result}
    </Text>
  );
}

/** One offer for all of a card's photos, and only while the auditor has given no answer and not declined it. */
export function PrefillOffer({
  editor,
  answerKey,
  question,
  ids,
}: CardProps & {ids: string[]}): ReactElement | null {
  const {t} = useTranslation(['survey', 'common']);
  const localize = useLocalize();
  const settle = useCardFocus();
  const match = supportingDetection(question, useDetections(ids));
  const open = useDraftValue(editor, () => {
    const {value, offerDeclined} = editor.answer(answerKey);
    return !value && !offerDeclined;
  });
  if (!match || !open) return null;

  const feature = featureName(t, match);
  const decline = (): void => {
    editor.change(answerKey, {offerDeclined: true});
    settle();
  };
  const confirm = (): void => {
    editor.choose(answerKey, 'yes');
    settle(t('common:answer.yes'));
  };
  return (
    <Notice
      message={
        question.criteria
          ? t('analysis.offer', {feature, criteria: localize(question.criteria.yes)})
          : t('analysis.offerPlain', {feature})
      }
    >
      <ButtonRow>
        <Button kind="outline" label={t('analysis.dismiss')} onPress={decline} />
        <Button kind="outline" icon="check" label={t('analysis.confirm')} onPress={confirm} />
      </ButtonRow>
    </Notice>
  );
}

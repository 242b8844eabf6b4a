import {CONFIDENT, FEATURES, supportingDetection, type Detection, type Question} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {usePhotoAnalysis, usePhotoSource} from '@/features/photos/usePhotos';
import {useLocalize} from '@/i18n/useLanguage';
import type {DraftEditor} from '@/sync';
import {useCardFocus} from '../hooks/useCardFocus';

interface Props {
  editor: DraftEditor;
  question: Question;
  photoId: string;
  number: number;
}

/** What the server saw in one photo, and the offer to answer Yes, which only the auditor can accept. */
export function PhotoAnalysis({editor, question, photoId, number}: Props): ReactElement | null {
  const {t} = useTranslation(['survey', 'common']);
  const localize = useLocalize();
  const settle = useCardFocus();
  const {status, detections, retry} = usePhotoAnalysis(photoId);
  const {missing} = usePhotoSource(photoId);
  const answeredYes = useDraftValue(editor, () => editor.valueOf(question.key) === 'yes');
  const [settled, setSettled] = useState(false);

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

  const nameOf = (detection: Detection): string => {
    const known = FEATURES.find(feature => feature === detection.feature);
    return known ? t(`common:feature.${known}`) : detection.feature;
  };
  const features = detections
    .map(detection =>
      t(detection.confidence >= CONFIDENT ? 'analysis.sure' : 'analysis.possible', {
        feature: nameOf(detection),
        percent: Math.floor(detection.confidence * 100 + 1e-9),
      }),
    )
    .join(', ');
  const result = features
    ? t('analysis.found', {number, features})
    : t('analysis.nothing', {number});
  const match = !answeredYes && !settled && supportingDetection(question, detections);
  const close = (confirmed: boolean): void => {
    if (confirmed) editor.change(question.key, {value: 'yes'});
    setSettled(true);
    settle(confirmed ? t('common:answer.yes') : undefined);
  };

  return (
    <>
      <Text variant="hint" color="secondary" aria-live="polite">
        {status === 'pending' ? t('analysis.pending', {number}) : result}
      </Text>
      {match && (
        <Notice
          message={
            question.criteria
              ? t('analysis.offer', {
                  feature: nameOf(match),
                  criteria: localize(question.criteria.yes),
                })
              : t('analysis.offerPlain', {feature: nameOf(match)})
          }
        >
          <ButtonRow>
            <Button kind="outline" label={t('analysis.dismiss')} onPress={() => close(false)} />
            <Button
              kind="outline"
              icon="check"
              label={t('analysis.confirm')}
              onPress={() => close(true)}
            />
          </ButtonRow>
        </Notice>
      )}
    </>
  );
}

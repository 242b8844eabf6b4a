import {photoDetailsSchema} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/Text';
import {getting} from '@/data/resource';
import {useResource} from '@/data/useResource';
import {detectionWords} from './detectionWords';
import {usePhotoAnalysis} from './usePhotos';

/** What the analysis saw in a photo: from this device if it took the photo, and otherwise from the server. */
export function PhotoDetections({id}: {id: string}): ReactElement {
  const {t} = useTranslation(['result', 'common']);
  const {t: survey} = useTranslation(['survey', 'common']);
  const own = usePhotoAnalysis(id);
  const known = own.status === 'done';
  const details = getting(`/photos/${id}/details`, photoDetailsSchema, {stored: false});
  const {data, loading} = useResource(details, {enabled: !known});

  const wordsFor = (): string => {
    if (!known && !data) return t(loading ? 'common:loading' : 'photo.unknown');
    if (!known && data?.analysisStatus !== 'done') return t('photo.unanalysed');
    const features = detectionWords(survey, known ? own.detections : (data?.detections ?? []));
    return features ? t('photo.found', {features}) : t('photo.nothing');
  };
  return (
    <Text variant="hint" color="secondary">
      {wordsFor()}
    </Text>
  );
}

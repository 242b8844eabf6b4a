import {photoDetailsSchema, type AuditSummary} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/Text';
import {getting} from '@/data/resource';
import {useResource} from '@/data/useResource';
import {TakeDownPhoto} from '@/features/moderation/TakeDownPhoto';
import {detectionWords} from './detectionWords';
import {usePhotoAnalysis} from './usePhotos';

interface Props {
  id: string;
  /** Absent for a draft, whose photos only this device knows. */
  audit: Pick<AuditSummary, 'auditorId'> | undefined;
  onTakenDown: () => void;
}

/** What the analysis saw in a photo, and the way to take it down once the server holds it. */
export function PhotoDetails({id, audit, onTakenDown}: Props): ReactElement {
  const {t} = useTranslation(['result', 'common']);
  const {t: survey} = useTranslation(['survey', 'common']);
  const own = usePhotoAnalysis(id);
  const details = getting(`/photos/${id}/details`, photoDetailsSchema, {stored: false});
  const {data, loading} = useResource(details, {enabled: !!audit});

  const wordsFor = (): string => {
    const found = own.status === 'done' ? own : data?.analysisStatus === 'done' && data;
    if (!found && (data || !audit)) return t('photo.unanalysed');
    if (!found) return t(loading ? 'common:loading' : 'photo.unknown');
    const features = detectionWords(survey, found.detections);
    return features ? t('photo.found', {features}) : t('photo.nothing');
  };
  return (
    <>
      <Text variant="hint" color="secondary">
        {wordsFor()}
      </Text>
      {audit && data && (
        <TakeDownPhoto photoId={id} uploaderId={audit.auditorId} onDone={onTakenDown} />
      )}
    </>
  );
}

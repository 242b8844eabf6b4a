import {CONFIDENT, FEATURES, type Detection} from '@audit/core';
import type {TFunction} from 'i18next';

type T = TFunction<['survey', 'common']>;

export function featureName(t: T, detection: Detection): string {
  const known = FEATURES.find(feature => feature === detection.feature);
  return known ? t(`common:feature.${known}`) : detection.feature;
}

/** "ramp (87%), possible handrail (41%)" */
export function detectionWords(t: T, detections: readonly Detection[]): string {
  return detections
    .map(detection =>
      t(detection.confidence >= CONFIDENT ? 'analysis.sure' : 'analysis.possible', {
        feature: featureName(t, detection),
        percent: Math.floor(detection.confidence * 100 + 1e-9),
      }),
    )
    .join(', ');
}

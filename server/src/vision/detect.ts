import {FEATURES, type Detection} from '@audit/core';
import {BACKGROUNDS, FEATURE_PROMPTS} from './prompts';

/**
 * The model's log-odds are those of an exact caption, and far too low for "this is in the picture".
 * This logistic fit turns them into that; docs/photo-analysis.md says on what it was fitted.
 */
const CALIBRATION = {subject: 0.93, rival: -0.73, offset: -0.7};

/** Below this a feature is not worth mentioning, even as possible. */
const REPORTED = 0.3;

function captionOf(subject: string): string {
  return `this is a photo of ${subject}.`;
}

const subjects = Object.values(FEATURE_PROMPTS).flatMap(p => [...p.subjects, ...p.lookAlikes]);
export const CAPTIONS = [...new Set([...subjects, ...BACKGROUNDS])].map(captionOf);

/** Takes the log-odds of each of `CAPTIONS`, and lists the features with the likeliest first. */
export function detect(logOdds: ReadonlyMap<string, number>): Detection[] {
  const best = (among: string[]): number =>
    Math.max(...among.map(subject => logOdds.get(captionOf(subject)) ?? -Infinity));
  return FEATURES.map(feature => {
    const {description, subjects, lookAlikes} = FEATURE_PROMPTS[feature];
    const evidence =
      CALIBRATION.subject * best(subjects) +
      CALIBRATION.rival * best([...lookAlikes, ...BACKGROUNDS]) +
      CALIBRATION.offset;
    // Rounded down, so that rounding never lifts a guess over a threshold or shows it as certain.
    const confidence = Math.min(99, Math.floor(100 / (1 + Math.exp(-evidence)))) / 100;
    return {feature, confidence, description};
  })
    .filter(({confidence}) => confidence >= REPORTED)
    .sort((a, b) => b.confidence - a.confidence);
}

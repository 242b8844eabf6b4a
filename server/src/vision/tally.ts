import {CONFIDENT, FEATURES, type Detection, type Feature} from '@audit/core';

export interface Verdict {
  /** What the photo shows. */
  features: readonly string[];
  /** Features that count neither way for this photo. */
  uncertain: readonly string[];
  detections: readonly Detection[];
}

export type Outcome = 'found' | 'wrong' | 'missed';

export function outcomeOf(
  {features, uncertain, detections}: Verdict,
  feature: Feature,
): Outcome | undefined {
  if (uncertain.includes(feature)) return undefined;
  const reported = detections.some(one => one.feature === feature && one.confidence >= CONFIDENT);
  if (features.includes(feature)) return reported ? 'found' : 'missed';
  return reported ? 'wrong' : undefined;
}

export function tally(
  verdicts: readonly Verdict[],
  features: readonly Feature[] = FEATURES,
): Record<Outcome, number> {
  const counts = {found: 0, wrong: 0, missed: 0};
  for (const verdict of verdicts) {
    for (const feature of features) {
      const outcome = outcomeOf(verdict, feature);
      if (outcome) counts[outcome] += 1;
    }
  }
  return counts;
}

import {FEATURES, type Detection} from '@audit/core';
import {BACKGROUNDS, FEATURE_PROMPTS} from './prompts';
import type {LogOdds, View} from './siglip';

/** The whole frame comes first. Each view costs a run of the model. */
export const VIEWS: readonly View[] = [
  [0, 0, 1, 1],
  // Signs are high up.
  [0, 0, 0.6, 0.6],
  [0.4, 0, 0.6, 0.6],
  // The ground ahead.
  [0.25, 0.65, 0.5, 0.35],
];

/**
 * The model's log-odds are those of an exact caption, and far too low for "this is in the picture".
 * These and each feature's threshold turn them into that; docs/photo-analysis.md says on what they were fitted.
 */
const RIVAL_WEIGHT = 0.7;
const SLOPE = 1.3;

/** Below this a feature is not worth mentioning, even as possible. */
const REPORTED = 0.3;

function captionOf(subject: string): string {
  return `this is a photo of ${subject}.`;
}

const subjects = Object.values(FEATURE_PROMPTS).flatMap(p => [...p.subjects, ...p.lookAlikes]);
export const CAPTIONS = [...new Set([...subjects, ...BACKGROUNDS])].map(captionOf);

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function fitOf(view: LogOdds, subjects: string[], rivals: string[]): number {
  const logOdds = (subject: string): number => view.get(captionOf(subject)) ?? NaN;
  const fits = subjects.map(logOdds);
  // With the mean in it, one lucky caption is not enough.
  return mean([Math.max(...fits), mean(fits)]) - RIVAL_WEIGHT * Math.max(...rivals.map(logOdds));
}

/** Takes the log-odds of `CAPTIONS` in each of `VIEWS`, and lists the features with the likeliest first. */
export function detect(views: readonly LogOdds[]): Detection[] {
  return FEATURES.map(feature => {
    const {description, subjects, lookAlikes, threshold, onTheGround} = FEATURE_PROMPTS[feature];
    const fits = views.map(view => fitOf(view, subjects, [...lookAlikes, ...BACKGROUNDS]));
    const [whole = NaN] = fits;
    const best = Math.max(...fits);
    // Out of context a slab looks like a ramp and a fence like a handrail, so the whole frame has a say.
    const evidence = onTheGround ? best : mean([whole, best]);
    const oddsAgainst = Math.exp(SLOPE * (threshold - evidence));
    // Rounded down, so that rounding never lifts a guess over a threshold or shows it as certain.
    const confidence = Math.min(99, Math.floor(100 / (1 + oddsAgainst))) / 100;
    return {feature, confidence, description};
  })
    .filter(({confidence}) => confidence >= REPORTED)
    .sort((a, b) => b.confidence - a.confidence);
}

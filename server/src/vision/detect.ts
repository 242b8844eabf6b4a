import {FEATURES, type Detection, type Feature} from '@audit/core';
import {BACKGROUNDS, FEATURE_PROMPTS} from './prompts';
import {dot, type Sight, type View} from './siglip';

/** The whole frame comes first. Each view costs a run of the model. */
export const VIEWS: readonly View[] = [
  [0, 0, 1, 1],
  // Signs are high up.
  [0, 0, 0.6, 0.6],
  [0.4, 0, 0.6, 0.6],
  // The ground ahead.
  [0.25, 0.65, 0.5, 0.35],
];

/** What `scripts/fit-photos.ts` learns about one feature from labelled photos. */
export interface Head {
  bias: number;
  /** Over a view's embedding. With none, the captions decide alone. */
  weights: readonly number[];
}
export type Heads = Record<Feature, Head>;

/** These add up to 1, so that a view which suits every caption gains nothing by it. */
const RIVAL_WEIGHT = 0.7;
const BACKGROUND_WEIGHT = 0.3;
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

/** What the captions say of a feature in one view, as log-odds that lack a head's bias. */
export function captionEvidence(feature: Feature, {logOdds}: Sight): number {
  const {subjects, lookAlikes} = FEATURE_PROMPTS[feature];
  const fitOf = (subject: string): number => logOdds.get(captionOf(subject)) ?? NaN;
  const fits = subjects.map(fitOf);
  const backgrounds = BACKGROUNDS.map(fitOf);
  const rival = Math.max(...lookAlikes.map(fitOf), ...backgrounds);
  // With the mean in it, one lucky caption is not enough.
  const fit = mean([Math.max(...fits), mean(fits)]);
  return SLOPE * (fit - RIVAL_WEIGHT * rival - BACKGROUND_WEIGHT * mean(backgrounds));
}

/** Each view's share in the photo's evidence, given its own. */
export function sharesOf(feature: Feature, evidence: readonly number[]): number[] {
  // Out of context a slab looks like a ramp and a fence like a handrail, so the whole frame has a say.
  const whole = FEATURE_PROMPTS[feature].onTheGround ? 0 : 0.5;
  const best = evidence.indexOf(Math.max(...evidence));
  return evidence.map((_, n) => (n === 0 ? whole : 0) + (n === best ? 1 - whole : 0));
}

export function sigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

/** Takes each of `VIEWS` as matched with `CAPTIONS`, and lists the features with the likeliest first. */
export function detect(views: readonly Sight[], heads: Heads): Detection[] {
  return FEATURES.map(feature => {
    const {description, caution = 0} = FEATURE_PROMPTS[feature];
    const {bias, weights} = heads[feature];
    const evidence = views.map(
      view => captionEvidence(feature, view) + dot(weights, view.embedding),
    );
    const chance = sigmoid(dot(sharesOf(feature, evidence), evidence) + bias - caution);
    // Rounded down, so that rounding never lifts a guess over a threshold or shows it as certain.
    const confidence = Math.min(99, Math.floor(100 * chance)) / 100;
    return {feature, confidence, description};
  })
    .filter(({confidence}) => confidence >= REPORTED)
    .sort((a, b) => b.confidence - a.confidence);
}

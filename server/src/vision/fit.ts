import {createHash} from 'node:crypto';
import {FEATURES, type Feature} from '@audit/core';
import {captionEvidence, sharesOf, sigmoid, VIEWS, type Head, type Heads} from './detect';
import {BACKGROUNDS, FEATURE_PROMPTS} from './prompts';
import {dot, type Sight} from './siglip';
import type {Verdict} from './tally';

export interface Example extends Omit<Verdict, 'detections'> {
  views: readonly Sight[];
}

/** The standard deviation of a weight before any photo is seen. The lower, the more the captions decide. */
const SPREAD = 8;
const STEPS = 500;
const MOMENTUM = 0.9;

/** Changes with the captions and views, on which a fit depends. */
export function rulesChecksum(): string {
  const captions = Object.values(FEATURE_PROMPTS).map(one => [
    one.subjects,
    one.lookAlikes,
    one.onTheGround,
  ]);
  return createHash('sha256')
    .update(JSON.stringify([captions, BACKGROUNDS, VIEWS]))
    .digest('hex');
}

function addTo(sum: Float64Array, factor: number, values: ArrayLike<number>): void {
  for (let n = 0; n < values.length; n++) sum[n] = (sum[n] ?? 0) + factor * (values[n] ?? 0);
}

function rounded(value: number): number {
  return Number(value.toFixed(3));
}

/** Ridge logistic regression of what the captions get wrong, by gradient descent with momentum. */
function fitHead(feature: Feature, examples: readonly Example[], spread: number): Head {
  const embeddings = examples.flatMap(({views}) => views.map(view => view.embedding));
  const width = spread > 0 ? (embeddings[0]?.length ?? 0) : 0;
  // Embeddings all lean one way, and descent is steady only once that is taken out.
  const centre = new Float64Array(width);
  for (const embedding of embeddings)
    addTo(centre, 1 / embeddings.length, embedding.subarray(0, width));
  const rows = examples
    .filter(({uncertain}) => !uncertain.includes(feature))
    .map(({features, views}) => ({
      truth: Number(features.includes(feature)),
      views: views.map(view => ({
        said: captionEvidence(feature, view),
        // The last input is the bias's.
        inputs: Float64Array.of(
          ...centre.map((c, n) => spread * ((view.embedding[n] ?? 0) - c)),
          1,
        ),
      })),
    }));

  const solution = new Float64Array(width + 1);
  let velocity = new Float64Array(width + 1);
  for (let step = 0; step < STEPS; step++) {
    // The ridge's own gradient, which spares the bias.
    const gradient = solution.with(width, 0);
    for (const {truth, views} of rows) {
      const evidence = views.map(({said, inputs}) => said + dot(solution, inputs));
      const shares = sharesOf(feature, evidence);
      const error = sigmoid(dot(shares, evidence)) - truth;
      views.forEach(({inputs}, n) => addTo(gradient, error * (shares[n] ?? 0), inputs));
    }
    velocity = velocity.map(value => MOMENTUM * value);
    addTo(velocity, -(1 - step / STEPS) / rows.length, gradient);
    addTo(solution, 1, velocity);
  }

  const weights = [...solution.subarray(0, width)].map(value => rounded(spread * value));
  return {bias: rounded((solution[width] ?? 0) - dot(weights, centre)), weights};
}

/** A spread of 0 fits the biases alone. */
export function fitHeads(examples: readonly Example[], spread = SPREAD): Heads {
  return Object.fromEntries(
    FEATURES.map(feature => [feature, fitHead(feature, examples, spread)]),
  ) as Heads;
}

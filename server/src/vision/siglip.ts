import sharp from 'sharp';
import {startTower} from './runtime';
import {imageTower} from './towers';
import type {Weights} from './weights';

/** What is needed of a model once its captions are embedded. */
export interface Siglip {
  /** Those of the image tower at least. */
  weights: Weights;
  captions: Map<string, Float32Array>;
  settings: {heads: number; resample: number; scale: number; bias: number};
}

/** A part of the frame: left, top, width and height, as shares of it. */
export type View = readonly [number, number, number, number];

/** What the model makes of one view. */
export interface Sight {
  embedding: Float32Array;
  /** The model's own log-odds that each sentence is the view's caption. */
  logOdds: ReadonlyMap<string, number>;
}

export type MatchImage = (image: Uint8Array, views: readonly View[]) => Promise<Sight[]>;

/** Pillow's number for the filter. */
const BILINEAR = 2;

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let n = 0; n < a.length; n++) sum += (a[n] ?? 0) * (b[n] ?? 0);
  return sum;
}

/** Rounded outwards, so that no view of a tiny picture is empty. */
function span(from: number, share: number, pixels: number): [number, number] {
  const start = Math.floor(from * pixels);
  return [start, Math.min(pixels - start, Math.ceil(share * pixels))];
}

export async function startMatching(
  {weights, captions, settings}: Siglip,
  threads: number,
): Promise<MatchImage> {
  const {heads, resample, scale, bias} = settings;
  const tower = imageTower(weights, heads);
  const image = await startTower(tower, weights, threads);
  const edge = tower.inputShape[1];
  return async (bytes, views) => {
    const {data, info} = await sharp(bytes)
      .rotate()
      .removeAlpha()
      .raw()
      .toBuffer({resolveWithObject: true});
    const sights: Sight[] = [];
    for (const [x, y, across, down] of views) {
      const [left, width] = span(x, across, info.width);
      const [top, height] = span(y, down, info.height);
      // SigLIP is trained on squashed pictures, so a view keeps its edges.
      const pixels = await sharp(data, {raw: info})
        .extract({left, top, width, height})
        .resize(edge, edge, {fit: 'fill', kernel: resample === BILINEAR ? 'linear' : 'cubic'})
        .raw()
        .toBuffer();
      const embedding = await image.embed(new Float32Array(pixels));
      const logOdds = new Map(
        [...captions].map(([sentence, said]) => [sentence, scale * dot(embedding, said) + bias]),
      );
      sights.push({embedding, logOdds});
    }
    return sights;
  };
}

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

/** The model's own log-odds that each sentence is a view's caption. */
export type LogOdds = ReadonlyMap<string, number>;

export type MatchImage = (image: Uint8Array, views: readonly View[]) => Promise<LogOdds[]>;

/** Pillow's number for the filter. */
const BILINEAR = 2;

function dot(a: Float32Array, b: Float32Array): number {
  return a.reduce((sum, value, n) => sum + value * (b[n] ?? 0), 0);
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
    const matches: LogOdds[] = [];
    for (const [x, y, across, down] of views) {
      const [left, width] = span(x, across, info.width);
      const [top, height] = span(y, down, info.height);
      // SigLIP is trained on squashed pictures, so a view keeps its edges.
      const pixels = await sharp(data, {raw: info})
        .extract({left, top, width, height})
        .resize(edge, edge, {fit: 'fill', kernel: resample === BILINEAR ? 'linear' : 'cubic'})
        .raw()
        .toBuffer();
      const seen = await image.embed(new Float32Array(pixels));
      matches.push(
        new Map(
          [...captions].map(([sentence, said]) => [sentence, scale * dot(seen, said) + bias]),
        ),
      );
    }
    return matches;
  };
}

import {FEATURES} from '@audit/core';
import {expect, test} from 'vitest';
import defaultPin from './defaultModel.json';
import {CAPTIONS, detect} from './detect';
import {fitHeads, rulesChecksum} from './fit';
import fitted from './heads.json';

const logOdds = new Map(CAPTIONS.map(caption => [caption, -10]));

/** The captions say nothing of these views, so all that is learned is in the embeddings. */
const views = (...embeddings: number[][]) =>
  embeddings.map(values => ({embedding: Float32Array.from(values), logOdds}));

const photos = (length: number, features: string[], seen, uncertain: string[] = []) =>
  Array.from({length}, () => ({features, uncertain, views: seen}));

const [WALL, DOOR, LIFT] = [
  [1, 0, 0],
  [0.9, 0.3, 0],
  [0.9, 0, 0.3],
];

test('the shipped heads fit the captions, views and model; if not, run scripts/fit-photos.ts', () => {
  expect([fitted.rules, fitted.sha256]).toEqual([rulesChecksum(), defaultPin.sha256]);
  for (const feature of FEATURES) {
    expect(fitted.thisModel[feature].weights).toHaveLength(768);
    expect(fitted.otherModels[feature].weights).toEqual([]);
  }
});

test('a fit learns what the captions miss, and then finds it in any view', () => {
  const heads = fitHeads([
    ...photos(20, ['lift'], views(WALL, LIFT, WALL)),
    ...photos(20, [], views(WALL, DOOR, WALL)),
  ]);
  expect(detect(views(WALL, WALL, LIFT), heads)).toMatchObject([{feature: 'lift'}]);
  expect(detect(views(WALL, WALL, DOOR), heads)).toEqual([]);
});

test('a bias alone is the log-odds of the feature, with uncertain photos left out', () => {
  const seen = views(WALL);
  const {lift} = fitHeads(
    [...photos(3, ['lift'], seen), ...photos(1, [], seen), ...photos(5, [], seen, ['lift'])],
    0,
  );
  expect(lift).toEqual({bias: expect.closeTo(Math.log(3), 2), weights: []});
});

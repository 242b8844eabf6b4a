import {detectionSchema, FEATURES} from '@audit/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CAPTIONS, detect, VIEWS} from './detect';
import fitted from './heads.json';
import {FEATURE_PROMPTS} from './prompts';
import {tally} from './tally';

type Fits = Record<string, number>;

/** Every caption is a poor fit, except those named. A feature's name stands for all its subjects. */
function seeing(fits: Fits) {
  const named = Object.entries(fits).flatMap(([name, fit]) =>
    (FEATURE_PROMPTS[name]?.subjects ?? [name]).map(one => [`this is a photo of ${one}.`, fit]),
  );
  const logOdds = new Map([...CAPTIONS.map(caption => [caption, -14]), ...named]);
  return {logOdds, embedding: new Float32Array()};
}

/** One bias for all, so that these tests hold after any fit. */
const HEADS = Object.fromEntries(FEATURES.map(feature => [feature, {bias: -3, weights: []}]));

function confidences(whole: Fits, closeUp = whole) {
  return Object.fromEntries(
    detect([whole, closeUp].map(seeing), HEADS).map(one => [one.feature, one.confidence]),
  );
}

test('a photo that fits nothing well detects nothing, although some feature fits best', () => {
  expect(confidences({ramp: -13})).toEqual({});
});

test('a lawn detects nothing', () => {
  expect(confidences({'a lawn': -2, ramp: -8})).toEqual({});
});

test('features do not compete, so one photo can show several', () => {
  expect(confidences({grab_bar: -4, accessible_parking: -3, lift: -9})).toEqual({
    grab_bar: 0.99,
    accessible_parking: 0.99,
    lift: 0.97,
  });
});

test('stairs with handrails and tactile paving are no ramp, although the ramp captions fit', () => {
  expect(confidences({ramp: -4})).toHaveProperty('ramp', 0.99);
  const found = confidences({
    ramp: -4,
    stairs: -3,
    'a staircase with handrails and tactile paving': 0,
  });
  expect(Object.keys(found)).toEqual(['handrail', 'stairs']);
});

test('a close-up alone can show what lies on the ground, but not a ramp', () => {
  expect(confidences({}, {tactile_paving: -9})).toEqual({tactile_paving: 0.97});
  expect(confidences({}, {ramp: -10})).toEqual({});
});

test('a ramp needs more evidence than another feature', () => {
  expect(confidences({ramp: -11.5, lift: -11.5})).toEqual({lift: 0.56, ramp: 0.37});
});

test('detections are valid, short of certain, and listed likeliest first', () => {
  const length = {minLength: CAPTIONS.length, maxLength: CAPTIONS.length};
  const view = fc.array(fc.double({min: -130, max: 110, noNaN: true}), length).map(values => ({
    logOdds: new Map(CAPTIONS.map((caption, n) => [caption, values[n]])),
    embedding: Float32Array.from(values, value => value / 1000),
  }));
  fc.assert(
    fc.property(fc.tuple(...VIEWS.map(() => view)), views => {
      const listed = detect(views, fitted.thisModel).map(
        one => detectionSchema.parse(one).confidence,
      );
      expect(listed).toEqual([...listed].sort((a, b) => b - a));
      expect(listed.every(confidence => confidence >= 0.3 && confidence < 1)).toBe(true);
    }),
    {seed: 1},
  );
});

test('scoring counts a possible feature as missed, and leaves an uncertain one out', () => {
  const detections = Object.entries({ramp: 0.5, stairs: 0.49, lift: 0.9, handrail: 0.9}).map(
    ([feature, confidence]) => ({feature, confidence, description: ''}),
  );
  const verdict = {features: ['ramp', 'stairs', 'grab_bar'], uncertain: ['handrail'], detections};
  expect(tally([verdict])).toEqual({found: 1, wrong: 1, missed: 2});
  expect(tally([verdict], ['ramp'])).toEqual({found: 1, wrong: 0, missed: 0});
});

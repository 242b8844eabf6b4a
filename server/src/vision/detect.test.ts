import {detectionSchema} from '@audit/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CAPTIONS, detect} from './detect';
import {tally} from './tally';

/** Every caption is a poor fit, except those named. */
function seeing(fits: Record<string, number>) {
  return new Map(
    CAPTIONS.map(caption => [
      caption,
      fits[caption.slice('this is a photo of '.length, -1)] ?? -14,
    ]),
  );
}

function confidences(fits: Record<string, number>) {
  return Object.fromEntries(detect(seeing(fits)).map(one => [one.feature, one.confidence]));
}

test('a photo that fits nothing well detects nothing, although some feature fits best', () => {
  expect(confidences({'a wheelchair ramp': -13})).toEqual({});
});

test('a lawn detects nothing', () => {
  expect(confidences({'a lawn': -2, 'a wheelchair ramp': -8})).toEqual({});
});

test('features do not compete, so one photo can show several', () => {
  expect(confidences({'a wheelchair ramp': -4, 'a handrail': -3, 'elevator doors': -10})).toEqual({
    ramp: 0.99,
    handrail: 0.99,
    lift: 0.55,
  });
});

test('a look-alike counts against its own feature only', () => {
  const found = confidences({'a flight of stairs': -2, 'a wheelchair ramp': -5});
  expect(Object.keys(found)).toEqual(['stairs']);
});

test('detections are valid, short of certain, and listed likeliest first', () => {
  const length = {minLength: CAPTIONS.length, maxLength: CAPTIONS.length};
  fc.assert(
    fc.property(fc.array(fc.double({min: -130, max: 110, noNaN: true}), length), values => {
      const found = detect(new Map(CAPTIONS.map((caption, n) => [caption, values[n]])));
      const listed = found.map(one => detectionSchema.parse(one).confidence);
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

import fc from 'fast-check';
import {expect, test} from 'vitest';
import {likelyDuplicates, metresBetween} from '..';

const METRE = 1 / 111_195;
const clinic = {lat: 9.98, lng: 76.28, type: 'hospital' as const};
const north = (metres: number) => ({...clinic, lat: clinic.lat + metres * METRE});

test('a degree of the equator is 111.2 km, also across the date line', () => {
  expect(metresBetween({lat: 0, lng: 0}, {lat: 0, lng: 1})).toBeCloseTo(111_195, 0);
  expect(metresBetween({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5})).toBeCloseTo(111_195, 0);
});

test('a degree of longitude is half as long at 60° north', () => {
  expect(metresBetween({lat: 60, lng: 0}, {lat: 60, lng: 0.001})).toBeCloseTo(55.6, 1);
});

test('only places of the same type within 30 m are likely duplicates, nearest first', () => {
  const places = [north(30.1), north(29.9), {...clinic, type: 'school' as const}, north(-5)];
  expect(likelyDuplicates(places, clinic).map(({place}) => place)).toEqual([
    north(-5),
    north(29.9),
  ]);
});

test('distance is symmetric, and no detour is shorter', () => {
  const degrees = (limit: number) => fc.double({min: -limit, max: limit, noNaN: true});
  const point = fc.record({lat: degrees(90), lng: degrees(180)});
  fc.assert(
    fc.property(point, point, point, (a, b, c) => {
      expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a), 0);
      expect(metresBetween(a, c)).toBeLessThan(metresBetween(a, b) + metresBetween(b, c) + 1);
    }),
    {seed: 1},
  );
});

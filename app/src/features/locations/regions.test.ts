import {expect, test} from 'vitest';
import {regionAround} from './regions';

test.each([
  ['one point', 10, 10, 16],
  ['the length of Kerala', 8.3, 12.5, 7],
  ['both poles', -90, 90, 2],
])('a phone frames %s', (_, south, north, zoom) => {
  const points = [south, north].map(lat => ({lat, lng: 76}));
  expect(regionAround(points, {width: 390, height: 844})).toEqual({
    lat: (south + north) / 2,
    lng: 76,
    zoom,
  });
});

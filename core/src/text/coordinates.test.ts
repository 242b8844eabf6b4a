import fc from 'fast-check';
import {expect, test} from 'vitest';
import typedInputs from '../../test/typed-inputs.json';
import {coordinateText, readCoordinate, readCoordinatePair} from '..';

test.each([
  [' 9.98 ', 9.98],
  ['9,98', 9.98],
  ['9.98E+00', 9.98],
  ['９．９８', 9.98],
  ['9,981', 9.981],
  ['൯.൯൮', 9.98],
  ['9.98° n', 9.98],
  ['9.98 S', -9.98],
  ['−9.98', -9.98],
  [`9°30'00"S`, -9.5],
])('the latitude "%s" is %d', (typed, value) => {
  expect(readCoordinate(typed, 'lat')).toEqual({value});
});

test.each([
  ['', 'empty'],
  ['90.1', 'out_of_range'],
  ['76.28 E', 'not_a_number'],
  ['9.98, 76.28', 'not_a_number'],
])('the latitude "%s" is refused as %s', (typed, problem) => {
  expect(readCoordinate(typed, 'lat')).toEqual({problem});
});

test.each([
  '9.5, 76.25',
  '9.5,76.25',
  '9.5 76.25',
  '(9.5, 76.25)',
  '9,5; 76,25',
  '9,5, 76,25',
  '9,5 76,25',
  '९.५, ७६.२५',
  '9.5° N, 76.25° E',
  `9°30'00.0"N 76°15'00.0"E`,
])('"%s" is a pair', typed => {
  expect(readCoordinatePair(typed)).toEqual({lat: 9.5, lng: 76.25});
});

test.each([
  ...Object.entries(typedInputs.positions),
  ['Longitude: 76.28, Latitude: 9.98', [9.98, 76.28]],
  ['S 9.98 W 76.28', [-9.98, -76.28]],
  ['geo:0,0?q=9.98,76.28(Clinic)', [9.98, 76.28]],
  ['Clinic https://maps.apple.com/?ll=9.98%2C76.28&z=17', [9.98, 76.28]],
  ['https://www.google.com/maps/place/Clinic/@9.9,76.2,15z/data=!3d9.98!4d76.28', [9.98, 76.28]],
  ['https://www.openstreetmap.org/?mlat=9.98&mlon=76.28#map=12/9.9/76.2', [9.98, 76.28]],
])('"%s" is %j', (typed, [lat, lng]) => {
  expect(readCoordinatePair(typed)).toEqual({lat, lng});
});

test.each([
  '9 58',
  '9 58 48',
  '9 58.8',
  "9° 58'",
  '9° 58',
  'https://maps.app.goo.gl/abc',
  '9,98',
  '9.98',
  '9.98,',
  '91, 76',
  '1, 2, 3',
  'Kochi, Kerala',
])('"%s" is not a pair', typed => {
  expect(readCoordinatePair(typed)).toBeNull();
});

test('any position reads back from its text', () => {
  const degrees = (limit: number) => fc.double({min: -limit, max: limit, noNaN: true});
  fc.assert(
    fc.property(
      degrees(90),
      degrees(180),
      fc.constantFrom(',', ', ', ' ', ';'),
      (lat, lng, gap) => {
        const read = readCoordinatePair(coordinateText(lat) + gap + coordinateText(lng));
        expect(read?.lat).toBeCloseTo(lat, 5);
        expect(read?.lng).toBeCloseTo(lng, 5);
      },
    ),
    {seed: 1},
  );
});

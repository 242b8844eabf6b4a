import type {Location} from '@audit/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {Clusters} from './Clusters';

const place = (fields: Partial<Location>) =>
  ({name: '', address: '', type: 'hospital', ...fields}) as Location;

test('at any zoom, every location is in exactly one pin or cluster', () => {
  const near = fc.double({min: 9, max: 11, noNaN: true});
  const points = fc.array(fc.record({lat: near, lng: near}), {maxLength: 60});
  fc.assert(
    fc.property(points, fc.integer({min: 2, max: 19}), (spread, zoom) => {
      const all = spread.map((point, id) => place({...point, id: `${id}`}));
      const clusters = new Clusters(all, zoom);
      const shown = clusters
        .within([-180, -85, 180, 85])
        .flatMap(spot => ('location' in spot ? spot.location : clusters.members(spot.clusterId)));
      expect(shown.map(({id}) => id).sort()).toEqual(all.map(({id}) => id).sort());
    }),
    {seed: 1},
  );
});

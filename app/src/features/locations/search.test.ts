import type {Location} from '@audit/core';
import {expect, test} from 'vitest';
import typedInputs from '../../../../core/test/typed-inputs.json';
import {findLocations} from './search';

const place = (fields: Partial<Location>) =>
  ({name: '', address: '', type: 'hospital', ...fields}) as Location;

test.each([
  ['ഭവ\u0d7b', 'ഭവ\u0d28\u0d4d\u200d'],
  ['ഭവ\u0d28\u0d4d\u200d', 'ഭവ\u0d7b'],
  ['Ward 12 Café', ' CAFE  ൧൨ '],
  ...Object.entries(typedInputs.searchFinds).flatMap(([name, ways]) =>
    ways.map(way => [name, way]),
  ),
  ['MG Road', 'm.g. road'],
  ['M. G. Road', 'mg'],
  ['जिला अस्पताल', 'ज़िला'],
  ['General Hospital', 'kochi, general'],
])('"%s" in Kochi is found by "%s"', (name, typed) => {
  const all = [place({name, address: 'Kochi'}), place({name: 'Other'})];
  expect(findLocations(all, typed)).toEqual([all[0]]);
});

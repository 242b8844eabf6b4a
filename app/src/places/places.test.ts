import type {Location} from '@audit/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {Clusters} from './Clusters';
import {mergeHistory} from './history';
import {overlay, uncounted, type OwnAudit} from './overlay';
import {markup} from './report/html';
import {regionAround} from './regions';
import {findLocations} from './search';

const day = (n: number) => `2027-03-0${n}T00:00:00.000Z`;
const place = (fields: Partial<Location>) =>
  ({
    id: 'a',
    name: '',
    address: '',
    type: 'hospital',
    auditCount: 0,
    latestAuditAt: null,
    ...fields,
  }) as Location;
const audit = (id: string, n: number, fields: Partial<OwnAudit> = {}) =>
  ({
    id,
    locationId: 'a',
    status: 'submitted',
    submittedAt: day(n),
    receivedAt: null,
    overallScore: n,
    ...fields,
  }) as OwnAudit;
const audited = place({latestAuditId: 'old', latestAuditAt: day(3), latestScore: 3, auditCount: 1});
const held = new Map([['a', audited]]);

test('the newest queued audit sets the score at once', () => {
  expect(overlay(held, [], [audit('y', 5), audit('x', 4)])).toMatchObject([
    {latestAuditId: 'y', latestScore: 5, auditCount: 3},
  ]);
});

test('a queued audit older than the latest only adds to the count', () => {
  expect(overlay(held, [], [audit('x', 2)])).toMatchObject([{latestScore: 3, auditCount: 2}]);
});

test('a location made on the device is listed first, and only once after the server has it', () => {
  const own = [place({id: 'a'}), place({id: 'b'})];
  expect(overlay(held, own, [])).toEqual([own[1], audited]);
});

test('a sent audit counts only until a refresh has had the chance to, since it may be voided', () => {
  const sent = [audit('x', 4, {receivedAt: day(5)})];
  expect(uncounted(sent, Date.parse(day(4)))).toEqual(sent);
  expect(uncounted(sent, Date.parse(day(5)))).toEqual([]);
});

test('history holds listed and queued audits once each, newest first', () => {
  const own = [audit('queued', 5), audit('old', 3), audit('elsewhere', 4, {locationId: 'b'})];
  const listed = {items: [audit('old', 3, {receivedAt: day(3)})], receiptsUpTo: 0};
  expect(mergeHistory(audited, listed, own)).toEqual([own[0], listed.items[0]]);
});

test('with no list on the device, history leaves out an own audit that was voided', () => {
  const own = [audit('voided', 5, {receivedAt: day(5)}), audit('old', 3, {receivedAt: day(3)})];
  expect(mergeHistory(audited, undefined, own)).toEqual([own[1]]);
});

test.each([
  ['ഭവ\u0d7b', 'ഭവ\u0d28\u0d4d\u200d'],
  ['ഭവ\u0d28\u0d4d\u200d', 'ഭവ\u0d7b'],
  ['Ward 12 Café', ' CAFE  ൧൨ '],
  ['General Hospital', 'kochi, general'],
])('"%s" in Kochi is found by "%s"', (name, typed) => {
  const all = [place({name, address: 'Kochi'}), place({name: 'Other'})];
  expect(findLocations(all, typed, [])).toEqual([all[0]]);
  expect(findLocations(all, typed, ['school', 'park'])).toEqual([]);
});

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

test('markup escapes every value but other markup, and prints a zero', () => {
  expect(markup`<p>${[markup`<b>${`<i a="'">&`}</b>`, 0, false, null]}</p>`.text).toBe(
    '<p><b>&lt;i a=&quot;&#39;&quot;&gt;&amp;</b>0</p>',
  );
});

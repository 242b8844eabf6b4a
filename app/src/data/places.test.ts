import type {Location} from '@audit/core';
import {expect, test} from 'vitest';
import {mergeHistory} from './history';
import {overlay, uncounted, type OwnAudit} from './overlay';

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

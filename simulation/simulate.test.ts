import {afterEach, expect, test, vi} from 'vitest';
import {Clock} from '../app/src/sync/Clock';
import {Collection} from '../app/src/sync/Collection';
import {auditKind} from '../app/src/sync/kinds/audit';
import {checkKind} from '../app/src/sync/kinds/check';
import type {Workspace} from '../app/src/sync/Workspace';
import {Violation} from './Ledger';
import {newId} from './Random';
import {simulate} from './simulate';

afterEach(() => vi.restoreAllMocks());

test('random schedules of faults lose nothing and double nothing', async () => {
  const {failure, tally} = await simulate(1, 30);
  expect(failure).toBeUndefined();
  for (const name of [
    'audits',
    'failed requests',
    'failed writes',
    'kills between writes',
    'clock jumps',
    'audits lost by a restore',
    'files lost by the server',
    'carried files',
    'audits with spots',
  ])
    expect(tally[name], name).toBeGreaterThan(0);
});

test.each([
  [4774, 'a reply that waited out a sleep sets no clock'],
  [5808, 'a void that is confirmed after a sign-out removes no files'],
])('schedule %i: %s', async seed => {
  expect((await simulate(seed, 1)).failure).toBeUndefined();
});

test('a seed gives the same schedule alone as in a series', async () => {
  const [series, first, second] = [
    await simulate(7, 2),
    await simulate(7, 1),
    await simulate(8, 1),
  ];
  for (const [name, count] of Object.entries(series.tally))
    expect((first.tally[name] ?? 0) + (second.tally[name] ?? 0), name).toBe(count);
});

const {put} = Collection.prototype;
const {open} = auditKind;

/** Runs each of an audit's real jobs, then lets `meddle` change the stored audit. */
function afterSending(meddle: (workspace: Workspace, id: string, failed: boolean) => void) {
  vi.spyOn(auditKind, 'open').mockImplementation((post, wake) => {
    const courier = open(post, wake);
    const records = () =>
      [...courier.jobs.records()].map(({id, run}) => ({
        id,
        run: attempt =>
          run(attempt).then(
            () => meddle(post, id, false),
            error => {
              meddle(post, id, true);
              throw error;
            },
          ),
      }));
    return {...courier, jobs: {records}};
  });
}

const BREAKAGES: [string, RegExp, () => void][] = [
  [
    'gives a retried audit a new id',
    /account's audits|audit's photos|shown as|count an audit twice/,
    () =>
      afterSending(({store}, id, failed) => {
        const audit = store.audits.read(id);
        if (!failed || audit?.stage !== 'queued') return;
        const fresh = newId();
        store.audits.put(fresh, {
          ...audit,
          id: fresh,
          submission: {...audit.submission, id: fresh},
        });
        store.audits.remove(id);
      }),
  ],
  [
    'takes an early upload for a confirmed one',
    /audit's photos|shown as sent/,
    () =>
      afterSending(({store}, id) => {
        const audit = store.audits.read(id);
        for (const photoId of (audit?.stage === 'queued' && audit.receipt?.missingPhotoIds) || [])
          if (store.photo(photoId).upload === 'early')
            store.changePhoto(photoId, {upload: 'listed', round: audit.receipt.round});
      }),
  ],
  [
    'removes a record before writing it again',
    /draft is gone|account's audits|location never arrived|shown as/,
    () =>
      vi.spyOn(Collection.prototype, 'put').mockImplementation(function (
        this: Collection<unknown>,
        id,
        value,
      ) {
        this['records'].remove(this['prefix'] + id);
        put.call(this, id, value);
      }),
  ],
  [
    'never asks what a restored server holds',
    /account's audits|audit's photos|location never arrived|totals shown/,
    () => vi.spyOn(checkKind, 'open').mockReturnValue({jobs: {}}),
  ],
  [
    'sends a lost audit again, but not its photos',
    /audit's photos|shown as sent/,
    () =>
      afterSending(({store}, id) => {
        const audit = store.audits.read(id);
        if (audit?.stage === 'queued' && audit.correctedTime && audit.receipt)
          for (const photoId of audit.receipt.missingPhotoIds)
            store.changePhoto(photoId, {upload: 'dropped'});
      }),
  ],
  [
    'ignores clock jumps',
    /time is out/,
    () =>
      vi.spyOn(Clock.prototype, 'nowFor').mockImplementation(function (this: Clock) {
        return this['time'].wall();
      }),
  ],
];

test.each(BREAKAGES)('the simulation catches an outbox that %s', async (_, complaint, breakIt) => {
  breakIt();
  const {failure} = await simulate(1, 200);
  expect(failure?.error).toBeInstanceOf(Violation);
  expect(String(failure?.error)).toMatch(complaint);
});

import {bandOf, locationSchema, type Location, type Verdict} from '@audit/core';
import {z} from 'zod';
import type {Cache} from '../../device/types';
import {breathe} from '../Routine';
import type {Changes} from './Chain';

const PREFIX = 'locations/';
/** The first release's other cache keys. They can hold names and numbers, and nothing reads them. */
const OTHERS = ['/', 'admin/', 'newest news'];

const oldLocationSchema = locationSchema.omit({
  verdict: true,
  latestPartial: true,
  revision: true,
  changeNumber: true,
});
const pageSchema = z.object({
  items: z.array(oldLocationSchema),
  deletedIds: z.array(z.string()),
  syncToken: z.string(),
});

/** The verdict is not known, so only what is sure to be bad is said: never "accessible". */
function upgrade(old: z.infer<typeof oldLocationSchema>): Location {
  const {latestAuditId, latestScore, latestCoverage, latestCriticalBarriers: barriers} = old;
  const unblocked = bandOf(latestScore) === 'red' ? 'poor' : 'unchecked';
  const verdict: Verdict = {
    status: barriers > 0 ? 'blocked' : unblocked,
    needs: {},
    barriers: Array.from({length: barriers}, () => ({questionKey: ''})),
    stepFree: false,
  };
  return {
    ...old,
    verdict: latestAuditId ? verdict : null,
    latestPartial: !!latestCoverage && latestCoverage.scored < latestCoverage.applicable,
    revision: 0,
    changeNumber: 0,
  };
}

/** The locations that version 0.1 cached, which stand in on a device that was upgraded offline. */
export async function openFirstRelease(
  cache: Cache,
  apply: (page: Changes) => void,
): Promise<void> {
  for (let key = 'first', followed = new Set<string>(); !followed.has(key);) {
    followed.add(key);
    const page = pageSchema.safeParse(await cache.get(PREFIX + key)).data;
    if (!page) return;
    apply({...page, items: page.items.map(upgrade), merged: []});
    key = `after/${page.syncToken}`;
    await breathe();
  }
}

export async function dropFirstRelease(cache: Cache): Promise<void> {
  for (const prefix of [PREFIX, ...OTHERS]) await cache.removeByPrefix(prefix);
}

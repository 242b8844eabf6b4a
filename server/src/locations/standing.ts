import {
  leftOutOf,
  sectionsOf,
  standingAudits,
  standingOf,
  verdictOf,
  type Answer,
  type Category,
  type LocationType,
  type Spot,
} from '@audit/core';
import {newestFirst} from '../audits/order';
import type {AuditRow, Database, LocationRow} from '../db/tables';
import {updateEach} from '../db/updateEach';
import type {PublishedSets} from '../questionSets/publishedSets';

const LOCATIONS_AT_ONCE = 100;

interface Sets {
  questionSets: {
    get(...args: Parameters<PublishedSets['get']>): Promise<{categories: Category[]} | undefined>;
  };
}
type Place = Pick<LocationRow, 'id' | 'type' | 'auditCount'>;
type Judged = Pick<LocationRow, 'verdict' | 'latestPartial'>;

const CANDIDATE_COLUMNS = [
  'id',
  'locationId',
  'locationType',
  'categoryKeys',
  'partial',
  'verdict',
] as const;
type Candidate = Pick<AuditRow, (typeof CANDIDATE_COLUMNS)[number]>;

async function judgeTogether(
  {questionSets}: Sets,
  trx: Database,
  type: LocationType,
  ids: string[],
): Promise<Judged> {
  const rows = await trx
    .selectFrom('audits')
    .select(['questionSetVersion', 'categoryKeys', 'spots', 'answers'])
    .where('id', 'in', ids)
    .orderBy(newestFirst())
    .execute();
  const audits = [];
  for (const row of rows) {
    const set = await questionSets.get(row.questionSetVersion, trx);
    if (!set) throw new Error('The question set of a stored audit is missing');
    audits.push({
      set,
      categoryKeys: JSON.parse(row.categoryKeys) as string[],
      spots: JSON.parse(row.spots) as Spot[],
      answers: JSON.parse(row.answers) as Answer[],
    });
  }
  const leftOut = audits
    .slice(0, 1)
    .flatMap(latest => leftOutOf(latest.set.categories, type, sectionsOf(latest.set, latest)));
  return {
    verdict: JSON.stringify(verdictOf(standingOf(audits, ({set}) => set, type).judgement)),
    latestPartial: leftOut.length > 0 ? 1 : 0,
  };
}

/** `candidates` are audits that are not void, newest first, among which are all that stand. */
export async function storeStanding(
  sets: Sets,
  trx: Database,
  change: number,
  places: Place[],
  candidates: Candidate[],
): Promise<void> {
  const rows = [];
  for (const {id, type, auditCount} of places) {
    const standing = standingAudits(
      candidates
        .filter(({locationId}) => locationId === id)
        .map(audit => ({audit, categoryKeys: JSON.parse(audit.categoryKeys) as string[]})),
    ).map(({audit}) => audit);
    const ids = standing.map(audit => audit.id);
    const [latest] = standing;
    // An audit that stands alone has been judged already.
    const alone = !latest || (standing.length === 1 && latest.locationType === type);
    const judged: Judged = alone
      ? {verdict: latest?.verdict ?? null, latestPartial: latest?.partial ?? 0}
      : await judgeTogether(sets, trx, type, ids);
    const latestAuditId = latest?.id ?? null;
    rows.push({id, change, auditCount, latestAuditId, standingIds: JSON.stringify(ids), ...judged});
  }
  await updateEach(trx, 'locations', rows);
}

/** Works out afresh what follows from these locations' audits, after a void, a merge or a new type. */
export async function restateLocations(
  sets: Sets,
  trx: Database,
  change: number,
  allIds: string[],
): Promise<void> {
  for (let first = 0; first < allIds.length; first += LOCATIONS_AT_ONCE) {
    const ids = allIds.slice(first, first + LOCATIONS_AT_ONCE);
    const locations = await trx
      .selectFrom('locations')
      .select(['id', 'type'])
      .where('id', 'in', ids)
      .execute();
    const audits = await trx
      .selectFrom('audits')
      .select(CANDIDATE_COLUMNS)
      .where('locationId', 'in', ids)
      .where('status', '=', 'submitted')
      .orderBy(newestFirst())
      .execute();
    const places = locations.map(location => ({
      ...location,
      auditCount: audits.filter(({locationId}) => locationId === location.id).length,
    }));
    await storeStanding(sets, trx, change, places, audits);
  }
}

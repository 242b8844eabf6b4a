import type {AuditSummary} from '@audit/core';
import type {Context} from '../context';
import type {AllowanceRow, AuditRow, Database} from '../db/tables';
import {Refusal} from '../http/errors';
import {charge, storeAllowances} from '../limits/allowance';
import {storeStanding} from '../locations/standing';
import {listPhotos} from '../photos/listing';
import {lookUp, type Known, type Place} from './lookUp';
import {newestFirst} from './order';
import {auditRow, type Arrived} from './row';
import {selectSummaries, toSummary, type SummaryRow} from './summary';

export interface Stored {
  created: boolean;
  summary: AuditSummary;
}

/** What a batch adds to the database. */
interface Additions {
  rowsByPlace: Map<Place, AuditRow[]>;
  repeatedIds: string[];
  days: Map<string, AllowanceRow>;
}

/** Null if the session has ended. */
async function admit(
  {questionSets}: Context,
  trx: Database,
  known: Known,
  added: Additions,
  arrived: Arrived,
): Promise<{id: string; created: boolean} | Refusal | null> {
  const {actor, submission, set, photoIds} = arrived;
  const {id} = submission;
  const author = known.authorsBySession.get(actor.sessionId);
  if (!author) return null;

  const earlier = known.audits.get(id);
  if (earlier) {
    const same = earlier.auditorId === actor.id && earlier.contentHash === arrived.contentHash;
    if (!same) return new Refusal('id_conflict');
    added.repeatedIds.push(id);
    return {id, created: false};
  }
  // The set came from a cache, and this write may be the first to meet a restore.
  if ((await questionSets.get(set.version, trx))?.id !== set.id)
    return new Refusal('unknown_question_set');
  const place = known.placesBySentId.get(submission.locationId);
  if (!place) return new Refusal('unknown_location');
  if (place.hidden) return new Refusal('location_deleted');
  const bytes = Buffer.byteLength(arrived.answersJson);
  const day = charge(
    {...author, ...added.days.get(author.id)},
    {audits: 1, bytes},
    arrived.receivedAt,
  );
  if (day instanceof Refusal) return day;

  const {analysed} = await listPhotos(trx, {id, auditorId: actor.id, photoIds});
  const row = auditRow(arrived, author, place, analysed);
  known.audits.set(id, row);
  place.auditCount += 1;
  added.rowsByPlace.set(place, [...(added.rowsByPlace.get(place) ?? []), row]);
  added.days.set(author.id, day);
  return {id, created: true};
}

/** The usual case needs no reading back: a plainly later audit of all that the only standing one covered. */
function replacesAll(place: Place, row: AuditRow): boolean {
  if (place.latestAt === null) return true;
  const keys = JSON.parse(row.categoryKeys) as string[];
  return (
    row.submittedAt > place.latestAt &&
    place.standingIds === JSON.stringify([place.latestAuditId]) &&
    (JSON.parse(place.latestCategoryKeys ?? '[]') as string[]).every(key => keys.includes(key))
  );
}

/** The summaries of the batch's audits and of all that may now stand, each location's newest first. */
async function summariesOf(trx: Database, added: Additions): Promise<SummaryRow[]> {
  const rows: SummaryRow[] = [];
  const unknownIds = [...added.repeatedIds];
  for (const [place, arrivals] of added.rowsByPlace) {
    const [row] = arrivals;
    if (row && arrivals.length === 1 && replacesAll(place, row))
      rows.push({
        ...row,
        locationName: place.name,
        hidden: 0,
        previousAuditId: place.latestAuditId,
      });
    else
      unknownIds.push(
        ...arrivals.map(({id}) => id),
        ...(JSON.parse(place.standingIds) as string[]),
      );
  }
  if (unknownIds.length === 0) return rows;
  const read = selectSummaries(trx).where('audits.id', 'in', unknownIds).orderBy(newestFirst());
  return [...rows, ...(await read.execute())];
}

/** Stores a batch with a fixed number of statements, plus one for each audit that has photos. */
export async function storeAudits(
  context: Context,
  trx: Database,
  change: number,
  batch: Arrived[],
): Promise<(Stored | Refusal | null)[]> {
  const known = await lookUp(trx, batch);
  const added: Additions = {rowsByPlace: new Map(), repeatedIds: [], days: new Map()};
  const outcomes = [];
  for (const arrived of batch) outcomes.push(await admit(context, trx, known, added, arrived));
  const fresh = [...added.rowsByPlace.values()].flat();
  const [, , rows] = await Promise.all([
    fresh.length > 0 && trx.insertInto('audits').values(fresh).execute(),
    fresh.length > 0 && storeAllowances(trx, [...added.days.values()]),
    summariesOf(trx, added).then(async rows => {
      const candidates = rows.filter(row => row.status === 'submitted');
      await storeStanding(context, trx, change, [...added.rowsByPlace.keys()], candidates);
      return rows;
    }),
  ]);

  const byId = new Map(rows.map(row => [row.id, row]));
  const backdated = fresh.filter(row => row.arrivedAsReaudit && !byId.get(row.id)?.previousAuditId);
  if (backdated.length > 0) {
    const ids = backdated.map(row => row.id);
    await trx.updateTable('audits').set({arrivedAsReaudit: 0}).where('id', 'in', ids).execute();
  }

  return outcomes.map(outcome => {
    if (!outcome || outcome instanceof Refusal) return outcome;
    const row = byId.get(outcome.id);
    if (!row) throw new Error('An admitted audit was not stored');
    return {created: outcome.created, summary: toSummary(row, {withPhone: true})};
  });
}

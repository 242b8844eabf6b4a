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
import {selectSummaries, toSummary} from './summary';

export interface Stored {
  created: boolean;
  summary: AuditSummary;
}

/** What a batch adds to the database. */
interface Additions {
  rows: AuditRow[];
  places: Set<Place>;
  days: Map<string, AllowanceRow>;
}

/** Null if the session has ended. */
async function admit(
  trx: Database,
  known: Known,
  added: Additions,
  arrived: Arrived,
): Promise<{id: string; created: boolean} | Refusal | null> {
  const {actor, submission, photoIds} = arrived;
  const {id} = submission;
  const author = known.authorsBySession.get(actor.sessionId);
  if (!author) return null;

  const earlier = known.audits.get(id);
  if (earlier) {
    const same = earlier.auditorId === actor.id && earlier.contentHash === arrived.contentHash;
    return same ? {id, created: false} : new Refusal('id_conflict');
  }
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
  added.rows.push(row);
  added.places.add(place);
  added.days.set(author.id, day);
  return {id, created: true};
}

/** Stores a batch with a fixed number of statements, plus one for each audit that has photos. */
export async function storeAudits(
  context: Context,
  trx: Database,
  change: number,
  batch: Arrived[],
): Promise<(Stored | Refusal | null)[]> {
  const known = await lookUp(trx, batch);
  const added: Additions = {rows: [], places: new Set(), days: new Map()};
  const outcomes = [];
  for (const arrived of batch) outcomes.push(await admit(trx, known, added, arrived));
  if (added.rows.length > 0) {
    await trx.insertInto('audits').values(added.rows).execute();
    await storeAllowances(trx, [...added.days.values()]);
  }

  // What stands after an arrival is among what stood before and what arrived.
  const places = [...added.places];
  const stoodIds = places.flatMap(({standingIds}) => JSON.parse(standingIds) as string[]);
  const rows = await selectSummaries(trx)
    .where('audits.id', 'in', [...batch.map(({submission}) => submission.id), ...stoodIds])
    .orderBy(newestFirst())
    .execute();
  await storeStanding(
    context,
    trx,
    change,
    places,
    rows.filter(row => row.status === 'submitted'),
  );

  const byId = new Map(rows.map(row => [row.id, row]));
  const backdated = added.rows.filter(
    row => row.arrivedAsReaudit && !byId.get(row.id)?.previousAuditId,
  );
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

import {
  appraise,
  pointsFor,
  type AuditReceipt,
  type AuditSubmission,
  type LocationType,
  type Section,
} from '@audit/core';
import {sql, type RawBuilder} from 'kysely';
import type {AuditRow, Database, UserRow} from '../db/tables';
import type {Actor} from '../http/access';
import {Refusal} from '../http/errors';
import {recountLocations} from '../locations/queries';
import {listPhotos, type ListedPhotos} from '../photos/listing';
import type {PublishedSet} from '../questionSets/publishedSets';
import {correctTimes} from './clock';
import {selectSummaries, toSummary} from './summary';

/** A submission that has been checked and scored. */
export interface Arrived {
  actor: Actor;
  head: Omit<AuditSubmission, 'answers'>;
  set: PublishedSet;
  sections: Section[];
  answersJson: string;
  contentHash: string;
  photoIds: string[];
  receivedAt: number;
  deviceTime: number;
}

export interface Outcome {
  created: boolean;
  receipt: AuditReceipt;
}

type Author = Pick<UserRow, 'displayName' | 'phone' | 'createdAt'>;

interface Known {
  authorsBySession: Map<string, Author>;
  audits: Map<string, Pick<AuditRow, 'auditorId' | 'contentHash'>>;
  locations: Map<string, {type: LocationType}>;
}

function byId<Row extends {id: string}>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

type Found =
  | {kind: 'author'; id: string; first: string; second: string | null; createdAt: number}
  | {kind: 'audit'; id: string; first: string | null; second: string}
  | {kind: 'location'; id: string; first: LocationType};

/** Three look-ups in one statement, since every round trip here is spent holding the write lock. */
async function lookUp(trx: Database, batch: Arrived[]): Promise<Known> {
  const each = (pick: (arrived: Arrived) => string): RawBuilder<unknown> =>
    sql.join(batch.map(pick));
  const {rows} = await sql<Found>`
    select 'author' as kind, sessions.id, "displayName" as first, phone as second, "createdAt"
      from sessions join users on users.id = sessions."userId"
      where sessions.id in (${each(({actor}) => actor.sessionId)})
    union all select 'audit', id, cast("auditorId" as text), "contentHash", null
      from audits where id in (${each(({head}) => head.id)})
    union all select 'location', id, type, null, null
      from locations where id in (${each(({head}) => head.locationId)})`.execute(trx);

  const known: Known = {authorsBySession: new Map(), audits: new Map(), locations: new Map()};
  for (const row of rows) {
    if (row.kind === 'location') known.locations.set(row.id, {type: row.first});
    else if (row.kind === 'audit')
      known.audits.set(row.id, {auditorId: row.first, contentHash: row.second});
    else
      known.authorsBySession.set(row.id, {
        displayName: row.first,
        phone: row.second,
        createdAt: row.createdAt,
      });
  }
  return known;
}

function toRow(
  arrived: Arrived,
  author: Author,
  type: LocationType,
  photos: ListedPhotos,
): AuditRow {
  const {actor, head, set, sections, receivedAt, deviceTime} = arrived;
  const {coverage, ...score} = appraise(set.categories, type, sections);
  return {
    id: head.id,
    locationId: head.locationId,
    auditorId: actor.id,
    auditorName: head.auditorName ?? author.displayName,
    auditorPhone: head.auditorPhone === undefined ? author.phone : head.auditorPhone || null,
    questionSetVersion: set.version,
    status: 'submitted',
    overallScore: score.overallScore,
    scoredCategories: coverage.scored,
    applicableCategories: coverage.applicable,
    criticalBarriers: score.criticalBarriers,
    points: pointsFor(photos.analysed),
    voidedAt: null,
    voidReason: null,
    contentHash: arrived.contentHash,
    categoryKeys: JSON.stringify(head.categoryKeys),
    categoryScores: JSON.stringify(score.categoryScores),
    photoIds: JSON.stringify(arrived.photoIds),
    answers: arrived.answersJson,
    ...correctTimes(head, {receivedAt, deviceTime, accountCreatedAt: author.createdAt}),
  };
}

async function insertAudits(trx: Database, change: number, rows: AuditRow[]): Promise<void> {
  if (rows.length === 0) return;
  await trx.insertInto('audits').values(rows).execute();
  const added = new Map<string, number>();
  for (const {locationId} of rows) added.set(locationId, (added.get(locationId) ?? 0) + 1);
  for (const count of new Set(added.values())) {
    await recountLocations(
      trx,
      change,
      [...added.keys()].filter(id => added.get(id) === count),
      count,
    );
  }
}

/** Stores a batch with a fixed number of statements, plus one for each audit that has photos. */
export async function storeAudits(
  trx: Database,
  change: number,
  batch: Arrived[],
): Promise<(Outcome | Refusal)[]> {
  const known = await lookUp(trx, batch);
  const rows: AuditRow[] = [];

  async function admit(
    arrived: Arrived,
  ): Promise<Refusal | {id: string; created: boolean; missingPhotoIds: string[]}> {
    const {actor, head, contentHash} = arrived;
    const author = known.authorsBySession.get(actor.sessionId);
    const earlier = known.audits.get(head.id);
    const location = known.locations.get(head.locationId);
    if (!author) return new Refusal('unauthenticated');
    if (earlier && (earlier.auditorId !== actor.id || earlier.contentHash !== contentHash)) {
      return new Refusal('id_conflict');
    }
    if (!location) return new Refusal('unknown_location');

    const photos = await listPhotos(trx, {
      id: head.id,
      auditorId: actor.id,
      photoIds: arrived.photoIds,
    });
    if (!earlier) {
      const row = toRow(arrived, author, location.type, photos);
      rows.push(row);
      known.audits.set(row.id, row);
    }
    return {id: head.id, created: !earlier, missingPhotoIds: photos.missingIds};
  }

  const verdicts = [];
  for (const arrived of batch) verdicts.push(await admit(arrived));
  await insertAudits(trx, change, rows);

  const stored = byId(
    await selectSummaries(trx)
      .where(
        'audits.id',
        'in',
        batch.map(({head}) => head.id),
      )
      .execute(),
  );
  return verdicts.map(verdict => {
    if (verdict instanceof Refusal) return verdict;
    const {id, created, missingPhotoIds} = verdict;
    const row = stored.get(id);
    if (!row) throw new Error('An admitted audit was not stored');
    return {created, receipt: {...toSummary(row, {withPhone: true}), missingPhotoIds}};
  });
}

import {setImmediate} from 'node:timers/promises';
import type {AuditSummary} from '@audit/core';
import type {Nullable, SelectQueryBuilder} from 'kysely';
import type {Context} from '../context';
import type {AuditRow, Database, LocationRow, Tables} from '../db/tables';
import type {Selection} from './selection';

const PAGE_ROWS = 250;

const LOCATION_COLUMNS = ['name', 'type', 'address', 'lat', 'lng', 'auditCount'] as const;

export interface ReportRow extends Pick<LocationRow, 'id' | (typeof LOCATION_COLUMNS)[number]> {
  /** Null, like the rest of the latest audit, for a location that has none. */
  auditedAt: number | null;
  questionSetVersion: number | null;
  score: number | null;
  scoredCategories: number | null;
  applicableCategories: number | null;
  criticalBarriers: number | null;
  categoryScores: AuditSummary['categoryScores'];
  /** Only a re-auditor is named. */
  reaudit: {
    name: string;
    phone: string | null;
    previousAt: number;
    previousScore: number | null;
  } | null;
}

type Selected = SelectQueryBuilder<
  Tables & {latest: Nullable<AuditRow>},
  'locations' | 'latest',
  object
>;

/** The one definition of what a report covers, for the count and both formats. */
function selected(db: Database, {type, first, last}: Selection): Selected {
  let query = db
    .selectFrom('locations')
    .leftJoin('audits as latest', 'latest.id', 'locations.latestAuditId')
    // Until it has statistics PostgreSQL takes `= 0` for rare, and sorts the whole table for each page.
    .where('hidden', '!=', 1);
  if (type) query = query.where('type', '=', type);
  if (first !== undefined) query = query.where('latest.submittedAt', '>=', first);
  if (last !== undefined) query = query.where('latest.submittedAt', '<=', last);
  return query;
}

export async function countRows(db: Database, selection: Selection): Promise<number> {
  const {count} = await selected(db, selection)
    .select(({fn}) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

async function readPage(db: Database, selection: Selection, after?: string): Promise<ReportRow[]> {
  let query = selected(db, selection)
    .leftJoin('audits as previous', join =>
      join.on('previous.id', '=', ({selectFrom}) =>
        selectFrom('audits')
          .select('audits.id')
          .whereRef('audits.locationId', '=', 'locations.id')
          .where('audits.status', '=', 'submitted')
          .orderBy('audits.submittedAt', 'desc')
          .orderBy('audits.stampedAt', 'desc')
          .orderBy('audits.id', 'desc')
          .limit(1)
          .offset(1),
      ),
    )
    .select([
      'locations.id',
      ...LOCATION_COLUMNS,
      'latest.submittedAt as auditedAt',
      'latest.questionSetVersion',
      'latest.overallScore as score',
      'latest.scoredCategories',
      'latest.applicableCategories',
      'latest.criticalBarriers',
      'latest.categoryScores',
      'latest.auditorName',
      'latest.auditorPhone',
      'previous.submittedAt as previousAt',
      'previous.overallScore as previousScore',
    ]);
  if (after) query = query.where('locations.id', '>', after);
  const rows = await query.orderBy('locations.id').limit(PAGE_ROWS).execute();
  return rows.map(({auditorName, auditorPhone: phone, previousAt, previousScore, ...row}) => ({
    ...row,
    categoryScores: JSON.parse(row.categoryScores ?? '{}') as ReportRow['categoryScores'],
    reaudit:
      previousAt === null ? null : {name: auditorName ?? '', phone, previousAt, previousScore},
  }));
}

/** Reads a page at a time, so that a slow download holds no connection and no lock. */
export async function* readRows(db: Database, selection: Selection): AsyncGenerator<ReportRow> {
  let page: ReportRow[] = [];
  do {
    // SQLite answers without leaving the event loop, where other requests are waiting.
    await setImmediate();
    page = await readPage(db, selection, page.at(-1)?.id);
    yield* page;
  } while (page.length === PAGE_ROWS);
}

/** The English title of every category ever published, by key, in the newest set's order. */
export async function categoryTitles({db, questionSets}: Context): Promise<Map<string, string>> {
  const versions = await db
    .selectFrom('questionSets')
    .select('version')
    .where('version', 'is not', null)
    .orderBy('version', 'desc')
    .$castTo<{version: number}>()
    .execute();
  const titles = new Map<string, string>();
  for (const {version} of versions) {
    for (const {key, title} of (await questionSets.get(version))?.categories ?? [])
      if (!titles.has(key)) titles.set(key, title.en);
  }
  return titles;
}

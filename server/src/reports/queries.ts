import type {AuditSummary, Category, Verdict} from '@audit/core';
import type {Nullable, SelectQueryBuilder} from 'kysely';
import {previousAuditId} from '../audits/order';
import {hasPublicPhone} from '../audits/summary';
import type {Context} from '../context';
import type {AuditRow, Database, LocationRow, Tables} from '../db/tables';
import {pagesOf} from '../db/pagesOf';
import type {Selection} from './selection';

const PAGE_ROWS = 250;

const LOCATION_COLUMNS = [
  'name',
  'type',
  'address',
  'lat',
  'lng',
  'auditCount',
  'latestPartial',
] as const;

type Scores = AuditSummary['categoryScores'];

export interface ReportRow extends Pick<LocationRow, 'id' | (typeof LOCATION_COLUMNS)[number]> {
  /** Null, like the rest of the latest audit, for a location that has none. */
  auditedAt: number | null;
  questionSetVersion: number | null;
  score: number | null;
  scoredCategories: number | null;
  applicableCategories: number | null;
  criticalBarriers: number | null;
  categoryScores: Scores;
  /** The audits that stand behind the latest one, newest first. */
  earlierIds: string[];
  verdict: Verdict | null;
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

/** The one definition of what a report covers, for the counts and every format. */
export function selected(db: Database, {type, first, last}: Selection): Selected {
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
    .leftJoin('audits as previous', join => join.on('previous.id', '=', previousAuditId('latest')))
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
      'latest.arrivedAsReaudit',
      'locations.verdict',
      'locations.standingIds',
      'previous.id as previousAuditId',
      'previous.submittedAt as previousAt',
      'previous.overallScore as previousScore',
    ]);
  if (after) query = query.where('locations.id', '>', after);
  const rows = await query.orderBy('locations.id').limit(PAGE_ROWS).execute();
  return rows.map(({auditorName, auditorPhone, previousAt, previousScore, ...row}) => {
    const isPublic = hasPublicPhone({...row, arrivedAsReaudit: row.arrivedAsReaudit ?? 0});
    const phone = isPublic ? auditorPhone : null;
    return {
      ...row,
      categoryScores: JSON.parse(row.categoryScores ?? '{}') as Scores,
      earlierIds: (JSON.parse(row.standingIds) as string[]).slice(1),
      verdict: JSON.parse(row.verdict ?? 'null') as Verdict | null,
      reaudit:
        previousAt === null ? null : {name: auditorName ?? '', phone, previousAt, previousScore},
    };
  });
}

export function readRows(db: Database, selection: Selection): AsyncGenerator<ReportRow[]> {
  return pagesOf(after => readPage(db, selection, after));
}

export interface StandingRow extends ReportRow {
  /** Of the categories that the latest audit left out. */
  earlierScores: Scores;
}

export async function withEarlierScores(db: Database, rows: ReportRow[]): Promise<StandingRow[]> {
  const ids = rows.flatMap(({earlierIds}) => earlierIds);
  const query = db.selectFrom('audits').select(['id', 'categoryScores']).where('id', 'in', ids);
  const audits = ids.length > 0 ? await query.execute() : [];
  const scoresOf = new Map(
    audits.map(audit => [audit.id, JSON.parse(audit.categoryScores) as Scores]),
  );
  return rows.map(row => ({
    ...row,
    earlierScores: Object.assign(
      {},
      ...row.earlierIds.toReversed().map(id => scoresOf.get(id)),
    ) as Scores,
  }));
}

/** The categories of every published set, the newest set's first. */
export async function publishedCategories({db, questionSets}: Context): Promise<Category[]> {
  const versions = await db
    .selectFrom('questionSets')
    .select('version')
    .where('version', 'is not', null)
    .orderBy('version', 'desc')
    .$castTo<{version: number}>()
    .execute();
  const categories: Category[] = [];
  for (const {version} of versions)
    categories.push(...((await questionSets.get(version))?.categories ?? []));
  return categories;
}

/** The English title of every category ever published, by key, in the newest set's order. */
export async function categoryTitles(context: Context): Promise<Map<string, string>> {
  const titles = new Map<string, string>();
  for (const {key, title} of await publishedCategories(context))
    if (!titles.has(key)) titles.set(key, title.en);
  return titles;
}

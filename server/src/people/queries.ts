import {searchKey, type Page, type Person} from '@audit/core';
import type {SelectQueryBuilder} from 'kysely';
import type {Database, Tables, UserRow} from '../db/tables';
import {found} from '../http/errors';
import {pageBy, positionSchema, positionText, toPage, type PageQuery} from '../http/paging';
import {iso} from '../time';

const SEARCH_BATCH = 1000;

const COLUMNS = ['id', 'displayName', 'email', 'role', 'createdAt', 'suspendedAt'] as const;
type Row = Pick<UserRow, (typeof COLUMNS)[number]>;

function selectAccounts(db: Database): SelectQueryBuilder<Tables, 'users', Row> {
  return db.selectFrom('users').select(COLUMNS);
}

async function countAudits(db: Database, rows: Row[]): Promise<Map<string | null, number>> {
  if (rows.length === 0) return new Map();
  const counts = await db
    .selectFrom('audits')
    .select(({fn}) => ['auditorId', fn.countAll<number>().as('count')])
    .where('status', '=', 'submitted')
    .where(
      'auditorId',
      'in',
      rows.map(row => row.id),
    )
    .groupBy('auditorId')
    .execute();
  return new Map(counts.map(({auditorId, count}) => [auditorId, count]));
}

function toPerson(row: Row, counts: Map<string | null, number>): Person {
  return {
    ...row,
    createdAt: iso(row.createdAt),
    suspended: row.suspendedAt !== null,
    auditCount: counts.get(row.id) ?? 0,
  };
}

export async function readPerson(db: Database, id: string): Promise<Person> {
  const row = found(await selectAccounts(db).where('id', '=', id).executeTakeFirst());
  return toPerson(row, await countAudits(db, [row]));
}

/**
 * Newest first. Every word of `search` must be in the name or the email. Rows are matched here,
 * since neither database folds case, accents and Malayalam spellings as `searchKey` does.
 */
export async function listPeople(
  db: Database,
  {cursor, limit}: PageQuery,
  search = '',
): Promise<Page<Person>> {
  const words = searchKey(search).split(' ');
  const isMatch = ({displayName, email}: Row): boolean => {
    const text = searchKey(`${displayName} ${email}`);
    return words.every(word => text.includes(word));
  };
  const rows: Row[] = [];
  do {
    const batch = {cursor, limit: search ? SEARCH_BATCH : limit + 1};
    const page = await pageBy(selectAccounts(db), ['createdAt', 'desc'], batch, row => row);
    rows.push(...page.items.filter(isMatch));
    cursor = page.nextCursor ? positionSchema.parse(page.nextCursor) : undefined;
  } while (cursor && rows.length <= limit);

  const counts = await countAudits(db, rows.slice(0, limit));
  return toPage(
    rows,
    limit,
    row => positionText(row.createdAt, row.id),
    row => toPerson(row, counts),
  );
}

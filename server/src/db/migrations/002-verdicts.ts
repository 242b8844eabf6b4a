import {appraise, sectionsOf, type Answer, type Category} from '@audit/core';
import {sql, type ColumnDefinitionBuilder as Column, type Kysely} from 'kysely';
import {creationHashOf} from '../../locations/create';
import {restateLocations} from '../../locations/standing';
import {newEpochId} from '../epochs';
import {inPages, type Progress} from '../inPages';
import type {Database} from '../tables';
import {updateEach} from '../updateEach';

const NO_ID = '00000000-0000-0000-0000-000000000000';

const required = (column: Column): Column => column.notNull();
/** SQLite can add a required column only with a default. */
const filled =
  (value: string | number) =>
  (column: Column): Column =>
    column.notNull().defaultTo(value);

async function addColumns({schema}: Database): Promise<void> {
  const [audits, locations] = [schema.alterTable('audits'), schema.alterTable('locations')];
  const steps = [
    schema.dropIndex('auditsByAuditor'),
    schema.alterTable('installation').addColumn('previousChange', 'bigint', filled(0)),
    audits.addColumn('spots', 'text', filled('[]')),
    audits.addColumn('questionSetId', 'uuid', filled(NO_ID)),
    audits.addColumn('locationType', 'text', filled('other')),
    audits.addColumn('arrivedAsReaudit', 'integer', filled(0)),
    audits.addColumn('notApplicableCount', 'integer', filled(0)),
    audits.addColumn('partial', 'integer', filled(0)),
    audits.addColumn('verdict', 'text', filled('')),
    locations.addColumn('creationHash', 'text', filled('')),
    locations.addColumn('revision', 'integer', filled(1)),
    locations.addColumn('mergedInto', 'uuid'),
    locations.addColumn('latestPartial', 'integer', filled(0)),
    locations.addColumn('standingIds', 'text', filled('[]')),
    locations.addColumn('verdict', 'text'),
    // The last three columns let points and challenge progress be read from the index alone.
    schema
      .createIndex('auditsByAuditor')
      .on('audits')
      .columns(['auditorId', 'submittedAt', 'stampedAt', 'id', 'status', 'points', 'locationType']),
    schema.createIndex('auditsByArrival').on('audits').columns(['receivedAt', 'id']),
    schema
      .createTable('epochs')
      .addColumn('after', 'bigint', column => column.primaryKey().notNull())
      .addColumn('id', 'text', required),
    schema
      .createTable('allowances')
      .addColumn('userId', 'uuid', column =>
        column.primaryKey().notNull().references('users.id').onDelete('cascade'),
      )
      .addColumn('resetsAt', 'bigint', required)
      .addColumn('audits', 'integer', required)
      .addColumn('locations', 'integer', required)
      .addColumn('bytes', 'bigint', required),
  ];
  for (const step of steps) await step.execute();
}

type Sets = Map<number | null, {id: string; categories: Category[]}>;

/** An older audit was there, and not yet void, when this one arrived. */
const arrivedAsReaudit = sql<0 | 1>`case when exists (
  select 1 from audits as earlier
  where earlier."locationId" = audits."locationId" and earlier."receivedAt" <= audits."receivedAt"
    and (earlier."voidedAt" is null or earlier."voidedAt" >= audits."receivedAt")
    and (earlier."submittedAt", earlier."stampedAt", earlier.id)
      < (audits."submittedAt", audits."stampedAt", audits.id)) then 1 else 0 end`;

/** Scores, coverage and counts stay as they were stored. */
async function judgeAudits(db: Database, sets: Sets, ids: string[]): Promise<void> {
  const stored = await db
    .selectFrom('audits')
    .innerJoin('locations', 'locations.id', 'audits.locationId')
    .select(['audits.id', 'type', 'questionSetVersion', 'categoryKeys', 'answers'])
    .select(arrivedAsReaudit.as('arrivedAsReaudit'))
    .where('audits.id', 'in', ids)
    .execute();
  const rows = stored.map(row => {
    const set = sets.get(row.questionSetVersion);
    if (!set) throw new Error(`question set ${row.questionSetVersion} is missing`);
    const answers = JSON.parse(row.answers) as Answer[];
    const categoryKeys = JSON.parse(row.categoryKeys) as string[];
    const sections = sectionsOf(set, {categoryKeys, answers});
    const {verdict, partial} = appraise(set.categories, row.type, sections);
    return {
      id: row.id,
      questionSetId: set.id,
      locationType: row.type,
      arrivedAsReaudit: row.arrivedAsReaudit,
      notApplicableCount: answers.filter(({value}) => value === 'na').length,
      partial: partial ? (1 as const) : (0 as const),
      verdict: JSON.stringify(verdict),
    };
  });
  await updateEach(db, 'audits', rows);
}

/** Until now a location was never edited, so its row is what was first sent. */
async function hashLocations(db: Database, ids: string[]): Promise<void> {
  const stored = await db
    .selectFrom('locations')
    .select(['id', 'name', 'type', 'address', 'lat', 'lng'])
    .where('id', 'in', ids)
    .execute();
  const rows = stored.map(row => ({id: row.id, creationHash: creationHashOf(row)}));
  await updateEach(db, 'locations', rows);
}

export async function up(unknown: Kysely<unknown>, progress: Progress): Promise<void> {
  const db = unknown as Database;
  await addColumns(db);
  const installation = await db.selectFrom('installation').select('lastChange').executeTakeFirst();
  if (!installation) return;

  // One change for every location, so that devices fetch the verdicts.
  const change = installation.lastChange + 1;
  await db.updateTable('installation').set({lastChange: change}).execute();
  await db
    .insertInto('epochs')
    .values({after: installation.lastChange, id: newEpochId()})
    .execute();

  const published = await db
    .selectFrom('questionSets')
    .select(['id', 'version', 'categories'])
    .where('version', 'is not', null)
    .execute();
  const sets: Sets = new Map(
    published.map(({id, version, categories}) => [
      version,
      {id, categories: JSON.parse(categories) as Category[]},
    ]),
  );
  const questionSets = {get: (version: number) => Promise.resolve(sets.get(version))};

  await inPages(db, 'audits', progress, ids => judgeAudits(db, sets, ids));
  await inPages(db, 'locations', progress, async ids => {
    await hashLocations(db, ids);
    await restateLocations({questionSets}, db, change, ids);
  });
}

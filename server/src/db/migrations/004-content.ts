import type {ColumnDefinitionBuilder, Kysely} from 'kysely';

/** The date on every built-in article before this migration. An admin's edit replaced it. */
const FIRST_ARTICLES = Date.parse('2027-01-01T00:00:00Z');

const startingAt =
  (value: number) =>
  (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.notNull().defaultTo(value);

export async function up({schema}: Kysely<unknown>): Promise<void> {
  const steps = [
    ...['news', 'articles', 'challenges', 'questionSets'].map(table =>
      schema.alterTable(table).addColumn('revision', 'integer', startingAt(1)),
    ),
    schema.alterTable('questionSets').addColumn('offered', 'integer', startingAt(0)),
    schema.alterTable('questionSets').addColumn('draftId', 'uuid'),
    schema.alterTable('questionSets').addColumn('predatesDraftIds', 'integer', startingAt(1)),
    schema
      .alterTable('seededArticles')
      .addColumn('updatedAt', 'bigint', startingAt(FIRST_ARTICLES)),
  ];
  for (const step of steps) await step.execute();
}

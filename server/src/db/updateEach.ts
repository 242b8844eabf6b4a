import {sql} from 'kysely';
import type {Database, Tables} from './tables';

/** Gives each row its own values in one statement. All rows, at most 499, name the same columns. */
export async function updateEach<Table extends 'audits' | 'locations'>(
  trx: Database,
  table: Table,
  rows: (Partial<Tables[Table]> & {id: string})[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const target = sql.table(table);
  // This select gives no row. It tells PostgreSQL the types of the values.
  const types = sql`select ${sql.join(columns.map(name => sql.ref(name)))} from ${target} where false`;
  const given = rows.map(
    row => sql`select ${sql.join(columns.map(name => (row as Record<string, unknown>)[name]))}`,
  );
  const assignments = columns
    .filter(name => name !== 'id')
    .map(name => sql`${sql.ref(name)} = given.${sql.ref(name)}`);
  await sql`update ${target} set ${sql.join(assignments)}
    from (${sql.join([types, ...given], sql` union all `)}) as given
    where ${target}.id = given.id`.execute(trx);
}

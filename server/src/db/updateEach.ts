import {sql} from 'kysely';
import type {Database, Tables} from './tables';

/** Gives each row its own values in one statement. All rows name the same columns. */
export async function updateEach<Table extends 'audits' | 'locations'>(
  trx: Database,
  table: Table,
  rows: (Partial<Tables[Table]> & {id: string})[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).filter(column => column !== 'id');
  const assignments = columns.map(column => {
    const cases = rows.map(
      row => sql`when ${row.id} then ${(row as Record<string, unknown>)[column]}`,
    );
    // The `else` is never taken. It tells PostgreSQL the type of the values.
    return sql`${sql.ref(column)} = case id ${sql.join(cases, sql` `)} else ${sql.ref(column)} end`;
  });
  await sql`update ${sql.table(table)} set ${sql.join(assignments)}
    where id in (${sql.join(rows.map(({id}) => id))})`.execute(trx);
}

import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import Sqlite from 'better-sqlite3';
import {Kysely} from 'kysely';
import {migratorFor} from '../src/db/open';
import {postgresDialect} from '../src/db/postgres';
import {sqliteFile} from '../src/db/sqlite';
import type {Database} from '../src/db/tables';
import type {Environment} from './storage';

/** Puts a stored release's database in place as that release left it, row by row on PostgreSQL. */
export async function loadDatabase(gzipped: string, {DATA_DIR, DATABASE_URL}: Environment) {
  const file = DATABASE_URL ? join(DATA_DIR, 'source.sqlite') : sqliteFile(DATA_DIR);
  writeFileSync(file, gunzipSync(readFileSync(gzipped)));
  if (!DATABASE_URL) return;

  const source = new Sqlite(file);
  const db: Database = new Kysely({dialect: postgresDialect(DATABASE_URL)});
  const names = (query: string) => source.prepare<[], string>(query).pluck().all();
  const {error} = await migratorFor(db).migrateTo(
    names('select max(name) from kysely_migration')[0],
  );
  if (error) throw error;
  // In the order of creation, in which a table follows those that it refers to.
  for (const table of names(
    "select name from sqlite_master where type = 'table' and name not like 'kysely%'",
  ))
    for (const row of source.prepare<[], object>(`select * from "${table}"`).all())
      await db
        .insertInto(table as 'audits')
        .values(row as never)
        .execute();
  source.close();
  await db.destroy();
}

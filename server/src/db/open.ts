import {randomBytes} from 'node:crypto';
import {Kysely, Migrator, type Dialect, type Migration} from 'kysely';
import {OperatorError, type Settings} from '../settings';
import * as tables from './migrations/001-tables';
import type {Progress} from './inPages';
import * as verdicts from './migrations/002-verdicts';
import * as people from './migrations/003-people';
import * as content from './migrations/004-content';
import {postgresDialect} from './postgres';
import {openSqliteFile, sqliteDialect} from './sqlite';
import type {Database, Tables} from './tables';

/** A released migration is never edited; a change of schema is the next entry. */
export function migratorFor(db: Database, progress: Progress = console.error): Migrator {
  const migrations: Record<string, Migration> = {
    '001-tables': tables,
    '002-verdicts': {up: trx => verdicts.up(trx, progress)},
    '003-people': people,
    '004-content': content,
  };
  return new Migrator({db, provider: {getMigrations: () => Promise.resolve(migrations)}});
}

export function dialectFor({DATABASE_URL, DATA_DIR}: Settings): Dialect {
  return DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(openSqliteFile(DATA_DIR));
}

async function migrate(db: Database, progress?: Progress): Promise<void> {
  const {error} = await migratorFor(db, progress).migrateToLatest();
  if (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new OperatorError(
      message.startsWith('corrupted migrations')
        ? 'This database was written by a newer release. Upgrade the server.'
        : `Cannot open the database: ${message || code}.`,
    );
  }
  await db
    .insertInto('installation')
    .values({id: 1, signingSecret: randomBytes(32).toString('base64url'), lastChange: 0})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function openDatabase(dialect: Dialect, progress?: Progress): Promise<Database> {
  const db = new Kysely<Tables>({dialect});
  try {
    await migrate(db, progress);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

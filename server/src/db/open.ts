import {randomBytes} from 'node:crypto';
import {Kysely, Migrator, type Dialect} from 'kysely';
import {OperatorError, type Settings} from '../settings';
import * as tables from './migrations/001-tables';
import * as people from './migrations/003-people';
import {postgresDialect} from './postgres';
import {openSqliteFile, sqliteDialect} from './sqlite';
import type {Database, Tables} from './tables';

/** A released migration is never edited; a change of schema is the next entry. */
const MIGRATIONS = {'001-tables': tables, '003-people': people};

export function dialectFor({DATABASE_URL, DATA_DIR}: Settings): Dialect {
  return DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(openSqliteFile(DATA_DIR));
}

async function migrate(db: Database): Promise<void> {
  const provider = {getMigrations: () => Promise.resolve(MIGRATIONS)};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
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

export async function openDatabase(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Tables>({dialect});
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

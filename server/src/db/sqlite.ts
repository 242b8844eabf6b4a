import {chmodSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {SqliteAdapter, SqliteDialect, type Dialect, type SqliteStatement} from 'kysely';
import {LruMap} from 'toad-cache';

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'audit.sqlite');
}

/** SQLite can roll a schema change back, so a kill halfway through a migration leaves nothing. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicAdapter();
  }
}

export function openSqliteFile(dataDir: string): Sqlite.Database {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const database = new Sqlite(sqliteFile(dataDir));
  // It holds the signing secret, and the folder may be one that others can read.
  chmodSync(database.name, 0o600);
  return database;
}

export function sqliteDialect(database: Sqlite.Database): Dialect {
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // A deleted account's details must not linger in free pages.
  database.pragma('secure_delete = ON');
  // Fewer, larger checkpoints write each busy index page once, and undo logs stay off the disk.
  database.pragma('wal_autocheckpoint = 4000');
  database.pragma('temp_store = MEMORY');

  const statements = new LruMap<SqliteStatement>(500);
  function prepare(text: string): SqliteStatement {
    // On a full disk SQLite has rolled back by itself, and a second failure would hide the first.
    if (text === 'rollback' && !database.inTransaction) return prepare('select 1');
    const cached = statements.get(text);
    if (cached) return cached;
    // Taking the write lock at once makes a second process wait for it instead of failing.
    const statement = database.prepare(text === 'begin' ? 'begin immediate' : text);
    statements.set(text, statement);
    return statement;
  }
  return new AtomicDialect({database: {prepare, close: () => void database.close()}});
}

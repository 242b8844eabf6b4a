import {sql} from 'kysely';
import type {Context} from '../server/src/context';
import {filesOf} from '../server/src/photos/store';

type Rows = Record<string, unknown>[];

/** These hold hundreds of kilobytes, and only an admin changes them. */
const CONTENT = ['questionSets', 'articles'];

async function photoPaths({db}: Context): Promise<string[]> {
  const rows = await db.selectFrom('photos').select('storagePath').execute();
  return rows.flatMap(({storagePath}) => filesOf(storagePath));
}

/** The in-memory server as it was at one moment. */
export class Backup {
  private constructor(
    private readonly context: Context,
    private readonly tables: Map<string, Rows>,
    private readonly files: Map<string, Buffer>,
  ) {}

  static async take(context: Context, {withContent = false} = {}): Promise<Backup> {
    const {db, photoStore} = context;
    const {rows} = await sql<{name: string}>`
      select name from sqlite_master where type = 'table' and name not like 'kysely%'`.execute(db);
    const tables = new Map<string, Rows>();
    for (const {name} of rows)
      if (withContent || !CONTENT.includes(name))
        tables.set(name, (await sql<Rows[0]>`select * from ${sql.table(name)}`.execute(db)).rows);
    const files = new Map<string, Buffer>();
    for (const path of await photoPaths(context))
      if (await photoStore.has(path)) files.set(path, await photoStore.get(path));
    return new Backup(context, tables, files);
  }

  /** `folder`, as the backup command writes it, has the photos and no sessions. A `dump` is the reverse. */
  async restore(kind: 'folder' | 'dump'): Promise<void> {
    const {db, photoStore} = this.context;
    if (kind === 'folder') {
      for (const path of await photoPaths(this.context)) await photoStore.remove(path);
      for (const [path, bytes] of this.files) await photoStore.put(path, bytes);
    }
    await sql`pragma foreign_keys = off`.execute(db);
    for (const [name, rows] of this.tables) {
      await sql`delete from ${sql.table(name)}`.execute(db);
      if (rows.length > 0 && (kind === 'dump' || name !== 'sessions'))
        await db
          .insertInto(name as never)
          .values(rows as never)
          .execute();
    }
    await sql`pragma foreign_keys = on`.execute(db);
  }
}

import {chmod, mkdir, readdir, rename} from 'node:fs/promises';
import {resolve} from 'node:path';
import Sqlite from 'better-sqlite3';
import {Kysely, SqliteDialect} from 'kysely';
import {endAllSessions} from '../accounts/sessions';
import {sqliteFile} from '../db/sqlite';
import type {PhotoRow, Tables} from '../db/tables';
import {filesOf, folderStore} from '../photos/store';
import {OperatorError, type Settings} from '../settings';
import {requireData} from './accounts';

type StoredPhoto = Pick<PhotoRow, 'id' | 'storagePath' | 'listed'>;

/** Copies the photos that the snapshot names, and gives the ids of listed ones whose files are gone. */
async function copyPhotos(snapshot: Sqlite.Database, from: string, to: string): Promise<string[]> {
  const [source, target] = [folderStore(from), folderStore(to)];
  const lost: string[] = [];
  for (const photo of snapshot
    .prepare<[], StoredPhoto>('select id, storagePath, listed from photos')
    .all()) {
    let whole = true;
    for (const path of filesOf(photo.storagePath)) {
      const jpeg = await source.get(path);
      if (jpeg) await target.put(path, jpeg);
      else whole = false;
    }
    // An unlisted upload may have expired since the snapshot; its device will send it again.
    if (!whole && photo.listed) lost.push(photo.id);
  }
  return lost;
}

/** Writes a folder that can serve as DATA_DIR. The database gets its name last, when the copy is whole. */
export async function backup(settings: Settings, folder: string): Promise<void> {
  if (settings.DATABASE_URL) {
    throw new OperatorError('backup copies the built-in database. With DATABASE_URL, use pg_dump.');
  }
  requireData(settings);
  const target = resolve(folder);
  await mkdir(target, {recursive: true, mode: 0o700});
  if ((await readdir(target)).length > 0)
    throw new OperatorError(`${target} is not empty. Name a new folder.`);

  const partial = `${sqliteFile(target)}.partial`;
  const live = new Sqlite(sqliteFile(settings.DATA_DIR), {fileMustExist: true});
  live.prepare('vacuum into ?').run(partial);
  live.close();
  await chmod(partial, 0o600);

  const snapshot = new Sqlite(partial);
  // A copy must sign nobody in, and a restore must not revive a session that was ended since.
  snapshot.pragma('secure_delete = ON');
  await endAllSessions(new Kysely<Tables>({dialect: new SqliteDialect({database: snapshot})}));
  const lost = settings.S3_BUCKET_URL ? [] : await copyPhotos(snapshot, settings.DATA_DIR, target);
  snapshot.close();
  await rename(partial, sqliteFile(target));

  if (lost.length > 0) {
    throw new OperatorError(
      `Backed up to ${target}, but ${lost.length} photos have no file in DATA_DIR, such as ${lost[0]}.`,
    );
  }
  console.log(
    `Backed up to ${target}${settings.S3_BUCKET_URL ? ', without the photos in the bucket' : ''}.`,
  );
}

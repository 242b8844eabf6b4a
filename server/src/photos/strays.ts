import {mkdir, readdir, rm, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {readServerId} from '../accounts/serverId';
import type {Context} from '../context';
import type {Database} from '../db/tables';
import {HOUR} from '../time';
import {filesOf, ifAbsent} from './store';

const SHELF = /^[0-9a-f]{2}$/;
const MARK = 'used-by-';

interface Shelf {
  named: number;
  unnamed: string[];
}

/** Sorts the files of the photos whose ids start with `prefix` by whether a row names them. */
async function readShelf(db: Database, dataDir: string, prefix: string): Promise<Shelf> {
  const names = await readdir(join(dataDir, 'photos', prefix));
  const rows = await db
    .selectFrom('photos')
    .select('storagePath')
    .where('id', '>=', `${prefix}000000-0000-0000-0000-000000000000`)
    .where('id', '<=', `${prefix}ffffff-ffff-ffff-ffff-ffffffffffff`)
    .execute();
  const known = new Set(rows.flatMap(row => filesOf(row.storagePath)));
  const paths = names.filter(name => name.endsWith('.jpg')).map(name => `photos/${prefix}/${name}`);
  const unnamed = paths.filter(path => !known.has(path));
  return {named: paths.length - unnamed.length, unnamed};
}

/**
 * Removes photo files that no row names, which a crash between the two leaves. To a server started
 * on the wrong database every photo looks like that, so each database marks the folder, and
 * nothing is removed from a folder that another has used.
 */
export async function sweepStrays({db, settings}: Context): Promise<void> {
  if (settings.S3_BUCKET_URL) return;
  const folder = join(settings.DATA_DIR, 'photos');
  await mkdir(folder, {recursive: true, mode: 0o700});
  const entries = await readdir(folder);
  const shelves: Shelf[] = [];
  for (const prefix of entries.filter(name => SHELF.test(name)))
    shelves.push(await readShelf(db, settings.DATA_DIR, prefix));
  const strays = shelves.flatMap(shelf => shelf.unnamed);

  const marks = new Set(entries.filter(name => name.startsWith(MARK)));
  if (marks.size === 0 && strays.length > 0 && shelves.every(shelf => shelf.named === 0))
    marks.add(`${MARK}another`);
  marks.add(MARK + (await readServerId(db)));
  for (const mark of marks) if (!entries.includes(mark)) await writeFile(join(folder, mark), '');
  if (marks.size > 1) return;

  for (const path of strays) {
    const file = join(settings.DATA_DIR, path);
    // A newer file may belong to an upload that is about to commit. File times follow the real clock.
    const written = (await stat(file).catch(ifAbsent))?.mtimeMs ?? Infinity;
    if (written < Date.now() - HOUR) await rm(file, {force: true});
  }
}

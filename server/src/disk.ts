import {statfs} from 'node:fs/promises';
import type {Settings} from './settings';

const MEGABYTE = 2 ** 20;
const USUAL_RESERVE = 500 * MEGABYTE;

/**
 * The room under DATA_DIR. While it is `low`, photos wait, which leaves the reserve to the
 * database. It is `full` when the database too has none.
 */
export async function diskState(settings: Settings): Promise<'ok' | 'low' | 'full'> {
  const {DATA_DIR, DATABASE_URL, S3_BUCKET_URL, DISK_RESERVE_MB} = settings;
  if (DATABASE_URL && S3_BUCKET_URL) return 'ok';
  // With PostgreSQL, the folder is not made until the first photo.
  const disk = await statfs(DATA_DIR).catch(() => undefined);
  if (!disk) return 'ok';
  const free = disk.bavail * disk.bsize;
  if (!DATABASE_URL && free < MEGABYTE) return 'full';
  const reserve =
    DISK_RESERVE_MB === undefined
      ? Math.min(USUAL_RESERVE, (disk.blocks * disk.bsize) / 2)
      : DISK_RESERVE_MB * MEGABYTE;
  return free < reserve ? 'low' : 'ok';
}

/** A bucket takes photos however little room the folder has. */
export async function roomForPhotos(settings: Settings): Promise<boolean> {
  return Boolean(settings.S3_BUCKET_URL) || (await diskState(settings)) === 'ok';
}

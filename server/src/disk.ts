import {statfs} from 'node:fs/promises';
import type {Settings} from './settings';

/**
 * True when less than the reserve is free under DATA_DIR. Photos then wait, which leaves the rest
 * to the database. A server that keeps nothing in that folder is never short of it.
 */
export async function diskIsLow(settings: Settings): Promise<boolean> {
  if (settings.DATABASE_URL && settings.S3_BUCKET_URL) return false;
  const disk = await statfs(settings.DATA_DIR).catch(() => undefined);
  return disk !== undefined && disk.bavail * disk.bsize < settings.DISK_RESERVE_MB * 2 ** 20;
}

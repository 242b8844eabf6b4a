import type {Context} from './context';
import {expirePhotos} from './photos/removal';

/** Removes what has expired. Any number of processes may run it at once. */
export async function sweep(context: Context): Promise<void> {
  const {db, now} = context;
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('attempts').where('resetsAt', '<=', now()).execute();
  await expirePhotos(context);
}

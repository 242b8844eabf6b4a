import type {Database} from '../db/tables';
import {digest} from '../digest';

/** It follows from the signing secret, so every backup restores to the same id, however old. */
export async function readServerId(db: Database): Promise<string> {
  const {signingSecret} = await db
    .selectFrom('installation')
    .select('signingSecret')
    .executeTakeFirstOrThrow();
  return digest('server id', signingSecret).slice(0, 22);
}

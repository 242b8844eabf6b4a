import {voidRefusal, type Answer, type Audit} from '@audit/core';
import type {Context} from '../context';
import type {Database} from '../db/tables';
import {write} from '../db/write';
import type {Actor} from '../http/access';
import {found, Refusal} from '../http/errors';
import {recountLocations} from '../locations/queries';
import {selectSummaries, toSummary} from './summary';

async function loadAudit(db: Database, id: string): Promise<Audit & {hidden: boolean}> {
  const row = found(
    await selectSummaries(db)
      .select(['answers', 'hidden'])
      .where('audits.id', '=', id)
      .executeTakeFirst(),
  );
  return {
    ...toSummary(row, {withPhone: true}),
    answers: JSON.parse(row.answers) as Answer[],
    hidden: row.hidden === 1,
  };
}

/** Others are not told the ids of photos still on their way, so they cannot take those ids first. */
async function withArrivedPhotos(db: Database, {id, answers}: Audit): Promise<Answer[]> {
  if (!answers.some(answer => answer.photoIds)) return answers;
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('auditId', '=', id)
    .where('listed', '=', 1)
    .execute();
  const arrived = new Set(photos.map(photo => photo.id));
  return answers.map(answer => ({
    ...answer,
    photoIds: answer.photoIds?.filter(photoId => arrived.has(photoId)),
  }));
}

export async function readAudit(db: Database, actor: Actor, id: string): Promise<Audit> {
  const {hidden, ...audit} = await loadAudit(db, id);
  if (hidden) throw new Refusal('not_found');
  if (actor.role === 'admin' || audit.auditorId === actor.id) return audit;
  if (audit.status === 'void') throw new Refusal('not_found');
  return {...audit, auditorPhone: undefined, answers: await withArrivedPhotos(db, audit)};
}

export function voidAudit(
  context: Context,
  actor: Actor,
  id: string,
  reason?: string,
): Promise<Audit> {
  return write(context, async (trx, change) => {
    const audit = await loadAudit(trx, id);
    const refusal = voidRefusal(audit, actor, context.now());
    // A repeat by the author succeeds even if the window closed while the first reply was lost.
    if (audit.status === 'void' && refusal !== 'forbidden') return audit;
    if (refusal) throw new Refusal(refusal);
    await trx
      .updateTable('audits')
      .set({status: 'void', points: 0, voidedAt: context.now(), voidReason: reason})
      .where('id', '=', id)
      .execute();
    await recountLocations(trx, change, [audit.locationId], -1);
    return loadAudit(trx, id);
  });
}

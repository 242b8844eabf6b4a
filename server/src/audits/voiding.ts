import {voidRefusal, type Audit} from '@audit/core';
import type {Context} from '../context';
import type {AuditRow, Database} from '../db/tables';
import {write} from '../db/write';
import type {Actor} from '../http/access';
import {found, Refusal} from '../http/errors';
import {restateLocations} from '../locations/standing';
import {recordAction} from '../people/actions';
import {readAudit} from './read';
import {selectSummaries, toSummary} from './summary';

async function voidWhere(
  context: Context,
  trx: Database,
  change: number,
  which: Partial<Pick<AuditRow, 'id' | 'auditorId'>>,
  reason?: string,
): Promise<number> {
  const voided = await trx
    .updateTable('audits')
    .set({status: 'void', points: 0, voidedAt: context.now(), voidReason: reason})
    .where(where => where.and({...which, status: 'submitted'}))
    .returning('locationId')
    .execute();
  const locationIds = voided.map(({locationId}) => locationId);
  await restateLocations(context, trx, change, [...new Set(locationIds)]);
  return voided.length;
}

/** Voids every audit of an account, under the write lock, and says how many there were. */
export function voidAuditsOf(
  context: Context,
  trx: Database,
  change: number,
  auditorId: string,
  reason?: string,
): Promise<number> {
  return voidWhere(context, trx, change, {auditorId}, reason);
}

export function voidAudit(
  context: Context,
  actor: Actor,
  id: string,
  reason?: string,
): Promise<Audit> {
  return write(context, async (trx, change) => {
    const row = found(await selectSummaries(trx).where('audits.id', '=', id).executeTakeFirst());
    const refusal = voidRefusal(toSummary(row, {withPhone: false}), actor, context.now());
    if (refusal === 'forbidden') throw new Refusal(row.hidden ? 'not_found' : refusal);
    // A repeat by the author succeeds even if the window closed while the first reply was lost.
    if (row.status === 'submitted') {
      if (refusal) throw new Refusal(refusal);
      await voidWhere(context, trx, change, {id}, reason);
      if (actor.role === 'admin') {
        const subject = {subjectId: id, subject: row.locationName};
        await recordAction(trx, {actor, at: context.now(), action: 'void_audit', ...subject});
      }
    }
    return readAudit(trx, actor, id);
  });
}

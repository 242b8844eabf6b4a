import type {Answer, Audit, AuditSummary, Spot} from '@audit/core';
import type {Database} from '../db/tables';
import type {Actor} from '../http/access';
import {found, Refusal} from '../http/errors';
import {selectSummaries, toSummary} from './summary';

function isInsider(actor: Actor, {auditorId}: Pick<AuditSummary, 'auditorId'>): boolean {
  return actor.role === 'admin' || auditorId === actor.id;
}

/**
 * Nobody is told of a photo that was taken down. Others are not told the ids of photos still on
 * their way either, so they cannot take those ids first.
 */
async function withPhotos(
  db: Database,
  actor: Actor,
  audit: AuditSummary,
  answers: Answer[],
): Promise<Pick<Audit, 'answers' | 'missingPhotoIds'>> {
  const listed = answers.flatMap(answer => answer.photoIds ?? []);
  if (listed.length === 0) return {answers};
  const idsOf = (rows: {id: string}[]): Set<string> => new Set(rows.map(row => row.id));
  const keeping = (keeps: (id: string) => boolean): Answer[] =>
    answers.map(answer => ({...answer, photoIds: answer.photoIds?.filter(keeps)}));

  const photos = db.selectFrom('photos').select('id').where('auditId', '=', audit.id);
  const arrived = idsOf(await photos.where('listed', '=', 1).execute());
  if (!isInsider(actor, audit)) return {answers: keeping(id => arrived.has(id))};
  const removed = idsOf(
    await db.selectFrom('removedPhotos').select('id').where('auditId', '=', audit.id).execute(),
  );
  return {
    answers: keeping(id => !removed.has(id)),
    missingPhotoIds: listed.filter(id => !arrived.has(id) && !removed.has(id)),
  };
}

/** Adds its contents to the summary of an audit that the actor may read. */
export async function withContents(
  db: Database,
  actor: Actor,
  summary: AuditSummary,
): Promise<Audit> {
  const row = await db
    .selectFrom('audits')
    .select(['answers', 'spots', 'voidReason'])
    .where('id', '=', summary.id)
    .executeTakeFirstOrThrow();
  return {
    ...summary,
    ...(await withPhotos(db, actor, summary, JSON.parse(row.answers) as Answer[])),
    spots: JSON.parse(row.spots) as Spot[],
    voidReason: row.voidReason ?? undefined,
  };
}

/** A void audit, and one at a deleted location, is for its author and admins only. */
export async function readAudit(db: Database, actor: Actor, id: string): Promise<Audit> {
  const row = found(await selectSummaries(db).where('audits.id', '=', id).executeTakeFirst());
  const insider = isInsider(actor, row);
  if (!insider && (row.hidden || row.status === 'void')) throw new Refusal('not_found');
  return withContents(db, actor, toSummary(row, {withPhone: insider}));
}

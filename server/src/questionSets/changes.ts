import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {
  publishableSetSchema,
  type AdminActionKind,
  type ManagedQuestionSet,
  type QuestionSetCopy,
  type QuestionSetInput,
  type QuestionSetPublishing,
} from '@audit/core';
import {requireRevision} from '../content/revision';
import type {Context} from '../context';
import type {Database} from '../db/tables';
import {write} from '../db/write';
import {found, Refusal} from '../http/errors';
import {recordAction} from '../people/actions';
import {activeVersion} from './publishedSets';
import {findSet, readSet} from './queries';
import {categoryColumns, NEW_ROW, nextVersion} from './rows';

// Each of these can be repeated, as after a lost reply, and then changes nothing.

type Actor = {id: string};

async function recorded(
  trx: Database,
  {now}: Context,
  actor: Actor,
  action: AdminActionKind,
  id: string,
): Promise<ManagedQuestionSet> {
  const set = await readSet(trx, id);
  const subject = set.version ? `Version ${set.version}` : `Copy of version ${set.basedOn}`;
  await recordAction(trx, {actor, at: now(), action, subjectId: set.id, subject});
  return set;
}

export function copySet(
  context: Context,
  actor: Actor,
  {id = randomUUID(), version}: QuestionSetCopy,
): Promise<ManagedQuestionSet> {
  return write(context, async trx => {
    const existing = await findSet(trx, id);
    if (existing) {
      if (existing.version !== null || existing.basedOn !== (version ?? existing.basedOn))
        throw new Refusal('id_conflict');
      return readSet(trx, id);
    }
    const basedOn = version ?? (await activeVersion(trx));
    const {categories} = found(await context.questionSets.get(basedOn, trx));
    await trx
      .insertInto('questionSets')
      .values({...NEW_ROW, id, basedOn, updatedAt: context.now(), ...categoryColumns(categories)})
      .execute();
    return recorded(trx, context, actor, 'save_content', id);
  });
}

export function editSet(
  context: Context,
  actor: Actor,
  id: string,
  {categories, revision}: QuestionSetInput,
): Promise<ManagedQuestionSet> {
  return write(context, async trx => {
    const set = await readSet(trx, id);
    if (isDeepStrictEqual(set.categories, categories)) return set;
    if (set.version !== null) throw new Refusal('question_set_published');
    requireRevision(set, revision);
    await trx
      .updateTable('questionSets')
      .set({...categoryColumns(categories), revision: set.revision + 1, updatedAt: context.now()})
      .where('id', '=', id)
      .execute();
    return recorded(trx, context, actor, 'save_content', id);
  });
}

function requirePublishable(set: ManagedQuestionSet): void {
  const problems = publishableSetSchema
    .safeParse(set)
    .error?.issues.map(({path, message}) => ({path: path.join('.'), message}));
  if (!problems?.[0]) return;
  const message = `The question set cannot be published. ${problems[0].path}: ${problems[0].message}`;
  throw new Refusal('invalid_question_set', {message, problems});
}

export function publishSet(
  context: Context,
  actor: Actor,
  id: string,
  {revision, replaces}: QuestionSetPublishing,
): Promise<ManagedQuestionSet> {
  return write(context, async trx => {
    const set = await readSet(trx, id);
    requireRevision(set, revision);
    if (set.version !== null) return set;
    requirePublishable(set);
    const active = await activeVersion(trx);
    if (active !== (replaces ?? set.basedOn))
      throw new Refusal('stale_revision', {
        message: `This is a copy of version ${set.basedOn}, but version ${active} is active. To publish it anyway, send "replaces": ${active}.`,
      });
    // A backup may hold this copy unpublished. Restored, it must not go out again under the same id.
    await trx
      .updateTable('questionSets')
      .set({
        id: randomUUID(),
        draftId: id,
        version: await nextVersion(trx),
        updatedAt: context.now(),
      })
      .where('id', '=', id)
      .execute();
    return recorded(trx, context, actor, 'publish_question_set', id);
  });
}

/** An unpublished set is deleted. A published one is retired, since audits are scored against it. */
export function removeSet(context: Context, actor: Actor, id: string): Promise<void> {
  return write(context, async trx => {
    const set = await readSet(trx, id);
    if (set.status === 'active') throw new Refusal('question_set_active');
    if (set.status === 'retired') return;
    await recorded(trx, context, actor, 'delete_content', id);
    if (set.version === null)
      await trx.deleteFrom('questionSets').where('id', '=', set.id).execute();
    else await trx.updateTable('questionSets').set({retired: 1}).where('id', '=', set.id).execute();
  });
}

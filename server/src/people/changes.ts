import type {AdminActionKind, Person} from '@audit/core';
import {voidAuditsOf} from '../audits/voiding';
import type {Context} from '../context';
import type {Database} from '../db/tables';
import {write} from '../db/write';
import type {Actor} from '../http/access';
import {Refusal} from '../http/errors';
import {recordAction} from './actions';
import {readPerson} from './queries';

/** Makes a change, and says what it did. A repeat does nothing, and so is not recorded twice. */
type Change = (trx: Database, person: Person, change: number) => Promise<AdminActionKind[]>;

/**
 * An admin can change every account but their own, and is checked again under the write lock. So
 * one admin always remains, even if two remove each other at the same moment.
 */
function changePerson(context: Context, actor: Actor, id: string, make: Change): Promise<Person> {
  return write(context, async (trx, change) => {
    await trx
      .selectFrom('users')
      .select('id')
      .where(where => where.and({id: actor.id, role: 'admin'}))
      .where('suspendedAt', 'is', null)
      .executeTakeFirstOrThrow(() => new Refusal('forbidden'));
    if (id === actor.id) throw new Refusal('own_account');
    for (const action of await make(trx, await readPerson(trx, id), change))
      await recordAction(trx, {actor, at: context.now(), action, subjectId: id});
    return readPerson(trx, id);
  });
}

export function changeRole(
  context: Context,
  actor: Actor,
  id: string,
  role: Person['role'],
): Promise<Person> {
  return changePerson(context, actor, id, async (trx, person) => {
    if (person.role === role) return [];
    await trx.updateTable('users').set({role}).where('id', '=', id).execute();
    return [`make_${role}`];
  });
}

/** Ends the account's sessions, and it can start no other. Its audits can be voided then or later. */
export function suspend(
  context: Context,
  actor: Actor,
  id: string,
  {voidAudits}: {voidAudits: boolean},
): Promise<Person> {
  return changePerson(context, actor, id, async (trx, person, change) => {
    const done: AdminActionKind[] = [];
    if (!person.suspended) {
      await trx
        .updateTable('users')
        .set({suspendedAt: context.now()})
        .where('id', '=', id)
        .execute();
      await trx.deleteFrom('sessions').where('userId', '=', id).execute();
      done.push('suspend');
    }
    if (voidAudits && (await voidAuditsOf(context, trx, change, id)) > 0) done.push('void_audits');
    return done;
  });
}

/** Voided audits stay void. */
export function restore(context: Context, actor: Actor, id: string): Promise<Person> {
  return changePerson(context, actor, id, async (trx, person) => {
    if (!person.suspended) return [];
    await trx.updateTable('users').set({suspendedAt: null}).where('id', '=', id).execute();
    return ['restore'];
  });
}

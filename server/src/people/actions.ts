import {randomUUID} from 'node:crypto';
import type {AdminAction, AdminActionKind, Page} from '@audit/core';
import {sql} from 'kysely';
import type {Database} from '../db/tables';
import {pageBy, type PageQuery} from '../http/paging';
import {iso} from '../time';

interface Action {
  actor: {id: string};
  at: number;
  action: AdminActionKind;
  subjectId?: string;
  /** Never a person's name: an account is named by its id alone, so that deleting it erases the name. */
  subject?: string;
}

/** Call it in the transaction that makes the change, so that there is never one without the other. */
export async function recordAction(trx: Database, {actor, ...action}: Action): Promise<void> {
  await trx
    .insertInto('adminActions')
    .values({
      ...action,
      id: randomUUID(),
      number: sql`(select coalesce(max(number), 0) + 1 from "adminActions")`,
      actorId: actor.id,
    })
    .execute();
}

export function listActions(db: Database, page: PageQuery): Promise<Page<AdminAction>> {
  const actions = db
    .selectFrom('adminActions')
    .selectAll()
    .select(({selectFrom}) => {
      const name = selectFrom('users').select('displayName');
      return [
        name.whereRef('users.id', '=', 'actorId').as('actorName'),
        name.whereRef('users.id', '=', 'subjectId').as('subjectName'),
      ];
    });
  return pageBy(actions, ['number', 'desc'], page, row => ({
    ...row,
    at: iso(row.at),
    subject: row.subject ?? row.subjectName,
  }));
}

import {randomUUID} from 'node:crypto';
import {FORMER_AUDITOR, type ProfileChange, type SignIn, type SignUp, type User} from '@audit/core';
import {hash, verify} from '@node-rs/argon2';
import {sql} from 'kysely';
import type {Context} from '../context';
import type {Database, UserRow} from '../db/tables';
import {write} from '../db/write';
import {Refusal} from '../http/errors';
import {touchLocationsOf} from '../locations/changes';
import {iso} from '../time';

export async function createUser(
  {db, now, hashOptions}: Context,
  {password, phone, email, displayName, language}: SignUp,
): Promise<UserRow> {
  const passwordHash = await hash(password, hashOptions);
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      displayName,
      language,
      phone: phone || null,
      passwordHash,
      role: 'auditor',
      createdAt: now(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('email_taken'));
}

export async function checkPassword(
  {db, hashOptions}: Context,
  {email, password}: SignIn,
): Promise<UserRow> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  // An unknown address costs the same time as a wrong password.
  if (!user) await hash(password, hashOptions);
  if (!user || !(await verify(user.passwordHash, password))) throw new Refusal('wrong_credentials');
  return user;
}

/** Points and the count are summed from the audits, so they cannot drift from them. */
export async function readUser(db: Database, id: string): Promise<User> {
  const totals = db
    .selectFrom('audits')
    .select([
      sql<number>`coalesce(sum(points), 0)`.as('points'),
      sql<number>`count(*)`.as('auditCount'),
    ])
    .where(where => where.and({auditorId: id, status: 'submitted'}))
    .as('totals');
  const user = await db
    .selectFrom(['users', totals])
    .select([
      'id',
      'displayName',
      'phone',
      'email',
      'role',
      'language',
      'createdAt',
      'points',
      'auditCount',
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('account_gone'));
  return {...user, createdAt: iso(user.createdAt)};
}

export async function changeProfile(
  db: Database,
  id: string,
  change: ProfileChange,
): Promise<void> {
  if (Object.keys(change).length === 0) return;
  const phone = change.phone === '' ? null : change.phone;
  await db
    .updateTable('users')
    .set({...change, phone})
    .where('id', '=', id)
    .execute();
}

/** It lifts a suspension too, so that the operator can always give someone a way in. */
export async function makeAdmin(db: Database, email: string): Promise<boolean> {
  const {numUpdatedRows} = await db
    .updateTable('users')
    .set({role: 'admin', suspendedAt: null})
    .where('email', '=', email)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** The audits stay, without anything that names their author. Foreign keys clear the rest. */
export async function deleteUser(context: Context, id: string): Promise<void> {
  await write(context, async (trx, change) => {
    const admins = await trx
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'admin')
      .where('suspendedAt', 'is', null)
      .limit(2)
      .execute();
    if (admins.length === 1 && admins[0]?.id === id) throw new Refusal('last_admin');
    await trx
      .updateTable('audits')
      .set({auditorName: FORMER_AUDITOR, auditorPhone: null, contentHash: ''})
      .where('auditorId', '=', id)
      .execute();
    await touchLocationsOf(trx, change, id);
    await trx.deleteFrom('users').where('id', '=', id).execute();
  });
  // SQLite's log still holds the pages as they were.
  if (!context.settings.DATABASE_URL)
    await sql`pragma wal_checkpoint(truncate)`.execute(context.db);
}

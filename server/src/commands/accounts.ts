import {existsSync} from 'node:fs';
import {emailSchema} from '@audit/core';
import {issueResetCode} from '../accounts/reset';
import {endAllSessions} from '../accounts/sessions';
import {makeAdmin} from '../accounts/users';
import {dialectFor, openDatabase} from '../db/open';
import {sqliteFile} from '../db/sqlite';
import type {Database} from '../db/tables';
import {OperatorError, type Settings} from '../settings';

/** An operator's command must not start an empty installation in the wrong folder. */
export function requireData({DATABASE_URL, DATA_DIR}: Settings): void {
  if (DATABASE_URL || existsSync(sqliteFile(DATA_DIR))) return;
  throw new OperatorError(
    `There is no database in ${DATA_DIR}. Set DATA_DIR as the server has it.`,
  );
}

async function withDatabase<Result>(
  settings: Settings,
  use: (db: Database) => Promise<Result>,
): Promise<Result> {
  requireData(settings);
  const db = await openDatabase(dialectFor(settings));
  return use(db).finally(() => db.destroy());
}

/** `change` gives the line to print, or nothing if there is no such account. */
async function changeAccount(
  settings: Settings,
  typed: string,
  change: (db: Database, email: string) => Promise<string | false | undefined>,
): Promise<void> {
  const {data: email} = emailSchema.safeParse(typed);
  if (!email) throw new OperatorError(`"${typed}" is not an email address.`);
  const line = await withDatabase(settings, db => change(db, email));
  if (!line)
    throw new OperatorError(`No account has the email ${email}. Sign up in the app first.`);
  console.log(line);
}

export function admin(settings: Settings, typed: string): Promise<void> {
  return changeAccount(
    settings,
    typed,
    async (db, email) => (await makeAdmin(db, email)) && `${email} is now an admin.`,
  );
}

/** For a database restored from a dump, whose sessions include those that were ended since. */
export async function signOutAll(settings: Settings): Promise<void> {
  const ended = await withDatabase(settings, endAllSessions);
  console.log(
    `Ended ${ended} ${ended === 1 ? 'session' : 'sessions'}. Everyone has to sign in again.`,
  );
}

export function resetCode(settings: Settings, typed: string): Promise<void> {
  return changeAccount(settings, typed, async (db, email) => {
    const issued = await issueResetCode({db, now: Date.now}, email);
    return issued && `Reset code for ${email}, good for one use within an hour: ${issued.code}`;
  });
}

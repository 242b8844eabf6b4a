import {randomInt} from 'node:crypto';
import type {ResetConfirm} from '@audit/core';
import {hash, verify} from '@node-rs/argon2';
import type {Context} from '../context';
import {write} from '../db/write';
import {digest} from '../digest';
import {Refusal} from '../http/errors';
import {HOUR} from '../time';

/** No letter or digit that is easily taken for another when read aloud or from paper. */
const ALPHABET = 'ACDEFGHJKLMNPQRTUVWXY34679';
const CODE_LENGTH = 8;

export interface ResetCode {
  code: string;
  language: string;
}

/** Replaces any earlier code. Undefined if no account has this address. */
export async function issueResetCode(
  {db, now}: Pick<Context, 'db' | 'now'>,
  email: string,
): Promise<ResetCode | undefined> {
  const code = Array.from({length: CODE_LENGTH}, () => ALPHABET[randomInt(ALPHABET.length)]).join(
    '',
  );
  const user = await db
    .updateTable('users')
    .set({resetCodeHash: digest(email, code), resetExpiresAt: now() + HOUR})
    .where('email', '=', email)
    .returning('language')
    .executeTakeFirst();
  return user && {code: `${code.slice(0, 4)}-${code.slice(4)}`, language: user.language};
}

/** What takes a code's place once it is used, until its hour is over. */
function usedCodeHash(email: string, code: string): string {
  return digest('used', email, code);
}

/** A used code sets no other password, but sending the same one again succeeds, for a lost reply. */
export async function resetPassword(
  context: Context,
  {email, code, password}: ResetConfirm,
): Promise<void> {
  const passwordHash = await hash(password, context.hashOptions);
  const earlierHash = await write(context, async trx => {
    const user = await trx
      .selectFrom('users')
      .select(['id', 'passwordHash', 'resetCodeHash'])
      .where('email', '=', email)
      .where('resetExpiresAt', '>', context.now())
      .executeTakeFirst();
    if (user?.resetCodeHash === usedCodeHash(email, code)) return user.passwordHash;
    if (user?.resetCodeHash !== digest(email, code)) throw new Refusal('invalid_reset_code');
    await trx
      .updateTable('users')
      .set({passwordHash, resetCodeHash: usedCodeHash(email, code)})
      .where('id', '=', user.id)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
    return undefined;
  });
  if (earlierHash && !(await verify(earlierHash, password)))
    throw new Refusal('invalid_reset_code');
}

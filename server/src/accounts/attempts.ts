import {sql} from 'kysely';
import type {Context} from '../context';
import {digest} from '../digest';
import {Refusal} from '../http/errors';
import {HOUR, MINUTE} from '../time';

/** Limits by address are wide, because a hall of volunteers shares one. */
const RULES = {
  signUpByAddress: {most: 1000, per: HOUR},
  signUpCodeByAddress: {most: 500, per: 15 * MINUTE},
  guessByAddress: {most: 500, per: 15 * MINUTE},
  passwordByEmailAndAddress: {most: 10, per: 15 * MINUTE},
  passwordByEmail: {most: 50, per: 15 * MINUTE},
  resetByAddress: {most: 300, per: HOUR},
  resetByEmail: {most: 5, per: HOUR},
  codeByEmail: {most: 10, per: 15 * MINUTE},
} as const;

export type Attempt = [rule: keyof typeof RULES, ...subject: string[]];

/**
 * Counts an attempt against each rule, in the database, where every process sees it. Past any limit
 * it counts against none, so hammering one email uses up nothing that others share, and the wait
 * that it states is the longest.
 */
export function countAttempts({db, now}: Context, attempts: Attempt[]): Promise<void> {
  return db.transaction().execute(async trx => {
    const time = now();
    const lapsed = sql`attempts."resetsAt" <= ${time}`;
    let wait = 0;
    for (const attempt of attempts) {
      const {most, per} = RULES[attempt[0]];
      const {count, resetsAt} = await trx
        .insertInto('attempts')
        .values({key: digest(...attempt), count: 1, resetsAt: time + per})
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet({
            count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
            resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else attempts."resetsAt" end`,
          }),
        )
        .returning(['count', 'resetsAt'])
        .executeTakeFirstOrThrow();
      if (count > most) wait = Math.max(wait, resetsAt - time);
    }
    if (wait > 0) throw new Refusal('rate_limited', {retryAfterSeconds: Math.ceil(wait / 1000)});
  });
}

/** Counts before the guess runs, so parallel guesses cannot slip past; a right one is given back. */
export async function limitGuess<Result>(
  context: Context,
  attempts: Attempt[],
  guess: () => Promise<Result>,
): Promise<Result> {
  await countAttempts(context, attempts);
  const result = await guess();
  await giveBack(context, attempts);
  return result;
}

export async function giveBack({db}: Context, attempts: Attempt[]): Promise<void> {
  for (const attempt of attempts) {
    await db
      .updateTable('attempts')
      .set({count: sql`count - 1`})
      .where('key', '=', digest(...attempt))
      .execute();
  }
}

export async function forgetAttempts({db}: Context, attempts: Attempt[]): Promise<void> {
  for (const attempt of attempts) {
    await db
      .deleteFrom('attempts')
      .where('key', '=', digest(...attempt))
      .execute();
  }
}

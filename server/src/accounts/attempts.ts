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

/** Counts each attempt in the database, where every process sees it, and refuses past the limit. */
export async function countAttempts({db, now}: Context, attempts: Attempt[]): Promise<void> {
  for (const attempt of attempts) {
    const {most, per} = RULES[attempt[0]];
    const time = now();
    const lapsed = sql`attempts."resetsAt" <= ${time}`;
    const {count, resetsAt} = await db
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
    if (count > most) {
      throw new Refusal('rate_limited', {retryAfterSeconds: Math.ceil((resetsAt - time) / 1000)});
    }
  }
}

/** Counts before the guess runs, so parallel guesses cannot slip past; a right one is given back. */
export async function limitGuess<Result>(
  context: Context,
  attempts: Attempt[],
  guess: () => Promise<Result>,
): Promise<Result> {
  await countAttempts(context, attempts);
  const result = await guess();
  for (const attempt of attempts) {
    await context.db
      .updateTable('attempts')
      .set({count: sql`count - 1`})
      .where('key', '=', digest(...attempt))
      .execute();
  }
  return result;
}

export async function forgetAttempts({db}: Context, attempts: Attempt[]): Promise<void> {
  for (const attempt of attempts) {
    await db
      .deleteFrom('attempts')
      .where('key', '=', digest(...attempt))
      .execute();
  }
}

import type {User} from '@audit/core';
import type {AllowanceRow, Database} from '../db/tables';
import {Refusal} from '../http/errors';
import {DAY} from '../time';

/** What an account that is not an admin's may add in a day. Bytes are those of photos and answers. */
export const DAILY = {audits: 500, locations: 2000, bytes: 3 * 2 ** 30} as const;

export type Amounts = Partial<Record<keyof typeof DAILY, number>>;

/** An account, with null amounts if it has never added anything. */
export type Spender = Pick<User, 'id' | 'role'> & {
  [Column in Exclude<keyof AllowanceRow, 'userId'>]: number | null;
};

export const ALLOWANCE_COLUMNS = [
  'allowances.resetsAt',
  'allowances.audits',
  'allowances.locations',
  'allowances.bytes',
] as const;

const WORDS = {
  audits: `${DAILY.audits} audits`,
  locations: `${DAILY.locations} locations`,
  bytes: `${DAILY.bytes / 2 ** 30} GB`,
};

/** The account's day with these amounts added. A day starts with the first thing added in it. */
export function charge(spender: Spender, amounts: Amounts, now: number): AllowanceRow | Refusal {
  const running = spender.resetsAt !== null && spender.resetsAt > now ? spender : undefined;
  const resetsAt = running?.resetsAt ?? Math.floor(now) + DAY;
  const day = {userId: spender.id, resetsAt, audits: 0, locations: 0, bytes: 0};
  for (const kind of ['audits', 'locations', 'bytes'] as const) {
    day[kind] = (running?.[kind] ?? 0) + (amounts[kind] ?? 0);
    if (amounts[kind] && day[kind] > DAILY[kind] && spender.role !== 'admin') {
      return new Refusal('daily_limit', {
        message: `An account may add ${WORDS[kind]} a day. Send the rest later.`,
        retryAfterSeconds: Math.ceil((resetsAt - now) / 1000),
      });
    }
  }
  return day;
}

export async function storeAllowances(trx: Database, days: AllowanceRow[]): Promise<void> {
  await trx
    .insertInto('allowances')
    .values(days)
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet(({ref}) => ({
        resetsAt: ref('excluded.resetsAt'),
        audits: ref('excluded.audits'),
        locations: ref('excluded.locations'),
        bytes: ref('excluded.bytes'),
      })),
    )
    .execute();
}

/** Refuses what would pass the limit, and counts nothing. */
export async function checkAllowance(
  db: Database,
  now: number,
  userId: string,
  amounts: Amounts,
): Promise<AllowanceRow> {
  const spender = await db
    .selectFrom('users')
    .leftJoin('allowances', 'allowances.userId', 'users.id')
    .select(['id', 'role', ...ALLOWANCE_COLUMNS])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('account_gone'));
  const day = charge(spender, amounts, now);
  if (day instanceof Refusal) throw day;
  return day;
}

/** Counts the amounts, or refuses them. Call it under the write lock, and not for a repeated send. */
export async function spendAllowance(
  trx: Database,
  now: number,
  userId: string,
  amounts: Amounts,
): Promise<void> {
  await storeAllowances(trx, [await checkAllowance(trx, now, userId, amounts)]);
}

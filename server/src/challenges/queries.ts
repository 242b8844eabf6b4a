import type {Challenge, ChallengeInput, LocalizedText, Page} from '@audit/core';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {Context} from '../context';
import type {ChallengeRow, Database, Tables} from '../db/tables';
import {found, Refusal} from '../http/errors';
import {pageBy, type PageQuery} from '../http/paging';
import {iso} from '../time';

type Row = ChallengeRow & {joinedAt: number | null; participants: string | null; progress: number};

/**
 * Counted from the audits at each read, so a void, a late sync or an edited challenge needs no
 * repair. An audit counts under the type that its location had when it arrived.
 */
const progress = sql<number>`(
  select count(*) from audits
  where audits."auditorId" = participants."userId" and audits.status = 'submitted'
    and audits."submittedAt" between challenges."startsAt" and challenges."endsAt"
    and audits."submittedAt" >= participants."joinedAt"
    and (challenges."locationType" is null or challenges."locationType" = audits."locationType"))`;

const participants = sql<string | null>`(
  select string_agg(cast(everyone."userId" as text), ',') from participants as everyone where everyone."challengeId" = challenges.id)`;

function selectChallenges(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'challenges', Row> {
  return db
    .selectFrom('challenges')
    .leftJoin('participants', join =>
      join.onRef('challengeId', '=', 'challenges.id').on('userId', '=', userId),
    )
    .selectAll('challenges')
    .select(['joinedAt', progress.as('progress'), participants.as('participants')]);
}

function toChallenge(row: Row): Challenge {
  return {
    ...row,
    title: JSON.parse(row.title) as LocalizedText,
    startsAt: iso(row.startsAt),
    endsAt: iso(row.endsAt),
    participants: row.participants?.split(',').sort() ?? [],
    joinedAt: row.joinedAt === null ? null : iso(row.joinedAt),
  };
}

export function challengeColumns({
  title,
  startsAt,
  endsAt,
  goalCount,
  locationType,
}: ChallengeInput): Omit<ChallengeRow, 'id' | 'revision'> {
  return {
    title: JSON.stringify(title),
    startsAt: Date.parse(startsAt),
    endsAt: Date.parse(endsAt),
    goalCount,
    locationType: locationType ?? null,
  };
}

/** The last to end comes first, so those still open lead the list. */
export function listChallenges(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<Challenge>> {
  return pageBy(selectChallenges(db, userId), ['endsAt', 'desc'], page, toChallenge);
}

export async function readChallenge(db: Database, userId: string, id: string): Promise<Challenge> {
  return toChallenge(
    found(await selectChallenges(db, userId).where('challenges.id', '=', id).executeTakeFirst()),
  );
}

/** Joining again keeps the first time. */
export async function joinChallenge(
  {db, now}: Context,
  userId: string,
  id: string,
): Promise<Challenge> {
  const challenge = await readChallenge(db, userId, id);
  if (challenge.joinedAt) return challenge;
  if (now() > Date.parse(challenge.endsAt)) throw new Refusal('challenge_ended');
  await db
    .insertInto('participants')
    .values({challengeId: id, userId, joinedAt: now()})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return readChallenge(db, userId, id);
}

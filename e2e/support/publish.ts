import type {Challenge, ChallengeInput} from '@audit/core';
import {ok, type Account} from '../../server/test/client';
import {challengeBody} from '../../server/test/samples';

const DAY = 86_400_000;

/** `from` and `to` are days from now. */
export function publishChallenge(
  admin: Account,
  title: string,
  [from, to]: [number, number],
  fields?: Partial<ChallengeInput>,
) {
  const body = challengeBody(Date.now() + from * DAY, Date.now() + to * DAY, {
    title: {en: title},
    ...fields,
  });
  return ok<Challenge>(admin.post('/admin/challenges', body));
}

/** Too long for an excerpt, with `Ending of TITLE` as its last line. */
export function publishNews(admin: Account, title: string) {
  const body = `${'A ramp needs a gentle slope and a rail on both sides. '.repeat(9)}\n\nEnding of ${title}`;
  return ok(admin.post('/admin/news', {title: {en: title}, body: {en: body}}));
}

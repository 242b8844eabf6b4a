import {randomBytes, randomUUID} from 'node:crypto';
import type {Challenge, QuestionSet, Session, SignIn} from '@audit/core';
import {makeAdmin} from '../../server/src/accounts/users';
import {createServer} from '../../server/src/server';
import type {Settings} from '../../server/src/settings';
import {HOUR} from '../../server/src/time';
import {startAnalyser} from '../../server/src/vision';
import {answersFor, spotsNamed} from './answers';
import {CHALLENGES, NEWS} from './content';
import {PEOPLE, PLACES, type Person} from './places';

export type SignIns = Record<'auditor' | 'admin', SignIn>;

const DAY = 24 * HOUR;
/** Before the oldest audit. */
const FIRST_DAY = 70;

/** Plays some weeks of use through the API, on a clock that is set back to each event's day. */
export async function seedDemo(settings: Settings): Promise<SignIns> {
  const today = Date.now();
  const dateOf = (daysAgo: number): string => new Date(today - daysAgo * DAY).toISOString();
  let day = FIRST_DAY;
  const {api, context} = await createServer({
    settings,
    analyser: startAnalyser({model: 'off', dataDir: settings.DATA_DIR, log: () => undefined}),
    now: () => today - day * DAY,
  });

  async function post<Reply>(url: string, payload: object, token?: string): Promise<Reply> {
    const headers = token ? {authorization: `Bearer ${token}`} : {};
    const reply = await api.inject({method: 'POST', url, payload, headers});
    if (reply.statusCode >= 300) throw new Error(`POST ${url} was refused: ${reply.body}`);
    return reply.json<Reply>();
  }

  async function enrol(person: Person): Promise<SignIn> {
    const signIn = {email: `${person}@example.org`, password: randomBytes(6).toString('hex')};
    await post('/auth/signup', {...signIn, ...PEOPLE[person], language: 'en'});
    return signIn;
  }

  try {
    const signIns: Record<Person, SignIn> = {
      auditor: await enrol('auditor'),
      colleague: await enrol('colleague'),
      admin: await enrol('admin'),
    };
    await makeAdmin(context.db, signIns.admin.email);

    const act = async <Reply>(
      who: Person,
      daysAgo: number,
      url: string,
      body: object,
    ): Promise<Reply> => {
      day = daysAgo;
      const {accessToken} = await post<Session>('/auth/signin', signIns[who]);
      return post<Reply>(url, body, accessToken);
    };

    for (const {daysAgo, ...item} of NEWS) await act('admin', daysAgo, '/admin/news', item);
    for (const {startsIn, endsIn, joinedBy, ...fields} of CHALLENGES) {
      const body = {...fields, startsAt: dateOf(-startsIn), endsAt: dateOf(-endsIn)};
      const {id} = await act<Challenge>('admin', FIRST_DAY, '/admin/challenges', body);
      for (const who of joinedBy) await act(who, FIRST_DAY, `/challenges/${id}/join`, {});
    }
    const {accessToken} = await post<Session>('/auth/signin', signIns.auditor);
    const headers = {authorization: `Bearer ${accessToken}`};
    const set = (await api.inject({url: '/question-sets/active', headers})).json<QuestionSet>();
    for (const {visits, spots: names, ...place} of PLACES) {
      const spots = spotsNamed(names);
      const locationId = randomUUID();
      await act(visits[0]?.by ?? 'auditor', FIRST_DAY, '/locations', {id: locationId, ...place});
      for (const visit of visits) {
        await act(visit.by, visit.daysAgo, '/audits', {
          id: randomUUID(),
          locationId,
          startedAt: dateOf(visit.daysAgo + HOUR / DAY),
          submittedAt: dateOf(visit.daysAgo),
          ...answersFor(set, place.type, spots, visit),
        });
      }
    }
    return {auditor: signIns.auditor, admin: signIns.admin};
  } finally {
    await api.close();
  }
}

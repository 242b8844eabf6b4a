import {randomUUID} from 'node:crypto';
import {ok, type Account} from './client';
import {challengeBody, TEXTS} from './samples';

export const LIST = 'name,type,lat,lng\nTaluk Office,government_office,9.5,76.3\n';

/** One record of every kind: the owner's location, audit and photo, and the admin's content. */
export async function furnish(owner: Account, admin: Account, now: number) {
  const create = async (url: string, body?: object) =>
    (await ok<{id: string}>(admin.post(url, body))).id;
  const location = (await owner.addLocation()).id;
  const photo = randomUUID();
  const audit = (await owner.submit(location, {photoIds: [photo]})).id;
  await owner.upload(audit, photo);
  return {
    user: owner.id,
    location,
    twin: (await owner.addLocation()).id,
    audit,
    photo,
    news: await create('/admin/news', TEXTS),
    article: await create('/admin/articles', {category: 'ramps', ...TEXTS}),
    challenge: await create('/admin/challenges', challengeBody(now, now + 1e9)),
    set: await create('/admin/question-sets'),
  };
}

export type Furniture = Awaited<ReturnType<typeof furnish>>;

const KINDS = {
  users: 'user',
  locations: 'location',
  audits: 'audit',
  photos: 'photo',
  news: 'news',
  articles: 'article',
  challenges: 'challenge',
  'question-sets': 'set',
} as const;

/** Turns a route's pattern into the address of the matching record. */
export function addressOf(pattern: string, furniture: Furniture): string {
  return pattern
    .replace(
      /([\w-]+)\/(:id|\{id\})/,
      (_, kind: keyof typeof KINDS) => `${kind}/${furniture[KINDS[kind]]}`,
    )
    .replace(/:version|\{version\}/, '1');
}

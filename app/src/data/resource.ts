import {pageSchema} from '@audit/core';
import {z} from 'zod';
import type {Api, Call} from '../api';
import type {Account} from '../sync/Account';

/** Something that is read from the server. */
export interface Resource<Data> {
  key: readonly unknown[];
  /** Checks the stored copy, which another release may have written. */
  schema: z.ZodType<Data>;
  load(api: Api, account: Account): Promise<Data>;
  /** Whether a copy is kept for offline use, as it is by default. */
  stored?: boolean | ((data: Data) => boolean);
  /** Stays in memory while no screen shows it. */
  resident?: boolean;
  /** True if this copy is known to be what the server has, which saves the request. */
  isCurrent?(data: Data): boolean;
}

/** When a reply was asked for. */
export const momentSchema = z.object({
  /** By the device's clock. */
  fetchedAt: z.number(),
  /** By the server's clock: the reply counts all the work that had a receipt up to then. */
  receiptsUpTo: z.number(),
});
export type Moment = z.infer<typeof momentSchema>;

export interface Copy<Data> extends Moment {
  data: Data;
}

export function copySchema<Data>(data: z.ZodType<Data>): z.ZodType<Copy<Data>> {
  return momentSchema.extend({data});
}

/** Taken before a request, since a receipt may arrive while it is under way. */
export function momentOf({submitted, locations}: Account): Moment {
  const times = [
    ...submitted.get().flatMap(({server, receivedAt}) => (server === 'has' && receivedAt) || []),
    ...locations.get().flatMap(({server, createdAt}) => (server === 'has' ? createdAt : [])),
  ];
  const receiptsUpTo = times.reduce((newest, time) => Math.max(newest, Date.parse(time)), 0);
  return {fetchedAt: Date.now(), receiptsUpTo};
}

export async function fetchCopy<Data>(
  account: Account,
  resource: Pick<Resource<Data>, 'load'>,
): Promise<Copy<Data>> {
  return {...momentOf(account), data: await resource.load(account.api, account)};
}

export interface Variant {
  query?: Call<unknown>['query'];
  stored?: boolean;
}

/** The reply to one GET. */
export function getting<Data>(
  path: string,
  schema: z.ZodType<Data>,
  {query, stored}: Variant = {},
): Resource<Data> {
  return {
    key: [path, query ?? {}],
    schema,
    stored,
    load: api => api.request({path, query, schema}),
  };
}

/** Every page of a list that is short enough to hold whole. `usePages` is for the others. */
export function listing<Item>(
  path: string,
  item: z.ZodType<Item>,
  {query, stored}: Variant = {},
): Resource<Item[]> {
  return {
    key: [path, 'all', query ?? {}],
    schema: z.array(item),
    stored,
    load: async api => (await api.pages({path, query, schema: pageSchema(item)})).items,
  };
}

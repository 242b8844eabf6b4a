import {questionSetSchema, type QuestionSet} from '@audit/core';
import {v4 as newId} from 'uuid';
import {z} from 'zod';
import type {Api} from '../../../api';
import {isRefusal} from '../../../api/ApiError';
import {isSet, loadItem, pathOf, SCHEMAS, type Item, type Kind} from '../kinds';
import {same} from './same';

/** What happened on the server since the editor was opened. Nothing was overwritten. */
export type Conflict =
  | {reason: 'deleted'}
  | {reason: 'changed' | 'published'; before: Item | undefined; after: Item}
  /** The set is saved, but the version that it was copied from is not the active one. */
  | {reason: 'superseded'; before: QuestionSet; after: QuestionSet};

/** Resolves to undefined if the server refuses with one of these codes. */
async function unless<Reply>(codes: string[], reply: Promise<Reply>): Promise<Reply | undefined> {
  try {
    return await reply;
  } catch (error) {
    if (isRefusal(error) && codes.includes(error.code)) return undefined;
    throw error;
  }
}

const OVERTAKEN = ['stale_revision', 'id_conflict', 'question_set_published', 'not_found'];

/** Sends one editor's changes. Any call can be made again after a lost reply, and happens once. */
export class Saver {
  private readonly api: Api;
  private readonly kind: Kind;
  private id: string;
  /** The item as this editor last knew it. Undefined until it is known to be on the server. */
  private base: Item | undefined;
  /** For a question set, the version that a separate copy is made from. */
  private source: number | undefined;
  private readonly sent: object[] = [];

  constructor(api: Api, kind: Kind, opened?: Item) {
    this.api = api;
    this.kind = kind;
    this.id = opened?.id ?? newId();
    this.base = opened;
    if (isSet(opened)) this.source = opened.basedOn ?? undefined;
  }

  async save(input: object): Promise<Conflict | undefined> {
    this.sent.push(input);
    const saved = await unless(OVERTAKEN, this.send(input));
    if (saved) return void (this.base = saved);

    const after = await unless(['not_found'], loadItem(this.api, this.kind, this.id));
    if (!after) return {reason: 'deleted'};
    if (isSet(after) && after.version !== null) {
      this.source = after.version;
      return {reason: 'published', before: this.base, after};
    }
    if (!this.isOwn(after)) return {reason: 'changed', before: this.base, after};
    this.base = after;
    return this.save(input);
  }

  /** `replaces` is the active version, once the admin has agreed to drop what it changed. */
  async publish(input: object, replaces?: number): Promise<Conflict | undefined> {
    const conflict = await this.save(input);
    if (conflict) return conflict;
    const published = await unless(
      OVERTAKEN,
      this.api.request({
        method: 'POST',
        path: `${pathOf(this.kind, this.id)}/publish`,
        body: {revision: this.base?.revision, replaces},
        schema: SCHEMAS[this.kind],
      }),
    );
    if (published) return undefined;
    // Saving again tells a change to this copy from a change of the active set.
    return (await this.save(input)) ?? this.superseded();
  }

  async remove(): Promise<void> {
    const path = pathOf(this.kind, this.id);
    await unless(['not_found'], this.api.request({method: 'DELETE', path, schema: z.unknown()}));
  }

  /** Lets the next save take the place of what the admin has now been shown. */
  overrule(theirs: Item): void {
    this.id = theirs.id;
    this.base = theirs;
  }

  /** Makes the next save a new item, which leaves the other as it is. */
  branch(): void {
    this.id = newId();
    this.base = undefined;
  }

  private async send(input: object): Promise<Item> {
    const {api, kind, id} = this;
    const schema = SCHEMAS[kind];
    const create = (body: object): Promise<Item> =>
      api.request({method: 'POST', path: `/admin/${kind}`, body: {...body, id}, schema});
    if (!this.base && kind !== 'question-sets') return create(input);
    this.base ??= await create({version: this.source});
    const body = {...input, revision: this.base.revision};
    return api.request({method: 'PUT', path: pathOf(kind, id), body, schema});
  }

  /** True if the newer revision is one of this editor's own saves, whose reply was lost. */
  private isOwn(item: Item): boolean {
    const isNewer = item.revision !== this.base?.revision;
    return isNewer && this.sent.some(input => same(item, {...item, ...input}));
  }

  private async superseded(): Promise<Conflict> {
    const load = (which: unknown): Promise<QuestionSet> =>
      this.api.request({path: `/question-sets/${String(which)}`, schema: questionSetSchema});
    const [before, after] = await Promise.all([load(this.source), load('active')]);
    return {reason: 'superseded', before, after};
  }
}

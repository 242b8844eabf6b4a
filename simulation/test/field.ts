import type {AnswerValue, Audit, NewLocation, QuestionSet} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import {onTestFinished} from 'vitest';
import type {DraftEditor} from '../../app/src/sync/drafts/DraftEditor';
import type {OutboxItem} from '../../app/src/sync/status';
import {ok, type Account as Outsider} from '../../server/test/client';
import type {Storage} from '../../server/test/storage';
import type {App} from '../Phone';
import {MINUTE} from '../VirtualTime';
import {credentialsOf, PLACE, World} from '../World';

export const SIGNATURE = {name: 'Asha', phone: null};

export function keysOf(editor: DraftEditor): string[] {
  return editor.head().categories.flatMap(({questions}) => questions.map(({key}) => key));
}

export async function openDraft(app: App, id: string): Promise<DraftEditor> {
  const editor = await app.account.drafts.open(id);
  if (!editor) throw new Error('There is no such draft');
  return editor;
}

interface Survey {
  location?: NewLocation;
  set?: QuestionSet;
  value?: AnswerValue | null;
  photos?: number;
}

/** A draft of the set's first category, by default at a new location and all Yes. */
export async function fillDraft(app: App, survey: Survey = {}): Promise<DraftEditor> {
  const {account} = app;
  const {set = builtInQuestionSet, value = 'yes', photos = 0} = survey;
  const location = survey.location ?? account.createLocation(PLACE);
  const first = set.categories.slice(0, 1).map(({key}) => key);
  const editor = await openDraft(app, await account.drafts.start(location, set, first));
  const keys = keysOf(editor);
  editor.setMany(Object.fromEntries(keys.map(key => [key, value])));
  for (let index = 0; index < photos; index++)
    await account.drafts.addPhotos(editor, keys[index % keys.length] ?? '', 'camera');
  return editor;
}

export async function submitAudit(
  app: App,
  survey?: Survey,
): Promise<{id: string; location: NewLocation; photoIds: string[]}> {
  const editor = await fillDraft(app, survey);
  const photoIds = keysOf(editor).flatMap(key => editor.answer(key).photoIds ?? []);
  await app.account.drafts.submit(editor.id, SIGNATURE);
  return {id: editor.id, location: editor.head().location, photoIds};
}

export function itemOf(app: App, id: string): OutboxItem | undefined {
  return app.account.outboxState.get().items.find(item => item.id === id);
}

export async function auditsOf(user: Outsider): Promise<Audit[]> {
  await user.refresh();
  return (await ok<{items: Audit[]}>(user.get('/me/audits'))).items;
}

export async function pointsOf(user: Outsider): Promise<number> {
  await user.refresh();
  return (await user.me()).points;
}

export async function photoStatuses(user: Outsider, photoIds: string[]): Promise<number[]> {
  await user.refresh();
  return Promise.all(photoIds.map(async id => (await user.get(`/photos/${id}`)).status));
}

/** The real server, and a phone on which one account has signed in. */
export async function inTheField({
  online = true,
  storage,
}: {online?: boolean; storage?: Storage} = {}) {
  const world = await World.start(storage);
  onTestFinished(() => world.server.close());
  const user = await world.addUser();
  const phone = world.addPhone();
  const app = phone.launch();
  await world.finish(app.engine.signIn(credentialsOf(user)));
  phone.setOnline(online);
  const wait = (ms = MINUTE, done?: () => boolean) => world.time.run(ms, done);
  return {world, user, phone, app, wait, network: phone.network, device: phone.device};
}

import {ANSWER_VALUES, answerKey, type QuestionSet} from '@audit/core';
import type {DraftEditor} from '../app/src/sync/drafts/DraftEditor';
import type {WorkError} from '../app/src/sync/WorkError';
import {checkDraft, demand, entryOf, type Ledger, type Survey} from './Ledger';
import type {App, Phone} from './Phone';
import {changeSpots, sheetOf} from './spots';
import {PLACE, type World} from './World';

const OPEN = ['draft', 'unsure'];

/** Uses one app as a person would, and writes in the ledger what the app told them. */
export class Auditor {
  private readonly userId: string;

  constructor(
    private readonly world: World,
    private readonly ledger: Ledger,
    private readonly phone: Phone,
    private readonly app: App,
  ) {
    this.userId = app.account.userId;
  }

  own(): Survey[] {
    return this.ledger.surveys.filter(
      ({ownerId, phone}) => ownerId === this.userId && phone === this.phone,
    );
  }

  /** Nothing of another account's may show. */
  checkPrivacy(): void {
    const {drafts, outboxState} = this.app.account;
    const shown = new Set([...drafts.list.get(), ...outboxState.get().items].map(({id}) => id));
    for (const {id, ownerId} of this.ledger.surveys)
      demand(ownerId === this.userId || !shown.has(id), "An account sees another's work");
  }

  /** At a new location, one made earlier on this phone, or one that is on the server. */
  async startSurvey(set: QuestionSet): Promise<void> {
    const {random, server, time} = this.world;
    const {account, process} = this.app;
    const earlier = this.ledger.locations.length > 0 && random.chance(0.6);
    const known = earlier ? random.pick(this.ledger.locations) : undefined;
    const visible =
      known &&
      ((known.phone === this.phone && known.ownerId === this.userId) ||
        (await server.context.db
          .selectFrom('locations')
          .select('id')
          .where('id', '=', known.location.id)
          .executeTakeFirst()));

    await this.mayFail(async () => {
      const location = visible ? known.location : account.createLocation(PLACE);
      if (!process.alive) return;
      const made = {location, ownerId: this.userId, phone: this.phone, at: time.now()};
      if (!visible) this.ledger.locations.push(made);
      const categories = set.categories.slice(0, set.version === 1 ? 1 : random.between(1, 2));
      const keys = categories.map(({key}) => key);
      const id = await account.drafts.start(location, set, keys);
      if (!process.alive) return;
      const entries = categories.flatMap(({questions}) =>
        questions.map(({key}) => entryOf({questionKey: key})),
      );
      this.ledger.surveys.push({
        id,
        ownerId: this.userId,
        phone: this.phone,
        location,
        categories,
        state: 'draft',
        sheets: [{spots: [], entries}],
        clockLost: false,
        voided: 'no',
      });
    });
  }

  /** Opens a draft and checks it. Undefined if an interrupted Submit had in fact gone through. */
  async open(survey: Survey): Promise<DraftEditor | undefined> {
    const editor = await this.app.account.drafts.open(survey.id);
    if (survey.state === 'unsure') survey.state = editor ? 'draft' : 'submitted';
    if (survey.state === 'submitted') return undefined;
    demand(editor, 'A draft is gone');
    checkDraft(survey, sheetOf(editor));
    return editor;
  }

  drafts(): Survey[] {
    return this.own().filter(({state}) => OPEN.includes(state));
  }

  async work(survey: Survey): Promise<void> {
    const {random} = this.world;
    const {drafts} = this.app.account;
    const editor = await this.open(survey);
    if (!editor) return;
    const {questionKey, spotId} = random.pick(sheetOf(editor).entries);
    const key = answerKey(questionKey, spotId);
    const held = editor.answer(key).photoIds ?? [];
    const roll = random.next();

    if (roll < 0.15) changeSpots(editor, random, () => this.note(survey, editor));
    else if (roll < 0.25) editor.change(key, {value: random.pick(ANSWER_VALUES)});
    else if (roll < 0.3) editor.change(key, {note: `പടി ${random.between(1, 999)}`});
    else if (roll < 0.58) {
      // A photo that waits for room would join the draft later, behind the ledger's back.
      if ((await drafts.addPhotos(editor, key, 'camera')) === 'storage') editor.photos.giveUp(key);
    } else if (roll < 0.64 && held.length > 0)
      await drafts.removePhoto(editor, key, random.pick(held));
    else if (roll < 0.66) {
      survey.state = 'deleted';
      return drafts.remove(survey.id);
    } else return this.submit(survey, editor);
    this.note(survey, editor);
  }

  /** The outcome of a void whose reply is lost, or comes after a sign-out, stays unknown. */
  voidAudit(survey: Survey): void {
    if (survey.voided === 'no') survey.voided = 'perhaps';
    const {account, engine, process} = this.app;
    account.voidAudit(survey.id).then(
      () => {
        const seen = process.alive && engine.session?.account === account;
        if (survey.voided === 'perhaps' && seen) survey.voided = 'yes';
      },
      () => undefined,
    );
  }

  private async submit(survey: Survey, editor: DraftEditor): Promise<void> {
    const {random, time} = this.world;
    const {account, process} = this.app;
    const keys = sheetOf(editor).entries.map(one => answerKey(one.questionKey, one.spotId));
    const open = keys.filter(key => !editor.answer(key).value);
    editor.setMany(Object.fromEntries(open.map(key => [key, random.pick(ANSWER_VALUES)])));
    this.note(survey, editor);
    if (!process.alive) return;

    // Review shows a folded follow-up by what it counts as.
    const {spots, entries} = sheetOf(editor);
    for (const entry of entries)
      entry.value = editor.valueOf(entry.questionKey, entry.spotId) ?? null;
    survey.submitted = {spots, entries, at: time.now()};
    survey.clockLost = false;
    const signature = {name: 'Asha', phone: null};
    await this.mayFail(async () => {
      await account.drafts.submit(survey.id, signature);
      survey.state = process.alive ? 'submitted' : 'unsure';
      if (random.chance(0.2)) await account.drafts.submit(survey.id, signature);
    });
  }

  private note(survey: Survey, editor: DraftEditor): void {
    const saved = this.app.process.alive && editor.head().saveState === 'saved';
    survey.sheets = [...(saved ? [] : survey.sheets), sheetOf(editor)];
  }

  /** The app may say that storage is full, and then nothing was promised. */
  private async mayFail(action: () => unknown): Promise<void> {
    try {
      await action();
    } catch (error) {
      if ((error as WorkError).code !== 'storage_full') throw error;
    }
  }
}

import {type QuestionSet} from '@audit/core';
import {strFromU8, strToU8} from 'fflate';
import {z} from 'zod';
import {getQuestionSet} from '../../api/calls';
import {frozenOf, type AuditRecord} from '../kinds/audit/record';
import {declareShape} from '../stored/shape';
import type {Workspace} from '../Workspace';
import {WorkError} from '../WorkError';

/** This version ships inside the app and is the same on every server, so it needs no copy. */
export const BUILT_IN_VERSION = 1;

/** How a draft or an audit names its set. Only those of the first release lack the id. */
export interface SetRef {
  questionSetVersion: number;
  questionSetId?: string | undefined;
}

/** A set was checked when it arrived, and a stricter rule must not lock its drafts out later. */
const wholeSchema = z.object({
  id: z.string(),
  version: z.number(),
  categories: z.array(z.unknown()),
});
const setShape = declareShape(z.custom<QuestionSet>(set => wholeSchema.safeParse(set).success));
const pointerShape = declareShape(wholeSchema.pick({id: true}));

export function setFolder(userId: string): string {
  return `sets/${userId}`;
}

export function setRefOf(audit: AuditRecord): SetRef | undefined {
  return audit.stage === 'draft' ? audit : frozenOf(audit)?.submission;
}

/**
 * Keeps the sets that this device's work uses, as files that no cache eviction reaches. They go by
 * id, since a restored server can give a version number to another set.
 */
export class QuestionSets {
  private readonly loaded = new Map<string, QuestionSet>();
  private readonly workspace: Workspace;
  private readonly folder: string;
  /** The first release kept whole sets here, by version. Each gives way to the id of its file. */
  private readonly pinPrefix: string;
  private builtIn: QuestionSet | undefined;
  private tidying: Promise<void> | undefined;

  constructor(workspace: Workspace) {
    this.workspace = workspace;
    this.folder = setFolder(workspace.userId);
    this.pinPrefix = `${workspace.store.prefix}set/`;
    workspace.store.audits.changed.subscribe(({before, after}) => {
      const ref = before && !after ? setRefOf(before) : undefined;
      if (ref && ref.questionSetVersion !== BUILT_IN_VERSION) void this.tidy();
    });
    if (this.pinKeys().length > 0) void this.tidy();
  }

  /** The set, if it is in memory. */
  peek(ref: SetRef): QuestionSet | undefined {
    if (ref.questionSetVersion === BUILT_IN_VERSION) return this.builtIn;
    return this.loaded.get(this.idOf(ref) ?? '');
  }

  async onDevice(ref: SetRef): Promise<QuestionSet | undefined> {
    if (ref.questionSetVersion === BUILT_IN_VERSION)
      return (this.builtIn ??= await this.workspace.platform.builtInSet());
    const id = this.idOf(ref);
    if (!id) return undefined;
    const set =
      this.loaded.get(id) ?? this.pinned(ref.questionSetVersion, id) ?? (await this.read(id));
    if (set) this.loaded.set(id, set);
    return set;
  }

  /** Asks the server only if the device's copy is damaged. */
  async load(ref: SetRef): Promise<QuestionSet> {
    const held = await this.onDevice(ref);
    if (held) return held;
    const {api} = this.workspace;
    const id = this.idOf(ref);
    const call = getQuestionSet(ref.questionSetVersion);
    const set = await api.request(id ? {...call, path: `/question-sets/${id}`} : call);
    await this.write(set);
    if (!id) this.point(set);
    return set;
  }

  /** Stores the set, and then runs `store`, which stores the work that needs it. Rejects with a `WorkError`. */
  async keep<Result>(set: QuestionSet, store: () => Result | Promise<Result>): Promise<Result> {
    if (set.version !== BUILT_IN_VERSION) return this.keepAll([{set}], store);
    this.builtIn = set;
    return store();
  }

  /** As `keep`, for work from elsewhere, where a `ref` may name its set by number alone. */
  keepAll<Result>(
    uses: readonly {set: QuestionSet; ref?: SetRef | undefined}[],
    store: () => Result | Promise<Result>,
  ): Promise<Result> {
    const {exclusive, files} = this.workspace.platform;
    return exclusive(this.folder, async () => {
      for (const {set, ref} of uses) {
        if (!(await files.uploadPart(this.pathOf(set.id)))) await this.write(set);
        if (ref && !this.idOf(ref)) this.point(set);
        this.loaded.set(set.id, set);
      }
      return store();
    });
  }

  /** The copy that must travel with a piece of work. */
  async carried(ref: SetRef | undefined): Promise<QuestionSet | undefined> {
    return ref && ref.questionSetVersion !== BUILT_IN_VERSION ? this.onDevice(ref) : undefined;
  }

  /** Lets go of the sets that no work uses. A failure costs only space, until the next try. */
  tidy(): Promise<void> {
    return (this.tidying ??= this.workspace.platform
      .exclusive(this.folder, async () => {
        await Promise.resolve();
        this.tidying = undefined;
        await this.releaseUnused();
        await this.movePinned();
      })
      .catch(() => undefined));
  }

  private async releaseUnused(): Promise<void> {
    const {platform, store} = this.workspace;
    store.reload();
    // An unreadable record may be the only thing that uses a set.
    if (store.audits.unreadable().length > 0) return;
    const refs = store.audits.all().flatMap(audit => setRefOf(audit) ?? []);
    const pins = new Set(refs.map(ref => this.pinPrefix + ref.questionSetVersion));
    const paths = new Set(refs.map(ref => this.pathOf(this.idOf(ref) ?? '')));
    for (const key of this.pinKeys()) if (!pins.has(key)) platform.records.remove(key);
    for (const path of await platform.files.list(this.folder))
      if (!paths.has(path)) await platform.files.remove(path);
  }

  /** The file comes first, so that a kill or a full disk leaves the set in one place or both. */
  private async movePinned(): Promise<void> {
    const {records} = this.workspace.platform;
    for (const key of this.pinKeys()) {
      const set = setShape.decode(records.get(key));
      if (!set) continue;
      await this.write(set);
      this.point(set);
    }
  }

  private idOf({questionSetId, questionSetVersion}: SetRef): string | undefined {
    const {records} = this.workspace.platform;
    return (
      questionSetId ?? pointerShape.decode(records.get(this.pinPrefix + questionSetVersion))?.id
    );
  }

  private point({id, version}: QuestionSet): void {
    this.workspace.platform.records.set(this.pinPrefix + version, pointerShape.encode({id}));
  }

  private pinKeys(): string[] {
    return this.workspace.platform.records.keys().filter(key => key.startsWith(this.pinPrefix));
  }

  private pinned(version: number, id: string): QuestionSet | undefined {
    const {records} = this.workspace.platform;
    const set = setShape.decode(records.get(this.pinPrefix + version));
    return set?.id === id ? set : undefined;
  }

  private pathOf(id: string): string {
    return `${this.folder}/${id}.json`;
  }

  private async read(id: string): Promise<QuestionSet | undefined> {
    const bytes = await this.workspace.platform.files.read(this.pathOf(id));
    return bytes ? setShape.decode(strFromU8(bytes)) : undefined;
  }

  private async write(set: QuestionSet): Promise<void> {
    const {files} = this.workspace.platform;
    await files
      .write(this.pathOf(set.id), strToU8(setShape.encode(set)))
      .catch((cause: unknown) => {
        throw new WorkError('storage_full', cause);
      });
    this.loaded.set(set.id, set);
  }
}

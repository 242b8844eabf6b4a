import {questionSetSchema, type QuestionSet} from '@audit/core';
import {strFromU8, strToU8} from 'fflate';
import {getQuestionSet} from '../../api/calls';
import {decode, encode, type AuditRecord} from '../format';
import type {Workspace} from '../Sender';
import {WorkError} from '../WorkError';

/** This version ships inside the app and is the same on every server, so it needs no copy. */
export const BUILT_IN_VERSION = 1;

/** How a draft or an audit names its set. Only those of the first release lack the id. */
export interface SetRef {
  questionSetVersion: number;
  questionSetId?: string | undefined;
}

const pointerSchema = questionSetSchema.pick({id: true});

export function setFolder(userId: string): string {
  return `sets/${userId}`;
}

export function setRefOf(audit: AuditRecord): SetRef | undefined {
  if (audit.stage === 'draft') return audit;
  return 'submission' in audit ? audit.submission : undefined;
}

function asRef(ref: SetRef | number): SetRef {
  return typeof ref === 'number' ? {questionSetVersion: ref} : ref;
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

  constructor(workspace: Workspace & {userId: string}) {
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
  peek(wanted: SetRef | number): QuestionSet | undefined {
    const ref = asRef(wanted);
    if (ref.questionSetVersion === BUILT_IN_VERSION) return this.builtIn;
    return this.loaded.get(this.idOf(ref) ?? '');
  }

  async onDevice(wanted: SetRef | number): Promise<QuestionSet | undefined> {
    const ref = asRef(wanted);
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
  async load(wanted: SetRef | number): Promise<QuestionSet> {
    const ref = asRef(wanted);
    const held = await this.onDevice(ref);
    if (held) return held;
    const {api, platform} = this.workspace;
    const id = this.idOf(ref);
    const call = getQuestionSet(ref.questionSetVersion);
    const set = await api.request(id ? {...call, path: `/question-sets/${id}`} : call);
    await this.write(set);
    if (!id) platform.records.set(this.pinPrefix + set.version, encode({id: set.id}));
    return set;
  }

  /** Stores the set, and then runs `use`, which stores the work that needs it. Rejects with a `WorkError`. */
  async keep<Result>(set: QuestionSet, use: () => Result | Promise<Result>): Promise<Result> {
    if (set.version === BUILT_IN_VERSION) {
      this.builtIn = set;
      return use();
    }
    const {exclusive, files} = this.workspace.platform;
    return exclusive(this.folder, async () => {
      if (!(await files.uploadPart(this.pathOf(set.id)))) await this.write(set);
      this.loaded.set(set.id, set);
      return use();
    });
  }

  pin(set: QuestionSet): void {
    if (set.version === BUILT_IN_VERSION) this.builtIn = set;
    else this.workspace.platform.records.set(this.pinPrefix + set.version, encode(set));
    this.loaded.set(set.id, set);
  }

  unpinUnused(): void {
    void this.tidy();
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
      const set = decode(records.get(key), questionSetSchema);
      if (!set) continue;
      await this.write(set);
      records.set(key, encode({id: set.id}));
    }
  }

  private idOf({questionSetId, questionSetVersion}: SetRef): string | undefined {
    const {records} = this.workspace.platform;
    return (
      questionSetId ?? decode(records.get(this.pinPrefix + questionSetVersion), pointerSchema)?.id
    );
  }

  private pinKeys(): string[] {
    return this.workspace.platform.records.keys().filter(key => key.startsWith(this.pinPrefix));
  }

  private pinned(version: number, id: string): QuestionSet | undefined {
    const {records} = this.workspace.platform;
    const set = decode(records.get(this.pinPrefix + version), questionSetSchema);
    return set?.id === id ? set : undefined;
  }

  private pathOf(id: string): string {
    return `${this.folder}/${id}.json`;
  }

  private async read(id: string): Promise<QuestionSet | undefined> {
    const bytes = await this.workspace.platform.files.read(this.pathOf(id));
    return bytes ? decode(strFromU8(bytes), questionSetSchema) : undefined;
  }

  private async write(set: QuestionSet): Promise<void> {
    const {files} = this.workspace.platform;
    await files.write(this.pathOf(set.id), strToU8(encode(set))).catch((cause: unknown) => {
      throw new WorkError('storage_full', cause);
    });
    this.loaded.set(set.id, set);
  }
}

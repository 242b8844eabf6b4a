import {questionSetSchema, type QuestionSet} from '@audit/core';
import {getQuestionSet} from '../../api/calls';
import {decode, encode} from '../format';
import type {Workspace} from '../Sender';
import {WorkError} from '../WorkError';

/** This version ships inside the app, so it needs no copy. */
export const BUILT_IN_VERSION = 1;

/** Keeps every version that a draft or a queued audit uses beside the drafts, where no cache eviction reaches. */
export class QuestionSets {
  private readonly loaded = new Map<number, QuestionSet>();
  private readonly workspace: Workspace;
  private readonly prefix: string;

  constructor(workspace: Workspace) {
    this.workspace = workspace;
    this.prefix = `${workspace.store.prefix}set/`;
  }

  peek(version: number): QuestionSet | undefined {
    return this.loaded.get(version);
  }

  async onDevice(version: number): Promise<QuestionSet | undefined> {
    const {platform} = this.workspace;
    const set =
      this.loaded.get(version) ??
      (version === BUILT_IN_VERSION
        ? await platform.builtInSet()
        : decode(platform.records.get(this.prefix + version), questionSetSchema));
    if (set) this.loaded.set(version, set);
    return set;
  }

  /** Asks the server only if the device's copy is damaged. */
  async load(version: number): Promise<void> {
    if (await this.onDevice(version)) return;
    this.pin(await this.workspace.api.request(getQuestionSet(version)));
  }

  pin(set: QuestionSet): void {
    if (set.version !== BUILT_IN_VERSION) {
      const {records} = this.workspace.platform;
      const text = encode(set);
      try {
        if (records.get(this.prefix + set.version) !== text)
          records.set(this.prefix + set.version, text);
      } catch (cause) {
        throw new WorkError('storage_full', cause);
      }
    }
    this.loaded.set(set.version, set);
  }

  unpinUnused(): void {
    const {platform, store} = this.workspace;
    const used = new Set<string>();
    for (const audit of store.audits.all()) {
      if (audit.stage === 'draft') used.add(this.prefix + audit.questionSetVersion);
      if (audit.stage === 'queued') used.add(this.prefix + audit.submission.questionSetVersion);
    }
    for (const key of platform.records.keys())
      if (key.startsWith(this.prefix) && !used.has(key)) platform.records.remove(key);
  }
}

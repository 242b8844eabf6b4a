import type {Audit, User} from '@audit/core';
import type {QuestionSets} from '../drafts/QuestionSets';
import type {Job} from '../Lane';
import type {Signal} from '../Signal';
import type {OutboxItem, Progress} from '../status';
import type {Shape} from '../stored/shape';
import type {Workspace} from '../Workspace';

/** A workspace, with the ways in which sending speaks to the rest of the app. */
export interface Post extends Workspace {
  sets: QuestionSets;
  /** The server's data has changed. Carries the audit, when one was received. */
  received: Signal<Audit | undefined>;
  profileChanged: Signal<User>;
  /** Something suggests that the server has lost work. */
  doubted: Signal;
  /** What the server last said about its analysis. */
  analysis: {state: 'ready' | 'loading' | 'off'};
}

export type LaneName = 'records' | 'photos' | 'analysis' | 'errands';

/** Small things that the auditor asked for. They are listed in the outbox, but are not work to lose. */
export interface Errand {
  /** Its words are `errand.NAME` in the `sync` strings. */
  name: string;
  count: number;
}

/** One kind of thing to send, for as long as an account is open. */
export interface Courier {
  /**
   * By lane, what could go now, oldest first: whatever must wait for something else is left out.
   * A job reads storage before it sends and again before it writes, and may be repeated, so that a
   * kill or a second tab can do no harm.
   */
  jobs: Partial<Record<LaneName, () => Iterable<Job>>>;
  items?(progress: Progress): OutboxItem[];
  errand?(): Errand;
  close?(): void;
}

/** Declares one kind of outbox item. To add one, write its file and name it in `kinds/index.ts`. */
export interface Kind<Value> {
  /** What its keys start with, after the account's prefix. */
  prefix: string;
  shape: Shape<Value>;
  /** `wake` says that there may be jobs though no record has changed. Kinds that only remember have none. */
  open?(post: Post, wake: () => void): Courier;
}

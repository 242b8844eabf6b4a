import {ApiError, type FailureKind} from '../api/ApiError';
import type {Unreadable} from './Collection';
import type {Errand, LaneName} from './kinds/Kind';
import type {Refusal} from './stored/parts';

export type ItemState = 'waiting' | 'sending' | 'sent' | 'attention';

/** The server's reasons for "not now" that an auditor can act on, or should not blame on the link. */
const NAMED_WAITS = ['daily_limit', 'disk_full'] as const;

/** Why an item is waiting. `turn` means that nothing is wrong. */
export type WaitReason =
  Exclude<FailureKind, 'refused'> | (typeof NAMED_WAITS)[number] | 'storage' | 'location' | 'turn';

export interface PhotoProblem extends Refusal {
  photoId: string;
}

export interface OutboxItem {
  kind: 'location' | 'audit';
  id: string;
  name: string;
  state: ItemState;
  /** Milliseconds, by the device's clock as it is set now. */
  queuedAt: number;
  waitReason: WaitReason | null;
  /** The server's reason, when it refused this item or this audit's location. */
  refusal: Refusal | null;
  /** The server has the item itself, though some of its photos may still be here. */
  received: boolean;
  /** The server once had this, and lost some or all of it. */
  again: boolean;
  photos: {sent: number; total: number};
  photoProblems: PhotoProblem[];
}

export const NO_PHOTOS = {photos: {sent: 0, total: 0}, photoProblems: []};

/** What the lanes know of a job. */
export interface Progress {
  isRunning(lane: LaneName, id: string): boolean;
  waitReason(lane: LaneName, id: string): WaitReason;
}

export interface OutboxState {
  /** Unsent items oldest first, then the latest sent ones, newest first. */
  items: OutboxItem[];
  errands: Errand[];
  unsentCount: number;
  attentionCount: number;
  oldestUnsentAt: number | null;
  sending: boolean;
  unreadable: Unreadable[];
}

const SENT_SHOWN = 20;

export function waitReasonOf(error: unknown): WaitReason {
  if (error === undefined) return 'turn';
  if (!(error instanceof ApiError)) return 'storage';
  if (error.kind === 'refused' || error.kind === 'signed_out') return 'turn';
  return NAMED_WAITS.find(code => code === error.code) ?? error.kind;
}

export function summarise(
  items: OutboxItem[],
  errands: Errand[],
  unreadable: Unreadable[],
): OutboxState {
  items.sort((a, b) => a.queuedAt - b.queuedAt);
  const unsent = items.filter(({state}) => state !== 'sent');
  const sent = items.filter(({state}) => state === 'sent');
  return {
    items: [...unsent, ...sent.slice(-SENT_SHOWN).reverse()],
    errands: errands.filter(({count}) => count > 0),
    unsentCount: unsent.length,
    attentionCount: unsent.filter(({state}) => state === 'attention').length,
    oldestUnsentAt: unsent[0]?.queuedAt ?? null,
    sending: unsent.some(({state}) => state === 'sending'),
    unreadable,
  };
}

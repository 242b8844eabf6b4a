import type {OwnAudit} from '../sync';
import type {Copy} from './resource';

/** One shape for an audit from the server and one that is still on its way, scored on the device. */
export type AuditView = Omit<OwnAudit, 'server'>;
export type AuditRow = Omit<AuditView, 'answers' | 'spots'>;

/** How one kind of data takes in this device's audits. */
export interface Layer<Data, Shown> {
  /** Whether the server's reply shows that it has this audit. */
  lists(data: Data, audit: OwnAudit): boolean;
  /** `audits` is newest first. */
  add(data: Data, audits: OwnAudit[]): Shown;
  /** Refused and void audits count for nothing, but a list of one's own audits still shows them. */
  showsAll?: boolean;
}

/**
 * The server's copy with this device's audits on top, each exactly once. If an audit had its
 * receipt when the copy was asked for, the server's word stands: it may have been voided since.
 */
export function overlay<Data, Shown>(
  {data, receiptsUpTo}: Pick<Copy<Data>, 'data' | 'receiptsUpTo'>,
  layer: Layer<Data, Shown>,
  own: readonly OwnAudit[],
): Shown {
  const uncounted = own.filter(audit => {
    const {server, status, receivedAt} = audit;
    if (!layer.showsAll && (server === 'refused' || status === 'void')) return false;
    if (server === 'has' && Date.parse(receivedAt ?? '') <= receiptsUpTo) return false;
    return !layer.lists(data, audit);
  });
  return layer.add(data, uncounted);
}

export function newestFirst<Audit extends AuditRow>(audits: readonly Audit[]): Audit[] {
  return [...audits].sort((a, b) => Date.parse(b.submittedAt) - Date.parse(a.submittedAt));
}

import type {User} from '../schemas/account';
import type {AuditSummary} from '../schemas/audit';

const AUTHOR_WINDOW_MS = 24 * 60 * 60 * 1000;

/** Why this user may not void the audit, or null if they may. The author's window runs from receipt. */
export function voidRefusal(
  audit: Pick<AuditSummary, 'auditorId' | 'receivedAt'>,
  user: Pick<User, 'id' | 'role'>,
  now: number,
): 'forbidden' | 'void_window_closed' | null {
  if (user.role === 'admin') return null;
  if (audit.auditorId !== user.id) return 'forbidden';
  return now - Date.parse(audit.receivedAt) > AUTHOR_WINDOW_MS ? 'void_window_closed' : null;
}

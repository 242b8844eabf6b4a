import type {AdminActionKind, User} from '@audit/core';
import type {Time} from './columns';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  phone: string | null;
  role: User['role'];
  language: string;
  resetCodeHash: string | null;
  resetExpiresAt: Time | null;
  createdAt: Time;
  suspendedAt: Time | null;
}

export interface SessionRow {
  id: string;
  userId: string;
  refreshHash: string;
  expiresAt: Time;
}

export interface AttemptRow {
  key: string;
  count: number;
  resetsAt: Time;
}

export interface AdminActionRow {
  id: string;
  /** Orders actions that share a moment. */
  number: number;
  at: Time;
  actorId: string | null;
  action: AdminActionKind;
  subjectId: string | null;
  subject: string | null;
}

export interface AccountTables {
  adminActions: AdminActionRow;
  users: UserRow;
  sessions: SessionRow;
  attempts: AttemptRow;
}

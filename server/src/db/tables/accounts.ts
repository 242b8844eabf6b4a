import type {User} from '@audit/core';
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

export interface AccountTables {
  users: UserRow;
  sessions: SessionRow;
  attempts: AttemptRow;
}

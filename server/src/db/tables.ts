import type {AnalysisStatus, AuditSummary, LocationType, User} from '@audit/core';
import type {Kysely} from 'kysely';

/** Both databases get the same columns: times in milliseconds, flags as 0 or 1, and JSON as text. */
type Time = number;
type Flag = 0 | 1;
type Json = string;

/** One row, shared by every process on this database. */
export interface InstallationRow {
  id: 1;
  signingSecret: string;
  lastChange: number;
}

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

export interface QuestionSetRow {
  id: string;
  version: number | null;
  basedOn: number | null;
  retired: Flag;
  categoryCount: number;
  questionCount: number;
  updatedAt: Time;
  categories: Json;
}

export interface LocationRow {
  id: string;
  name: string;
  type: LocationType;
  address: string;
  lat: number;
  lng: number;
  createdBy: string | null;
  createdAt: Time;
  hidden: Flag;
  /** Non-void audits. Above 1, the latest audit is a re-audit. */
  auditCount: number;
  latestAuditId: string | null;
  /** The number of the write that last changed the row. */
  change: number;
}

export interface AuditRow {
  id: string;
  locationId: string;
  auditorId: string | null;
  auditorName: string;
  auditorPhone: string | null;
  questionSetVersion: number;
  status: AuditSummary['status'];
  overallScore: number | null;
  scoredCategories: number;
  applicableCategories: number;
  criticalBarriers: number;
  points: number;
  startedAt: Time;
  submittedAt: Time;
  /** `submittedAt` as the device sent it. It orders audits whose corrected times are equal. */
  stampedAt: Time;
  receivedAt: Time;
  voidedAt: Time | null;
  voidReason: string | null;
  contentHash: string;
  categoryKeys: Json;
  categoryScores: Json;
  photoIds: Json;
  answers: Json;
}

export interface PhotoRow {
  id: string;
  auditId: string;
  questionKey: string;
  uploaderId: string | null;
  contentHash: string;
  storagePath: string;
  listed: Flag;
  analysisStatus: AnalysisStatus;
  detections: Json;
  uploadedAt: Time;
}

export interface ArticleRow {
  id: string;
  category: string;
  title: Json;
  body: Json;
  position: number;
  updatedAt: Time;
}

export interface NewsRow {
  id: string;
  title: Json;
  body: Json;
  publishedAt: Time;
}

export interface ChallengeRow {
  id: string;
  title: Json;
  startsAt: Time;
  endsAt: Time;
  goalCount: number;
  locationType: LocationType | null;
}

export interface Tables {
  installation: InstallationRow;
  users: UserRow;
  sessions: SessionRow;
  attempts: AttemptRow;
  questionSets: QuestionSetRow;
  locations: LocationRow;
  audits: AuditRow;
  photos: PhotoRow;
  articles: ArticleRow;
  /** Built-in articles that were added once, and so are never added again. */
  seededArticles: {id: string};
  news: NewsRow;
  challenges: ChallengeRow;
  participants: {challengeId: string; userId: string; joinedAt: Time};
}

export type Database = Kysely<Tables>;

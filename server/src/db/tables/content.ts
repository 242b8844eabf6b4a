import type {LocationType} from '@audit/core';
import type {Flag, Json, Time} from './columns';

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

export interface ContentTables {
  questionSets: QuestionSetRow;
  articles: ArticleRow;
  /** Built-in articles that were added once, and so are never added again. */
  seededArticles: {id: string};
  news: NewsRow;
  challenges: ChallengeRow;
  participants: {challengeId: string; userId: string; joinedAt: Time};
}

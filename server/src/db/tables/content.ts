import type {LocationType} from '@audit/core';
import type {Flag, Json, Time} from './columns';

export interface QuestionSetRow {
  id: string;
  version: number | null;
  basedOn: number | null;
  retired: Flag;
  /** A built-in edition that arrived after an admin's own set, and so did not become active. */
  offered: Flag;
  /** The id it had before it was published. */
  draftId: string | null;
  /** Made when publishing kept the id. Before a restore, that id may have named other questions. */
  predatesDraftIds: Flag;
  revision: number;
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
  revision: number;
  updatedAt: Time;
}

export interface NewsRow {
  id: string;
  title: Json;
  body: Json;
  publishedAt: Time;
  revision: number;
}

export interface ChallengeRow {
  id: string;
  title: Json;
  startsAt: Time;
  endsAt: Time;
  goalCount: number;
  locationType: LocationType | null;
  revision: number;
}

export interface ContentTables {
  questionSets: QuestionSetRow;
  articles: ArticleRow;
  /** The built-in articles that were ever added, each with the date of the text last written. */
  seededArticles: {id: string; updatedAt: Time};
  news: NewsRow;
  challenges: ChallengeRow;
  participants: {challengeId: string; userId: string; joinedAt: Time};
}

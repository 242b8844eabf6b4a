import {guidanceOf, type ReportOverview, type Verdict} from '@audit/core';
import type {Context} from '../context';
import {pagesOf} from '../db/pagesOf';
import {publishedCategories, selected} from './queries';
import type {Selection} from './selection';

const PAGE_ROWS = 2000;
const COMMONEST = 10;

/** A barrier counts once for a location, however many of its spots have it. */
export async function overviewOf(context: Context, selection: Selection): Promise<ReportOverview> {
  const query = selected(context.db, selection)
    .select(['locations.id', 'locations.verdict'])
    .orderBy('locations.id')
    .limit(PAGE_ROWS);
  const counts = new Map<string, number>();
  let [count, audited] = [0, 0];
  const pages = pagesOf(after =>
    (after ? query.where('locations.id', '>', after) : query).execute(),
  );
  for await (const page of pages)
    for (const {verdict} of page) {
      count += 1;
      if (verdict === null) continue;
      audited += 1;
      const {barriers} = JSON.parse(verdict) as Verdict;
      for (const key of new Set(barriers.map(({questionKey}) => questionKey)))
        counts.set(key, (counts.get(key) ?? 0) + 1);
    }

  const questions = (await publishedCategories(context)).flatMap(category => category.questions);
  const barriers = [...counts]
    .sort(([aKey, a], [bKey, b]) => b - a || (aKey < bKey ? -1 : 1))
    .slice(0, COMMONEST)
    .map(([questionKey, locations]) => {
      const question = questions.find(({key}) => key === questionKey);
      const words = question && (guidanceOf(question).barrier ?? question.text);
      return {questionKey, words: words ?? {en: questionKey}, locations};
    });
  return {count, audited, barriers};
}

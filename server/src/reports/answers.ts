import {measuredValue, type Answer, type LocationType, type Question, type Spot} from '@audit/core';
import type {Context} from '../context';
import type {Column} from './csv';
import {pagesOf} from '../db/pagesOf';
import {dateWriter, type Selection} from './selection';

/** An audit may take megabytes. */
const PAGE_AUDITS = 20;

interface AnswerRow {
  audit: {
    id: string;
    locationId: string;
    name: string;
    type: LocationType;
    questionSetVersion: number;
  };
  date: string;
  answer: Answer;
  question: Question | undefined;
  spotName: string | undefined;
}

function measured({answer: {measurement}}: AnswerRow): number | undefined {
  if (typeof measurement !== 'object') return measurement;
  return measurement.rise > 0 ? Math.floor(measuredValue(measurement) * 100) / 100 : undefined;
}

function slopePart({answer: {measurement}}: AnswerRow, part: 'rise' | 'run'): number | undefined {
  return typeof measurement === 'object' ? measurement[part] : undefined;
}

export const ANSWER_COLUMNS: Column<AnswerRow>[] = [
  ['audit_id', row => row.audit.id],
  ['audit_date', row => row.date],
  ['location_id', row => row.audit.locationId],
  ['location_name', row => row.audit.name],
  ['location_type', row => row.audit.type],
  ['question_set_version', row => row.audit.questionSetVersion],
  ['category_key', row => row.answer.categoryKey],
  ['spot_id', row => row.answer.spotId],
  ['spot_name', row => row.spotName],
  ['question_key', row => row.answer.questionKey],
  ['question', row => row.question?.text.en],
  ['weight', row => row.question?.weight],
  ['critical', row => (row.question?.critical ? 'yes' : 'no')],
  ['value', row => row.answer.value],
  ['measurement', measured],
  ['unit', row => (row.answer.measurement === undefined ? null : row.question?.measure?.unit)],
  ['rise_mm', row => slopePart(row, 'rise')],
  ['run_mm', row => slopePart(row, 'run')],
  ['note', row => row.answer.note],
  ['suggestion', row => row.answer.suggestion],
  ['photo_ids', row => row.answer.photoIds?.join(' ')],
];

/** Every answer of the audits that are not void. The dates select on each audit's own time. */
export async function* readAnswers(
  {db, questionSets}: Context,
  {type, first, last, timeZone}: Selection,
): AsyncGenerator<AnswerRow[]> {
  const writeDate = dateWriter(timeZone);
  let query = db
    .selectFrom('audits')
    .innerJoin('locations', 'locations.id', 'audits.locationId')
    .select(['audits.id', 'locationId', 'name', 'type', 'questionSetVersion', 'submittedAt'])
    .select(['spots', 'answers'])
    // Written as exclusions, so that neither database leaves the order of ids for another index.
    .where('status', '!=', 'void')
    .where('hidden', '!=', 1)
    .orderBy('audits.id')
    .limit(PAGE_AUDITS);
  if (type) query = query.where('type', '=', type);
  if (first !== undefined) query = query.where('submittedAt', '>=', first);
  if (last !== undefined) query = query.where('submittedAt', '<=', last);

  const questionsIn = new Map<number, Map<string, Question>>();
  const pages = pagesOf(after => (after ? query.where('audits.id', '>', after) : query).execute());
  for await (const page of pages)
    for (const {spots, answers, submittedAt, ...audit} of page) {
      const version = audit.questionSetVersion;
      if (!questionsIn.has(version)) {
        const all = (await questionSets.get(version))?.categories.flatMap(one => one.questions);
        questionsIn.set(version, new Map(all?.map(question => [question.key, question])));
      }
      const names = new Map((JSON.parse(spots) as Spot[]).map(({id, name}) => [id, name]));
      const date = writeDate(submittedAt);
      yield (JSON.parse(answers) as Answer[]).map(answer => ({
        audit,
        date,
        answer,
        question: questionsIn.get(version)?.get(answer.questionKey),
        spotName: names.get(answer.spotId ?? ''),
      }));
    }
}

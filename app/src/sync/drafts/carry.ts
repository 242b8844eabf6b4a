import {
  answerKey,
  defaultCategoryKeys,
  proposeAnswer,
  selectCategories,
  splitAnswerKey,
  type Category,
  type Question,
  type QuestionSet,
} from '@audit/core';
import {spotsIn} from './edits';
import {Reckoning} from './Reckoning';
import {asking, scopeIn, scopeOf, type Scope} from './scope';
import type {Draft, DraftAnswer, Move} from './shape';

type Homes = Map<string, {category: Category; question: Question}>;

function homesIn(categories: readonly Category[]): Homes {
  return new Map(
    categories.flatMap(category =>
      category.questions.map(question => [question.key, {category, question}] as const),
    ),
  );
}

/** An answer under another edition of its question. One that a measurement selected is selected again. */
export function carriedAnswer<Entry extends Pick<DraftAnswer, 'value' | 'measurement'>>(
  answer: Entry,
  {measure: from}: Question,
  {measure: to}: Question,
): Entry {
  const {value, measurement} = answer;
  if (!from || to?.unit !== from.unit) return {...answer, measurement: undefined, typed: undefined};
  const selected = measurement !== undefined && value === proposeAnswer(from, measurement);
  return selected ? {...answer, value: proposeAnswer(to, measurement)} : answer;
}

/** Keeps the auditor's choices, and adds the categories that are new or took over a question. */
function scopeFor(draft: Draft, from: QuestionSet, to: QuestionSet): Scope {
  const known = new Set(from.categories.map(({key}) => key));
  const inUse = homesIn(selectCategories(from, draft.categoryKeys));
  const added = to.categories.filter(
    ({key, appliesTo, questions}) =>
      (!known.has(key) && appliesTo.includes(draft.location.type)) ||
      questions.some(question => inUse.has(question.key)),
  );
  return new Map([...asking(added.map(({key}) => key)), ...scopeIn(draft)]);
}

/** The draft on another question set. Answers carry over by key, and `moved` says what did not. */
export function carriedOver(draft: Draft, from: QuestionSet, to: QuestionSet): Draft {
  const [before, after] = [homesIn(from.categories), homesIn(to.categories)];
  const repeating = new Set(to.categories.filter(({spots}) => spots).map(({key}) => key));
  const spots = draft.spots?.filter(({categoryKey}) => repeating.has(categoryKey));
  const answers: Draft['answers'] = {};
  const dropped: Move['dropped'] = [];

  for (const [key, answer] of Object.entries(draft.answers)) {
    const {questionKey, spotId} = splitAnswerKey(key);
    const [old, home] = [before.get(questionKey), after.get(questionKey)];
    if (!old) continue;
    const there = home ? spotsIn({spots}, home.category.key) : [];
    const stays = there.some(({id}) => id === spotId);
    // Where the spots do not carry over, the first one's answers do.
    if (home && (stays || spotId === spotsIn(draft, old.category.key)[0]?.id)) {
      const carried = carriedAnswer(answer, old.question, home.question);
      answers[stays ? key : answerKey(questionKey, there[0]?.id)] = carried;
      continue;
    }
    const {value, note, photoIds = []} = answer;
    const spotName = draft.spots?.find(({id}) => id === spotId)?.name;
    if (value || note || photoIds.length > 0)
      dropped.push({text: old.question.text, spotName, value, note, photos: photoIds.length});
  }

  const scope = scopeOf(to, scopeFor(draft, from, to)) ??
    scopeOf(to, asking(defaultCategoryKeys(to, draft.location.type))) ?? {
      categoryKeys: to.categories.map(({key}) => key),
      absent: undefined,
    };
  const carried: Draft = {
    ...draft,
    ...scope,
    questionSetVersion: to.version,
    questionSetId: to.id,
    spots,
    removed: undefined,
    currentKey: null,
    answers,
  };
  const reckoning = new Reckoning(to, carried);
  const asked = homesIn(reckoning.asked.map(({category}) => category));
  const added = [...asked.keys()].filter(key => !before.has(key));
  return {...carried, progress: reckoning.progress(), moved: {added, dropped}};
}

import {answerKey, type Category, type Question, type Section} from '@audit/core';
import type {EarlierAnswers} from '@/features/drafts/earlier';
import type {DraftEditor} from '@/sync';

/** A longer category takes several pages, so a page costs the same whatever the size of the set. */
const CARDS_PER_PAGE = 16;

/** One question at one spot. */
export interface Slot {
  answerKey: string;
  category: Category;
  spotId: string | undefined;
  question: Question;
  /** Stays folded until this question has an answer. */
  after?: string | undefined;
}

export interface SurveyPage {
  slots: Slot[];
  /** Undefined on a page of earlier barriers, whose cards come from all over. */
  section: Section | undefined;
  spotId?: string | undefined;
  /** The last page of its spot. */
  last: boolean;
}

function slotsAt({category}: Section, spotId: string | undefined): Slot[] {
  return category.questions.map(question => ({
    answerKey: answerKey(question.key, spotId),
    category,
    spotId,
    question,
  }));
}

function paginate(slots: Slot[], section?: Section, spotId?: string): SurveyPage[] {
  const size = Math.ceil(slots.length / Math.ceil(slots.length / CARDS_PER_PAGE));
  const pages: SurveyPage[] = [];
  for (let from = 0; from < slots.length; from += size) {
    const last = from + size >= slots.length;
    pages.push({slots: slots.slice(from, from + size), section, spotId, last});
  }
  return pages;
}

export function pagesOf(asked: readonly Section[]): SurveyPage[] {
  return asked.flatMap(section =>
    section.spots.flatMap(spot => paginate(slotsAt(section, spot?.id), section, spot?.id)),
  );
}

/**
 * The same cards once more, gathered so that a re-audit can take them first. A barrier's follow-ups
 * stay on its page, and show only once it is found to be fixed.
 */
export function barrierPages(pages: readonly SurveyPage[], earlier: EarlierAnswers): SurveyPage[] {
  const gathered: Slot[][] = [];
  let barriers = 0;
  for (const slot of earlier.size > 0 ? pages.flatMap(page => page.slots) : []) {
    const barrier = earlier.get(slot.answerKey)?.barrier;
    if (barrier === 'itself' && barriers++ % CARDS_PER_PAGE === 0) gathered.push([]);
    if (barrier) gathered.at(-1)?.push(barrier === 'itself' ? slot : waiting(slot));
  }
  return gathered.map(slots => ({slots, section: undefined, last: false}));
}

function waiting(slot: Slot): Slot {
  return {...slot, after: slot.question.dependsOn?.questionKey};
}

export function isFolded(editor: DraftEditor, {category, spotId, question, after}: Slot): boolean {
  if (after && !editor.valueOf(after, spotId)) return true;
  return editor.at(category, spotId).derived.has(question.key);
}

/** It shows, and has no answer. */
export function isOpen(editor: DraftEditor, slot: Slot): boolean {
  return !editor.valueOf(slot.question.key, slot.spotId) && !isFolded(editor, slot);
}

export function firstKeyOf({category, spots}: Section, spotId = spots[0]?.id): string {
  return answerKey(category.questions[0]?.key ?? '', spotId);
}

import {useMemo} from 'react';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {DraftEditor} from '@/sync';
import {isFolded, isOpen, type Slot, type SurveyPage} from '../pages';
import type {SurveyPosition} from './useSurveyPosition';

export interface Steps {
  hasNext(): boolean;
  next(): void;
  back(): void;
  /** To the first gap after the current card, going round to the start; or to Review. */
  toUnanswered(): void;
  review(): void;
}

/** The ways on from a page. One whose cards are all folded is passed over. */
export function useSteps(editor: DraftEditor, {pages, index, goTo}: SurveyPosition): Steps {
  const navigation = useAppNavigation();
  return useMemo(() => {
    const shown = (slot: Slot): boolean => !isFolded(editor, slot);
    const firstShown = (ahead: SurveyPage[]): SurveyPage | undefined =>
      ahead.find(({slots}) => slots.some(shown));
    const review = (): void => navigation.navigate('Review', {draftId: editor.id});
    const turnTo = (page: SurveyPage | undefined, otherwise: () => void): void => {
      const slot = page?.slots.find(shown);
      if (slot) goTo(slot.answerKey, {amongBarriers: !page?.section, stepped: true});
      else otherwise();
    };
    return {
      hasNext: () => !!firstShown(pages.slice(index + 1)),
      next: () => turnTo(firstShown(pages.slice(index + 1)), review),
      back: () => turnTo(firstShown(pages.slice(0, index).reverse()), navigation.goBack),
      review,
      toUnanswered() {
        const cards = [...pages.slice(index), ...pages.slice(0, index)].flatMap(page =>
          page.slots.map(slot => ({slot, page})),
        );
        const here = pages[index]?.slots ?? [];
        const after = here.findIndex(({answerKey}) => answerKey === editor.currentKey()) + 1;
        const gap = [...cards.slice(after), ...cards].find(({slot}) => isOpen(editor, slot));
        if (!gap) return review();
        const stepped = gap.page !== pages[index];
        goTo(gap.slot.answerKey, {amongBarriers: !gap.page.section, stepped});
      },
    };
  }, [editor, pages, index, goTo, navigation]);
}

import type {Category, Question} from '@audit/core';
import {useCallback, useEffect, useMemo, useState} from 'react';
import type {ScreenProps} from '@/navigation/routes';
import type {DraftEditor} from '@/sync';

/** A longer category takes several pages, so a page costs the same whatever the size of the set. */
const CARDS_PER_PAGE = 12;

export interface SurveyPage {
  category: Category;
  questions: Question[];
  /** How many of the category's questions come before this page. */
  offset: number;
}

/** A request to bring a question into view and focus it. A new object asks again. */
export interface Landing {
  key: string | null;
  /** Submit was blocked by this question. */
  missing?: boolean;
}

interface SurveyPosition {
  page: SurveyPage | undefined;
  previous: SurveyPage | undefined;
  next: SurveyPage | undefined;
  landing: Landing;
  goTo(question: Pick<Question, 'key'> | undefined): void;
}

function paginate(category: Category): SurveyPage[] {
  const {length} = category.questions;
  const size = Math.ceil(length / Math.ceil(length / CARDS_PER_PAGE));
  const pages: SurveyPage[] = [];
  for (let offset = 0; offset < length; offset += size) {
    pages.push({category, offset, questions: category.questions.slice(offset, offset + size)});
  }
  return pages;
}

export function useSurveyPosition(
  editor: DraftEditor,
  categories: Category[],
  {navigation, route}: ScreenProps<'Survey'>,
): SurveyPosition {
  const pages = useMemo(() => categories.flatMap(paginate), [categories]);
  const [landing, setLanding] = useState<Landing>(() => ({key: editor.currentKey()}));
  const {missing} = route.params;

  useEffect(() => {
    if (!missing) return;
    editor.setCurrent(missing);
    setLanding({key: missing, missing: true});
    navigation.setParams({missing: undefined});
  }, [editor, missing, navigation]);

  // Back from an article or from Review. A phone's screen reader moves its focus once more when the slide ends.
  useEffect(() => {
    let wasAway = false;
    const land = (): void =>
      setLanding(last =>
        last.key === editor.currentKey() ? {...last} : {key: editor.currentKey()},
      );
    const stops = [
      navigation.addListener('blur', () => (wasAway = true)),
      navigation.addListener('focus', () => wasAway && land()),
      navigation.addListener('transitionEnd', ({data}) => !data.closing && land()),
    ];
    return () => stops.forEach(stop => stop());
  }, [editor, navigation]);

  const goTo = useCallback<SurveyPosition['goTo']>(
    question => {
      if (!question) return;
      editor.setCurrent(question.key);
      setLanding({key: question.key});
    },
    [editor],
  );

  const index = Math.max(
    0,
    pages.findIndex(({questions}) => questions.some(({key}) => key === landing.key)),
  );
  return {page: pages[index], previous: pages[index - 1], next: pages[index + 1], landing, goTo};
}

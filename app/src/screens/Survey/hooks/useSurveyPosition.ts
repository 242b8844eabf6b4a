import type {Section} from '@audit/core';
import {useCallback, useEffect, useMemo, useState} from 'react';
import type {EarlierAnswers} from '@/features/drafts/earlier';
import type {ScreenProps} from '@/navigation/routes';
import type {DraftEditor} from '@/sync';
import {barrierPages, firstKeyOf, pagesOf, type SurveyPage} from '../pages';

/** A request to bring a card into view and focus it. A new object asks again. */
export interface Landing {
  key: string | null;
  /** On the pages of earlier barriers, not in its category. */
  amongBarriers?: boolean;
  /** Review sent the auditor here. */
  missing?: boolean;
  /** The page has replaced what was under the finger. */
  stepped?: boolean;
}

export type GoTo = (key: string, how?: Omit<Landing, 'key'>) => void;

export interface SurveyPosition {
  pages: SurveyPage[];
  index: number;
  landing: Landing;
  goTo: GoTo;
}

function indexOf(editor: DraftEditor, pages: SurveyPage[], landing: Landing): number {
  if (!landing.key) return 0;
  const key = editor.presentKey(landing.key);
  const holding = (wanted: string, barriers = false): number =>
    pages.findIndex(
      ({slots, section}) => !section === barriers && slots.some(one => one.answerKey === wanted),
    );
  // Its spot may have been removed, or its category unticked.
  const section = editor.head().asked.find(({category}) => category === editor.categoryOf(key));
  const found = [holding(key, landing.amongBarriers), holding(key)].find(index => index >= 0);
  return found ?? Math.max(0, section ? holding(firstKeyOf(section)) : 0);
}

export function useSurveyPosition(
  editor: DraftEditor,
  asked: Section[],
  earlier: EarlierAnswers,
  {navigation, route}: ScreenProps<'Survey'>,
): SurveyPosition {
  const plain = useMemo(() => pagesOf(asked), [asked]);
  const pages = useMemo(() => [...barrierPages(plain, earlier), ...plain], [plain, earlier]);
  // The first page is pinned down by its key, so that barriers that arrive late do not replace it.
  const [landing, setLanding] = useState<Landing>(() => {
    const key = editor.currentKey();
    return key
      ? {key}
      : {key: pages[0]?.slots[0]?.answerKey ?? null, amongBarriers: !pages[0]?.section};
  });
  const {missing} = route.params;

  const goTo = useCallback<GoTo>(
    (key, how) => {
      editor.setCurrent(key);
      setLanding({key, ...how});
    },
    [editor],
  );

  useEffect(() => {
    if (!missing) return;
    goTo(missing, {missing: true});
    navigation.setParams({missing: undefined});
  }, [goTo, missing, navigation]);

  // Back from an article or from Review. A phone's screen reader moves its focus once more when the slide ends.
  useEffect(() => {
    let wasAway = false;
    const land = (): void =>
      setLanding(last => {
        const key = editor.currentKey() ?? last.key;
        return {key, amongBarriers: last.amongBarriers, missing: last.missing && key === last.key};
      });
    const stops = [
      navigation.addListener('blur', () => (wasAway = true)),
      navigation.addListener('focus', () => wasAway && land()),
      navigation.addListener('transitionEnd', ({data}) => !data.closing && land()),
    ];
    return () => stops.forEach(stop => stop());
  }, [editor, navigation]);

  const index = useMemo(() => indexOf(editor, pages, landing), [editor, pages, landing]);
  return {pages, index, landing, goTo};
}

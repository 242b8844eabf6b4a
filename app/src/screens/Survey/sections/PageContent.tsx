import {
  startTransition,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {Notice} from '@/components/Notice';
import {NewerQuestions} from '@/features/drafts/NewerQuestions';
import type {DraftEditor} from '@/sync';
import {QuestionCard} from '../components/QuestionCard';
import type {Steps} from '../hooks/useSteps';
import type {GoTo, Landing} from '../hooks/useSurveyPosition';
import {isFolded, type SurveyPage} from '../pages';
import {scrollToShow} from '../scrollToShow';
import {AddSpot} from './AddSpot';
import {ConfirmRest} from './ConfirmRest';
import {MoveNotice} from './MoveNotice';
import {RemovedSpot} from './RemovedSpot';
import {SpotHeader} from './SpotHeader';

interface Props {
  editor: DraftEditor;
  page: SurveyPage;
  /** The survey's first page. */
  first: boolean;
  landing: Landing;
  scroll: RefObject<ScrollView | null>;
  goTo: GoTo;
  steps: Steps;
}

/** Paints the card to be answered first, then adds one a frame, giving way to any tap. */
function useShownCards(editor: DraftEditor, {slots}: SurveyPage, target: number): number {
  const [grown, setGrown] = useState(0);
  const unfolded = slots.flatMap((slot, at) => (at >= target && !isFolded(editor, slot) ? at : []));
  // A card further down can be scrolled to the top only if there is one below it.
  const shown = Math.max(grown, unfolded[target > 0 ? 2 : 1] ?? slots.length);
  useEffect(() => {
    if (grown > slots.length) return;
    const frame = requestAnimationFrame(() => startTransition(() => setGrown(shown + 1)));
    return () => cancelAnimationFrame(frame);
  }, [grown, shown, slots.length]);
  return shown;
}

export function PageContent(props: Props): ReactElement {
  const {editor, page, first, landing, scroll, goTo, steps} = props;
  const {t} = useTranslation('survey');
  const {slots, section, spotId, last} = page;
  const top = useRef<View>(null);
  const wanted = landing.key && editor.presentKey(landing.key);
  const target = Math.max(
    0,
    slots.findIndex(({answerKey}) => answerKey === wanted),
  );
  const shown = useShownCards(editor, page, target);
  // The first card is shown with what stands above it, unless the auditor was sent to that card.
  const fromTop = target === 0 && !landing.missing;
  useEffect(() => {
    if (fromTop) scrollToShow(scroll.current, top.current, {top: 12});
  }, [fromTop, landing, scroll]);

  return (
    // In a browser's flex column, a card that grows has all the others laid out again.
    <View ref={top} className="gap-3 web:grid web:grid-cols-1">
      <MoveNotice editor={editor} />
      {section ? (
        <>
          <RemovedSpot editor={editor} section={section} goTo={goTo} />
          {!!spotId && <SpotHeader editor={editor} section={section} spotId={spotId} goTo={goTo} />}
          <ConfirmRest editor={editor} section={section} steps={steps} />
        </>
      ) : (
        <Notice message={t('earlier.barriersHint')} />
      )}
      {slots.slice(0, shown).map((slot, index) => (
        <QuestionCard
          key={slot.answerKey}
          {...slot}
          editor={editor}
          outOfPlace={!section}
          landing={index === target ? landing : undefined}
          scroll={fromTop && index === 0 ? undefined : scroll}
        />
      ))}
      {shown > slots.length && (
        <>
          {section && last && <AddSpot editor={editor} section={section} goTo={goTo} />}
          {first && <NewerQuestions editor={editor} />}
        </>
      )}
    </View>
  );
}

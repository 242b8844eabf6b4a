import type {ValueOf} from '@audit/core';
import {useEffect, useState, type ReactElement, type RefObject} from 'react';
import type {ScrollView} from 'react-native';
import type {DraftEditor} from '@/sync';
import {QuestionCard} from '../components/QuestionCard';
import type {Landing, SurveyPage} from '../hooks/useSurveyPosition';

interface Props {
  editor: DraftEditor;
  page: SurveyPage;
  landing: Landing;
  scroll: RefObject<ScrollView | null>;
  previousValueOf: ValueOf;
}

/** Enough to fill a phone's screen. */
const FIRST_CARDS = 3;

/** Paints the cards in view first, then adds one a frame, so that a tap never waits behind the whole page. */
export function QuestionList({
  editor,
  page,
  landing,
  scroll,
  previousValueOf,
}: Props): ReactElement {
  const {category, questions, offset} = page;
  const target = Math.max(
    0,
    questions.findIndex(({key}) => key === landing.key),
  );
  const [grown, setGrown] = useState(0);
  const shown = Math.max(grown, target + FIRST_CARDS);

  useEffect(() => {
    if (grown >= questions.length) return;
    const frame = requestAnimationFrame(() => setGrown(shown + 1));
    return () => cancelAnimationFrame(frame);
  }, [grown, shown, questions.length]);

  return (
    <>
      {questions.slice(0, shown).map((question, index) => (
        <QuestionCard
          key={question.key}
          editor={editor}
          category={category}
          question={question}
          number={offset + index + 1}
          previousValue={previousValueOf(question.key)}
          landing={index === target ? landing : undefined}
          scroll={scroll}
        />
      ))}
    </>
  );
}

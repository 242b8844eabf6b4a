import {isWholeSlope, tidy, UNIT_SIZES, type Doubt, type Measure} from '@audit/core';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {measurementRemark} from '@/features/drafts/measurementRemark';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {measurementText} from '@/i18n/measurementText';
import {inUnit, takesLength} from '@/sync/drafts/measuring';
import {useCardFocus} from '../hooks/useCardFocus';
import type {Measuring} from '../hooks/useMeasurement';
import type {CardProps} from './card';

type Props = CardProps & Measuring & {measure: Measure};

/** The "9" of "900" is not yet a slip of the unit. */
const PAUSE_MS = 700;

function Doubted({
  doubt,
  measure,
  typed,
  type,
  choose,
}: Props & {doubt: Doubt}): ReactElement | null {
  const {t} = useTranslation('survey');
  const settle = useCardFocus();
  const [paused, setPaused] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [doubt.value]);
  if (!paused) return null;

  const {field, value, likelyUnit} = doubt;
  const isLength = takesLength(measure, typed) && !isWholeSlope(typed[field] ?? '');
  const unit = measure.unit === 'slope' && isLength && field !== 'amount' ? 'mm' : measure.unit;
  const measured = measurementText(t, unit, unit === 'm' ? tidy(value / UNIT_SIZES.m) : value);
  const doubted = t(`measure.doubt.${unit === 'slope' ? 'amount' : field}`, {measured});
  const likely = likelyUnit && inUnit(typed, field, likelyUnit);
  const meant = likely && `${likely.number} ${t(`measure.short.${likelyUnit}`)}`;
  const act = (change: () => void) => (): void => {
    change();
    settle();
  };
  return (
    <Notice
      live
      kind="warning"
      message={`${doubted} ${likely ? t('measure.doubt.likely', {meant}) : t('measure.doubt.check')}`}
    >
      <ButtonRow>
        {likely && (
          <Button
            kind="outline"
            label={t('measure.doubt.use', {meant})}
            onPress={act(() => (likely.change.unit ? choose(likely.change) : type(likely.change)))}
          />
        )}
        <Button
          kind="outline"
          label={t('measure.doubt.keep')}
          onPress={act(() => type({confirmed: true}))}
        />
      </ButtonRow>
    </Notice>
  );
}

/** What the measurement counts as, or why it does not count yet. */
export function MeasureRemark(props: Props): ReactElement | null {
  const {t} = useTranslation('survey');
  const {t: common} = useTranslation();
  const {editor, answerKey, measure, reading} = props;
  const answer = useDraftValue(
    editor,
    () => editor.answer(answerKey).measurement !== undefined && editor.answer(answerKey),
  );
  if (!reading) return null;
  const remark = answer && measurementRemark(t, common, measure, answer);
  if (!remark && 'doubt' in reading && reading.doubt)
    return <Doubted {...props} doubt={reading.doubt} />;
  const halfTyped = 'problem' in reading && reading.problem === 'empty' && t('measure.both');
  const text = remark ? remark.words : halfTyped;
  return text ? (
    <Text variant="label" color={remark && remark.overruled ? 'amber' : 'body'} aria-live="polite">
      {text}
    </Text>
  ) : null;
}

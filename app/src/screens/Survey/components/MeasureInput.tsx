import {readMeasurement, proposeAnswer, type Measure, type Measurement} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {TextField} from '@/components/form/TextField';
import {Text} from '@/components/Text';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {measurementText} from '@/i18n/measurementText';
import type {DraftEditor} from '@/sync';
import {useCardFocus} from '../hooks/useCardFocus';
import {useMeasurement, type MeasureField} from '../hooks/useMeasurement';
import {MeasureDrawing} from './MeasureDrawing';

interface Props {
  editor: DraftEditor;
  questionKey: string;
  measure: Measure;
}

function Proposal({
  editor,
  questionKey,
  measure,
  measurement,
}: Props & {measurement: Measurement}): ReactElement {
  const {t} = useTranslation('survey');
  const {t: common} = useTranslation();
  const settle = useCardFocus();
  const proposed = proposeAnswer(measure, measurement);
  const accepted = useDraftValue(editor, () => editor.valueOf(questionKey) === proposed);
  const answer = common(`answer.${proposed}`);
  const confirm = (): void => {
    editor.change(questionKey, {value: proposed});
    settle(answer);
  };
  return (
    <>
      <Text variant="label" aria-live="polite">
        {t('measure.proposal', {measured: measurementText(t, measure.unit, measurement), answer})}
        {measure.unit === 'mm' &&
          'doubt' in
            readMeasurement(measure, {amount: String(measurement), unit: 'mm', form: 'rise_run'}) &&
          ` ${t('measure.centimetres')}`}
      </Text>
      {!accepted && (
        <Button kind="outline" label={t('measure.confirm', {answer})} onPress={confirm} />
      )}
    </>
  );
}

export function MeasureInput(props: Props): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const {unit, guide} = props.measure;
  const {measurement, typed, problemWith, type} = useMeasurement(
    props.editor,
    props.questionKey,
    unit,
  );
  const [showGuide, setShowGuide] = useState(false);

  const field = (name: MeasureField, label: string): ReactElement => {
    const problem = problemWith(name);
    const isNumberProblem = problem === 'not_a_number' || problem === 'ambiguous_comma';
    return (
      <View className="min-w-24 flex-1">
        <TextField
          label={label}
          inputMode="decimal"
          maxLength={30}
          value={typed[name]}
          onChangeText={text => type(name, text)}
          error={
            problem && (isNumberProblem ? t(`common:number.${problem}`) : t(`measure.${problem}`))
          }
        />
      </View>
    );
  };

  return (
    <View className="gap-2 rounded-card bg-pale p-3">
      <View className="flex-row flex-wrap gap-2">
        {unit === 'slope' ? (
          <>
            {field('rise', t('measure.rise'))}
            {field('run', t('measure.run'))}
          </>
        ) : (
          field('amount', t(`measure.label.${unit}`))
        )}
      </View>
      {measurement !== undefined && <Proposal {...props} measurement={measurement} />}
      {!!guide && (
        <Button
          kind="link"
          icon="ruler"
          className="-my-2 self-end"
          label={t('measure.how')}
          expanded={showGuide}
          onPress={() => setShowGuide(!showGuide)}
        />
      )}
      {!!guide && showGuide && (
        <>
          <MeasureDrawing guide={guide} />
          <Text variant="hint">{t(`measure.guide.${guide}`)}</Text>
        </>
      )}
    </View>
  );
}

import {LENGTH_UNITS, type Measure, type MeasureField} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {TextField} from '@/components/form/TextField';
import {Text} from '@/components/Text';
import {fieldsOf, takesLength} from '@/sync/drafts/measuring';
import {SLOPE_CHOICES} from '@/sync/drafts/shape';
import {useMeasurement} from '../hooks/useMeasurement';
import type {CardProps} from './card';
import {MeasureDrawing} from './MeasureDrawing';
import {MeasureRemark} from './MeasureRemark';
import {UnitChoice} from './UnitChoice';

const MAX_TYPED = 30;

export function MeasureInput(card: CardProps & {measure: Measure}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const {measure} = card;
  const measuring = useMeasurement(card, measure);
  const {typed, reading, type, choose} = measuring;
  const [showGuide, setShowGuide] = useState(false);
  const isLength = takesLength(measure, typed);
  const inFeet = isLength && typed.unit === 'ft';

  const labelOf = (name: MeasureField, unit: string): string => {
    if (isLength) return `${t(`measure.field.${name}`)} (${unit})`;
    const form = measure.unit === 'slope' && typed.form !== 'rise_run' && typed.form;
    return t(`measure.field.${form || 'seconds'}`);
  };
  const errorAt = (name: MeasureField): string | undefined => {
    if (!reading || !('problem' in reading) || reading.field !== name) return undefined;
    const {problem} = reading;
    if (problem === 'not_a_number' || problem === 'ambiguous_comma')
      return t(`common:number.${problem}`);
    return problem === 'empty' ? undefined : t(`measure.problem.${problem}`);
  };
  const input = (
    label: string,
    value = '',
    onChangeText: (text: string) => void,
    error?: string,
  ): ReactElement => (
    <View key={label} className="min-w-24 flex-1">
      <TextField
        label={label}
        inputMode="decimal"
        maxLength={MAX_TYPED}
        value={value}
        onChangeText={onChangeText}
        error={error}
      />
    </View>
  );
  const field = (name: MeasureField): ReactElement[] => [
    input(
      labelOf(name, t(`measure.short.${typed.unit}`)),
      typed[name],
      text => type({[name]: text}),
      errorAt(name),
    ),
    ...(inFeet
      ? [
          input(labelOf(name, t('measure.short.in')), typed.inches?.[name], text =>
            type({inches: {...typed.inches, [name]: text}}),
          ),
        ]
      : []),
  ];

  return (
    <View className="gap-2 rounded-card bg-pale px-3 pb-1 pt-3">
      <View className="flex-row flex-wrap gap-2">{fieldsOf(measure, typed).flatMap(field)}</View>
      <MeasureRemark {...card} {...measuring} />
      <View className="-mt-2 flex-row flex-wrap gap-x-5">
        {measure.unit === 'slope' && (
          <UnitChoice
            title={t('measure.chooseForm')}
            choices={SLOPE_CHOICES.map(value => ({value, label: t(`measure.form.${value}`)}))}
            chosen={typed.form}
            onChoose={form => choose({form})}
          />
        )}
        {isLength && (
          <UnitChoice
            title={t('measure.chooseUnit')}
            choices={LENGTH_UNITS.map(value => ({value, label: t(`measure.unit.${value}`)}))}
            chosen={typed.unit}
            onChoose={unit => choose({unit})}
          />
        )}
        {!!measure.guide && (
          <Button
            kind="link"
            icon="ruler"
            label={t('measure.how')}
            expanded={showGuide}
            onPress={() => setShowGuide(!showGuide)}
          />
        )}
        {measure.unit === 'seconds' && <View className="h-4" />}
      </View>
      {!!measure.guide && showGuide && (
        <>
          <MeasureDrawing guide={measure.guide} />
          <Text variant="hint" className="pb-2">
            {t(`measure.guide.${measure.guide}`)}
          </Text>
        </>
      )}
    </View>
  );
}

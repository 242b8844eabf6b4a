import {isLink, readCoordinate, readCoordinatePair, type Axis, type Point} from '@audit/core';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {TextField} from '@/components/form/TextField';
import type {LocationForm} from './locationForm';

interface Props {
  control: LocationForm['control'];
  axis: Axis;
  onTyped: () => void;
  onPair: (point: Point) => void;
}

/** iOS's decimal pad has no minus sign. */
const KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export function CoordinateField({control, axis, onTyped, onPair}: Props): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const {field, fieldState} = useController({control, name: axis});

  const takePair = (text: string): void => {
    const pair = readCoordinatePair(text);
    if (pair) onPair(pair);
  };
  const problem = (): string | undefined => {
    const read = readCoordinate(field.value, axis);
    if (!fieldState.error || 'value' in read) return undefined;
    if (read.problem === 'empty') return t('form.noPosition');
    if (isLink(field.value)) return t('form.link');
    if (read.problem === 'not_a_number') return t('form.notCoordinate');
    if (read.problem === 'out_of_range') return t(`form.range.${axis}`);
    return t(`common:number.${read.problem}`);
  };

  return (
    <TextField
      ref={field.ref}
      label={t(`form.${axis}`)}
      value={field.value}
      error={problem()}
      keyboardType={KEYPAD}
      autoCorrect={false}
      maxLength={2000}
      onChangeText={text => {
        // A pair that is still being typed is split only when the field is left.
        const pasted = text.slice(0, -1) !== field.value && text !== field.value.slice(0, -1);
        field.onChange(text);
        onTyped();
        if (pasted) takePair(text);
      }}
      onBlur={() => {
        takePair(field.value);
        field.onBlur();
      }}
    />
  );
}

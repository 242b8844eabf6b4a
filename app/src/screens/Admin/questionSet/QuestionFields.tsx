import {FEATURES, LIMITS, NEEDS} from '@audit/core';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLocalize} from '@/i18n/useLanguage';
import {OneOfField, OneOrNoneField, SomeOfField, SwitchField} from '../form/choiceFields';
import {KeyField, LocalizedField} from '../form/textFields';
import {GuidanceFields, SENTENCE} from './GuidanceFields';
import {MeasureFields} from './MeasureFields';
import type {QuestionValues} from './setValues';

const WEIGHTS = ['1', '2', '3'].map(value => ({value, label: value}));

export function QuestionFields({list, index}: {list: string; index: number}): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const localize = useLocalize();
  const name = `${list}.${index}`;
  const earlier = (useFormContext().getValues(list) as QuestionValues[])
    .slice(0, index)
    .filter(({key}) => key.trim());
  const isCritical = useWatch({name: `${name}.critical`}) as boolean;
  const isFollowUp = useWatch({name: `${name}.dependsOn.questionKey`}) !== '';

  return (
    <>
      <LocalizedField name={`${name}.text`} hint={t('hint.english')} {...SENTENCE} />
      <OneOfField name={`${name}.weight`} options={WEIGHTS} />
      <SwitchField name={`${name}.critical`} hint={t('hint.critical')} />
      {isCritical && (
        <>
          <LocalizedField
            name={`${name}.barrier`}
            hint={t('hint.barrier')}
            maxLength={LIMITS.name}
          />
          <SwitchField name={`${name}.always`} hint={t('hint.always')} />
        </>
      )}
      <SomeOfField
        name={`${name}.needs`}
        options={NEEDS.map(value => ({value, label: t(`common:need.${value}`)}))}
      />
      <SomeOfField
        name={`${name}.featureTags`}
        options={FEATURES.map(value => ({value, label: t(`common:feature.${value}`)}))}
      />
      <OneOrNoneField
        name={`${name}.dependsOn.questionKey`}
        options={earlier.map(({key, text}) => ({value: key.trim(), label: localize(text) || key}))}
      />
      {isFollowUp && (
        <OneOfField
          name={`${name}.dependsOn.whenNo`}
          options={(['no', 'na'] as const).map(value => ({
            value,
            label: t(`common:answer.${value}`),
          }))}
        />
      )}
      <MeasureFields name={`${name}.measure`} />
      <GuidanceFields name={name} />
      <KeyField name={`${name}.key`} />
    </>
  );
}

import {FEATURES, LIMITS, NEEDS} from '@audit/core';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Section} from '@/components/Section';
import {useArticles} from '@/data/useArticles';
import {useLocalize} from '@/i18n/useLanguage';
import {OneOfField, OneOrNoneField, SomeOfField, SwitchField} from '../form/choiceFields';
import {KeyField, LocalizedField, PlainField} from '../form/textFields';
import {MeasureFields} from './MeasureFields';
import type {QuestionValues} from './setForm';

const SENTENCE = {multiline: true, maxLength: LIMITS.sentence};
const WEIGHTS = ['1', '2', '3'].map(value => ({value, label: value}));

export function QuestionFields({list, index}: {list: string; index: number}): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const localize = useLocalize();
  const name = `${list}.${index}`;
  const articles = useArticles().data ?? [];
  const earlier = (useFormContext().getValues(list) as QuestionValues[]).slice(0, index);
  const isFollowUp = useWatch({name: `${name}.dependsOn.questionKey`}) !== '';

  return (
    <>
      <LocalizedField name={`${name}.text`} hint={t('hint.english')} {...SENTENCE} />
      <OneOfField name={`${name}.weight`} options={WEIGHTS} />
      <SwitchField name={`${name}.critical`} hint={t('hint.critical')} />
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
      <Section banded title={t('set.guidance')} hint={t('hint.optional')}>
        <LocalizedField name={`${name}.criteria.yes`} {...SENTENCE} />
        <LocalizedField name={`${name}.criteria.partial`} {...SENTENCE} />
        <LocalizedField name={`${name}.fix`} {...SENTENCE} />
        <PlainField name={`${name}.source`} multiline maxLength={LIMITS.address} />
        <OneOrNoneField
          name={`${name}.articleId`}
          options={articles.map(({id, title}) => ({value: id, label: localize(title)}))}
        />
      </Section>
      <KeyField name={`${name}.key`} />
    </>
  );
}

import {EFFORTS, LIMITS} from '@audit/core';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Section} from '@/components/Section';
import {useArticles} from '@/data/useArticles';
import {useLocalize} from '@/i18n/useLanguage';
import {OneOfField, OneOrNoneField, SwitchField} from '../form/choiceFields';
import {LocalizedField, PlainField} from '../form/textFields';
import {inheritedBy, NONE} from './setValues';

export const SENTENCE = {multiline: true, maxLength: LIMITS.sentence};

/** What helps an auditor to answer a question, and a manager to put it right. */
export function GuidanceFields({name}: {name: string}): ReactElement {
  const {t} = useTranslation(['admin', 'result']);
  const localize = useLocalize();
  const articles = useArticles().data ?? [];
  const efforts = EFFORTS.map(value => ({value, label: t(`result:effort.${value}`)}));
  const hasEffortAnyway = !!inheritedBy((useWatch({name: `${name}.key`}) as string).trim()).effort;

  return (
    <>
      <Section banded title={t('set.guidance')} hint={t('hint.optional')}>
        {['yes', 'partial', 'no', 'na'].map(answer => (
          <LocalizedField key={answer} name={`${name}.criteria.${answer}`} {...SENTENCE} />
        ))}
        <OneOrNoneField
          name={`${name}.articleId`}
          options={articles.map(({id, title}) => ({value: id, label: localize(title)}))}
        />
      </Section>
      <Section banded title={t('set.fixing')}>
        <LocalizedField name={`${name}.fix`} {...SENTENCE} />
        <OneOfField
          name={`${name}.effort`}
          options={
            hasEffortAnyway ? efforts : [{value: NONE, label: t('set.noEffort')}, ...efforts]
          }
        />
        <SwitchField name={`${name}.hazard`} hint={t('hint.hazard')} />
        <PlainField name={`${name}.source`} multiline maxLength={LIMITS.address} />
      </Section>
    </>
  );
}

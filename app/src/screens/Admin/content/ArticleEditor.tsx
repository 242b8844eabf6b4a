import {LIMITS, type Article} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveQuestionSet} from '@/data/useQuestionSet';
import {useLocalize} from '@/i18n/useLanguage';
import {OneOfField} from '../form/choiceFields';
import {LocalizedField} from '../form/textFields';
import {Editor} from './Editor';
import {ARTICLE_RULES, postValues} from './forms';

const BASICS = 'basics';

export function ArticleEditor({item}: {item?: Article}): ReactElement {
  const {t} = useTranslation(['admin', 'home']);
  const localize = useLocalize();
  const category = item?.category ?? BASICS;
  const labels = new Map([[BASICS, t('home:learn.basics') as string]]);
  for (const {key, title} of useActiveQuestionSet().set?.categories ?? [])
    labels.set(key, localize(title));
  if (!labels.has(category)) labels.set(category, category);

  return (
    <Editor
      kind="articles"
      item={item}
      rules={ARTICLE_RULES}
      valuesOf={article => ({category: article?.category ?? BASICS, ...postValues(article)})}
      optionLabel={(name, value) => (name === 'category' ? labels.get(value) : undefined)}
    >
      <LocalizedField name="title" hint={t('hint.english')} maxLength={LIMITS.name} />
      <LocalizedField name="body" hint={t('hint.body')} multiline maxLength={LIMITS.articleBody} />
      <OneOfField
        name="category"
        options={Array.from(labels, ([value, label]) => ({value, label}))}
      />
    </Editor>
  );
}

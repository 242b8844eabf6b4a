import {LIMITS, type NewsItem} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Editor} from '../form/Editor';
import {LocalizedField} from '../form/textFields';
import {NEWS_RULES, postValues} from './forms';

export function NewsEditor({item}: {item?: NewsItem}): ReactElement {
  const {t} = useTranslation('admin');
  return (
    <Editor kind="news" id={item?.id} rules={NEWS_RULES} values={postValues(item)}>
      <LocalizedField name="title" hint={t('hint.english')} maxLength={LIMITS.name} />
      <LocalizedField name="body" multiline maxLength={LIMITS.articleBody} />
    </Editor>
  );
}

import {LIMITS, type NewsItem} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LocalizedField} from '../form/textFields';
import {Editor} from './Editor';
import {NEWS_RULES, postValues} from './forms';

export function NewsEditor({item}: {item?: NewsItem}): ReactElement {
  const {t} = useTranslation('admin');
  return (
    <Editor kind="news" item={item} rules={NEWS_RULES} valuesOf={postValues}>
      <LocalizedField name="title" hint={t('hint.english')} maxLength={LIMITS.name} />
      <LocalizedField name="body" multiline maxLength={LIMITS.articleBody} />
    </Editor>
  );
}

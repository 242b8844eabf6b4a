import {ANSWER_VALUES, needsFixing, type Category, type Question} from '@audit/core';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RadioOptions} from '@/components/form/RadioOptions';
import {Notice} from '@/components/Notice';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {useLocalize} from '@/i18n/useLanguage';
import type {DraftEditor} from '@/sync';
import {FollowUpOffer} from './FollowUpOffer';
import {SuggestionField} from './SuggestionField';

interface Props {
  editor: DraftEditor;
  category: Category;
  question: Question;
  /** Submit was blocked by this question. */
  required?: boolean;
}

export function AnswerChoice({editor, category, question, required}: Props): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const {key} = question;
  const value = useDraftValue(editor, () => editor.answer(key).value);
  const options = useMemo(
    () => ANSWER_VALUES.map(option => ({value: option, label: t(`common:answer.${option}`)})),
    [t],
  );
  const hasFollowUps = useMemo(
    () => category.questions.some(({dependsOn}) => dependsOn?.questionKey === key),
    [category, key],
  );

  return (
    <>
      {required && !value && <Notice kind="error" message={t('needsAnswer')} />}
      <RadioOptions
        label={useLocalize()(question.text)}
        options={options}
        value={value}
        onChange={chosen => editor.change(key, {value: chosen})}
      />
      {hasFollowUps && (
        <FollowUpOffer editor={editor} category={category} questionKey={key} value={value} />
      )}
      {needsFixing(value) && <SuggestionField editor={editor} question={question} />}
    </>
  );
}

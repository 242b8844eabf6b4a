import {LIMITS} from '@audit/core';
import {memo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {Button} from '@/components/Button';
import {TextField} from '@/components/form/TextField';
import {useDraftValue} from '@/features/drafts/useDraftEditor';
import {useLocalize} from '@/i18n/useLanguage';
import type {CardProps} from './card';

export const SuggestionField = memo(function SuggestionField({
  editor,
  answerKey: key,
  question: {fix},
}: CardProps): ReactElement {
  const {t} = useTranslation('survey');
  const localize = useLocalize();
  const input = useRef<TextInput>(null);
  const suggestion = useDraftValue(editor, () => editor.answer(key).suggestion ?? '');
  const write = (text: string): void => editor.change(key, {suggestion: text});

  return (
    <View>
      <TextField
        ref={input}
        multiline
        label={t('suggest')}
        maxLength={LIMITS.note}
        value={suggestion}
        onChangeText={write}
      />
      {fix && suggestion === '' && (
        <Button
          kind="link"
          icon="plus"
          className="self-end"
          label={t('useFix')}
          onPress={() => {
            write(localize(fix));
            // The button goes away, so the focus moves to the text it wrote.
            input.current?.focus();
          }}
        />
      )}
    </View>
  );
});

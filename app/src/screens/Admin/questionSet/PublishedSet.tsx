import type {ManagedQuestionSet} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useLocalize} from '@/i18n/useLanguage';
import {ConfirmedButton} from '../form/ConfirmedButton';
import {useChanges} from '../form/useChanges';
import {setTitle} from './setTitle';

export function PublishedSet({set}: {set: ManagedQuestionSet}): ReactElement {
  const {t} = useTranslation('admin');
  const localize = useLocalize();
  const {remove} = useChanges('question-sets', set.id);
  return (
    <Screen title={setTitle(t, set)}>
      <Notice message={t('set.published')} />
      <View>
        {set.categories.map(({key, title, questions}) => (
          <Disclosure
            key={key}
            title={localize(title)}
            detail={t('set.questions', {count: questions.length})}
          >
            {questions.map((question, q) => (
              <Text key={question.key}>{`${q + 1}. ${localize(question.text)}`}</Text>
            ))}
          </Disclosure>
        ))}
      </View>
      {set.status === 'earlier' && (
        <ConfirmedButton
          label={t('set.retire')}
          question={t('set.retireQuestion')}
          consequence={t('set.retiring')}
          onConfirm={remove}
        />
      )}
    </Screen>
  );
}

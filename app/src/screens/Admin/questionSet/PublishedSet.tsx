import type {ManagedQuestionSet} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useLocalize} from '@/i18n/useLanguage';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {ConfirmedButton} from '../form/ConfirmedButton';
import {useEditing} from '../saving/useEditing';
import {CopyButton} from './CopyButton';
import {setTitle} from './setTitle';

export function PublishedSet({set}: {set: ManagedQuestionSet}): ReactElement {
  const {t} = useTranslation('admin');
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const {remove} = useEditing('question-sets', set);
  const copy = (
    <CopyButton
      label={t('set.copy')}
      version={set.version ?? undefined}
      onCopied={itemId => navigation.setParams({itemId})}
    />
  );
  return (
    <Screen title={setTitle(t, set)} footer={copy}>
      <Notice message={t(set.status === 'offered' ? 'set.offered' : 'set.published')} />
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
      {(set.status === 'earlier' || set.status === 'offered') && (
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

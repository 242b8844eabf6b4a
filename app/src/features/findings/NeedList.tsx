import {fixesByNeed, type Fix} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {QuestionLine} from './QuestionLine';

export function NeedList({fixes}: {fixes: Fix[]}): ReactElement {
  const {t} = useTranslation(['result', 'common']);
  return (
    <Section banded title={t('needs.title')}>
      <View>
        {fixesByNeed(fixes).map(({need, fixes: barriers}) => (
          <Disclosure
            key={need}
            title={t(`common:need.${need}`)}
            detail={t('needs.count', {count: barriers.length})}
          >
            {barriers.map(({question, value}) => (
              <QuestionLine
                key={question.key}
                question={question}
                verdict={t(`common:answer.${value}`)}
              />
            ))}
            {barriers.length === 0 && <Text variant="hint">{t('needs.none')}</Text>}
          </Disclosure>
        ))}
      </View>
    </Section>
  );
}

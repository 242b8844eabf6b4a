import {fixesByNeed} from '@audit/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Gradually} from '@/components/Gradually';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {answerWord, placeOf} from '@/report/facts/answers';
import type {Findings} from '@/report/facts/findings';
import {keyOf} from '@/report/facts/fixes';
import {QuestionLine} from '@/features/findings/QuestionLine';
import {useWording} from '@/features/findings/useWording';

export function NeedList({findings}: {findings: Findings}): ReactElement | null {
  const wording = useWording();
  const {t, localize} = wording;
  const needs = fixesByNeed(findings.fixes).filter(({need}) => findings.verdict.needs[need]);
  if (needs.every(({fixes}) => fixes.length === 0)) return null;
  return (
    <Section banded title={t('needs.title')}>
      <View>
        {needs.map(({need, fixes}) => (
          <Disclosure
            key={need}
            title={t(`common:need.${need}`)}
            detail={t('needs.count', {count: fixes.length})}
          >
            <Gradually items={fixes} first={20}>
              {fix => (
                <QuestionLine
                  key={keyOf(fix)}
                  place={placeOf(wording, findings, fix)}
                  question={localize(fix.question.text)}
                  outcome={answerWord(wording, findings, fix)}
                />
              )}
            </Gradually>
            {fixes.length === 0 && <Text variant="hint">{t('needs.none')}</Text>}
          </Disclosure>
        ))}
      </View>
    </Section>
  );
}

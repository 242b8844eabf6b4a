import {needsFixing} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Findings} from './useAuditFindings';
import {Section} from '@/components/Section';
import {AnswerEvidence, hasEvidence} from './AnswerEvidence';
import {Gradually} from './Gradually';
import {QuestionLine} from './QuestionLine';

/** The notes, measurements and photos of the answers that need no fix. */
export function OtherEvidence({
  findings: {categories, answers, valueOf},
}: {
  findings: Findings;
}): ReactElement | null {
  const {t} = useTranslation(['result', 'common']);
  const questions = categories
    .flatMap(category => category.questions)
    .filter(({key}) => !needsFixing(valueOf(key)) && hasEvidence(answers.get(key)));
  if (questions.length === 0) return null;
  return (
    <Section banded title={t('evidence')}>
      <Gradually items={questions} first={3}>
        {question => (
          <View key={question.key} className="gap-2">
            <QuestionLine
              question={question}
              verdict={t(`common:answer.${valueOf(question.key) ?? 'na'}`)}
            />
            <AnswerEvidence question={question} answer={answers.get(question.key)} />
          </View>
        )}
      </Gradually>
    </Section>
  );
}

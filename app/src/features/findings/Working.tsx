import {scoreAudit, tallyAnswer, type Question} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Findings} from './useAuditFindings';
import {useLocalize} from '@/i18n/useLanguage';
import {Disclosure} from '@/components/Disclosure';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {QuestionLine} from './QuestionLine';

/** Every step of the score, down to each question, so that it can be checked by hand. */
export function Working({findings: {sections, valueOf}}: {findings: Findings}): ReactElement {
  const {t} = useTranslation(['result', 'common']);
  const localize = useLocalize();
  const result = scoreAudit(sections);
  const scored = result.categories.filter(({score}) => score !== null);
  const terms = scored.map(({category, score}) => `${score} × ${category.weight}`).join(' + ');
  const weights = scored.map(({category}) => category.weight).join(' + ');

  const verdictOf = ({key, weight}: Question): string => {
    const value = valueOf(key) ?? 'na';
    const answer = t(`common:answer.${value}`);
    return value === 'na'
      ? t('working.leftOut', {answer})
      : t('working.question', {answer, ...tallyAnswer(weight, value)});
  };

  return (
    <Section banded title={t('working.title')} hint={t('working.rule')}>
      <View>
        {result.categories.map(({category, earned, possible, score}) => (
          <Disclosure
            key={category.key}
            title={localize(category.title)}
            detail={
              score === null
                ? t('common:score.none')
                : t('working.category', {earned, possible, score})
            }
          >
            {category.questions.map(question => (
              <QuestionLine key={question.key} question={question} verdict={verdictOf(question)} />
            ))}
          </Disclosure>
        ))}
      </View>
      {result.overallScore !== null && (
        <View className="gap-1 rounded-card bg-pale p-3">
          <Text variant="strong">{t('working.overall')}</Text>
          <Text variant="hint" color="secondary">
            {t('working.mean')}
          </Text>
          <Text variant="hint" selectable>
            {`(${terms}) ÷ (${weights}) = ${result.weightedSum / 100} ÷ ${result.weightSum / 100} → ${result.overallScore}`}
          </Text>
        </View>
      )}
      <Text variant="meta" color="muted">
        {t('notCertificate')}
      </Text>
    </Section>
  );
}

import type {Answer, Fix} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Findings} from './useAuditFindings';
import {useLocalize} from '@/i18n/useLanguage';
import {Badge} from '@/components/Badge';
import {Card} from '@/components/Card';
import {Heading} from '@/components/Heading';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {AnswerEvidence} from './AnswerEvidence';
import {Gradually} from './Gradually';

function FixCard({
  fix,
  rank,
  answer,
}: {
  fix: Fix;
  rank: number;
  answer: Answer | undefined;
}): ReactElement {
  const {t} = useTranslation(['result', 'common']);
  const localize = useLocalize();
  const {category, question, value, gain} = fix;
  const critical = fix.urgency === 'barrier';
  const remedy = localize(question.fix ?? question.text);
  return (
    <Card className="!gap-2">
      <Heading level={3}>{`${rank}. ${remedy}`}</Heading>
      <View className="flex-row flex-wrap gap-1.5">
        {critical && <Badge tone="red" icon="warning" label={t('fixes.critical')} />}
        <Badge tone="primary" label={gain > 0 ? t('fixes.gain', {gain}) : t('fixes.smallGain')} />
        <Badge label={localize(category.title)} />
      </View>
      <Text variant="hint" color="secondary">
        {!!question.fix && `${localize(question.text)} `}
        <Text variant="label">{t(`common:answer.${value}`)}</Text>
      </Text>
      <AnswerEvidence
        question={question}
        answer={answer?.suggestion === remedy ? {...answer, suggestion: undefined} : answer}
      />
    </Card>
  );
}

export function FixList({findings: {fixes, answers}}: {findings: Findings}): ReactElement {
  const {t} = useTranslation('result');
  // No critical barrier is ever folded away.
  const first = Math.max(3, fixes.filter(fix => fix.urgency === 'barrier').length);
  return (
    <Section
      banded
      title={t('fixes.title')}
      hint={t(fixes.length > 0 ? 'fixes.hint' : 'fixes.none')}
    >
      <Gradually items={fixes} first={first}>
        {(fix, index) => (
          <FixCard
            key={fix.question.key}
            fix={fix}
            rank={index + 1}
            answer={answers.get(fix.question.key)}
          />
        )}
      </Gradually>
    </Section>
  );
}

import {
  askedIn,
  gateOf,
  worse,
  type Audience,
  type Category,
  type NeedJudgement,
  type VerdictStatus,
} from '@audit/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Disclosure} from '@/components/Disclosure';
import {Heading} from '@/components/Heading';
import {Text} from '@/components/Text';
import {Fact} from '@/features/findings/Fact';
import {useWording} from '@/features/findings/useWording';
import {answerWord, spotName} from '@/report/facts/answers';
import type {Findings} from '@/report/facts/findings';
import type {Wording} from '@/report/facts/wording';

interface Step {
  category: Category;
  status: VerdictStatus;
  text: string;
}

/** How each category's critical questions stand for one audience. */
function stepsFor(wording: Wording, findings: Findings, audience: Audience): Step[] {
  const {t, localize} = wording;
  const matters = (category: Category): boolean =>
    !!askedIn(category).get(audience)?.critical.length;
  const checked = findings.sections
    .filter(({category}) => matters(category))
    .map(section => {
      const {category, spots} = section;
      const {status, causes} = gateOf(section, audience);
      const lines = [
        t(status === 'good' ? 'verdict:working.passed' : `verdict:level.${status}`),
        spots.length > 1 &&
          t(`verdict:working.${category.spots?.rule ?? 'all'}`, {total: spots.length}),
        ...causes.map(cause => {
          const spot = spotName(wording, findings, cause);
          const answer = answerWord(wording, findings, cause);
          return `${spot && `${spot}: `}${localize(cause.question.text)} ${answer}`;
        }),
      ];
      return {category, status, text: lines.filter(Boolean).join('\n')};
    });
  const leftOut = findings.judgement.leftOut.filter(matters).map(category => ({
    category,
    status: 'unchecked' as const,
    text: t('verdict:working.leftOut'),
  }));
  return [...checked, ...leftOut];
}

function Steps({findings, audience}: {findings: Findings; audience: Audience}): ReactElement[] {
  const wording = useWording();
  return stepsFor(wording, findings, audience).map(({category, text}) => (
    <Fact key={category.key} label={wording.localize(category.title)} text={text} />
  ));
}

function scoreStep({t}: Wording, need: NeedJudgement): string {
  const {earned, possible, score, byScore} = need;
  const sum =
    score === null ? t('common:score.none') : t('working.category', {earned, possible, score});
  const why = score !== null && byScore === 'unchecked' && t('verdict:working.mostlyLeftOut');
  return [sum, t(`verdict:level.${byScore}`), why].filter(Boolean).join('\n');
}

interface Props {
  findings: Findings;
  overallScore: number | null;
}

export function VerdictWorking({findings, overallScore}: Props): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const {needs, byOverallScore} = findings.judgement;
  const forAnyone = stepsFor(wording, findings, 'anyone').map(({status}) => status);
  return (
    <View className="gap-2 pt-2">
      <Heading level={3}>{t('verdict:working.title')}</Heading>
      <Text variant="hint" color="secondary">
        {`${t('verdict:working.rule')} ${t('verdict:working.bands')}`}
      </Text>
      <View>
        {needs.map(need => (
          <Disclosure
            key={need.need}
            title={t(`verdict:visit.need.${need.need}`)}
            detail={t(`verdict:level.${need.status}`)}
          >
            <Steps findings={findings} audience={need.need} />
            <Fact label={t('verdict:working.score')} text={scoreStep(wording, need)} />
          </Disclosure>
        ))}
        {forAnyone.length > 0 && (
          <Disclosure
            title={t('verdict:working.anyone')}
            detail={t(`verdict:level.${forAnyone.reduce(worse)}`)}
          >
            <Steps findings={findings} audience="anyone" />
          </Disclosure>
        )}
      </View>
      <Fact
        label={t('working.overall')}
        text={`${overallScore ?? t('common:score.none')} · ${t(`verdict:level.${byOverallScore}`)}`}
      />
    </View>
  );
}

import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gradually} from '@/components/Gradually';
import {Section} from '@/components/Section';
import {answerWord, evidenceOf, placeOf} from '@/report/facts/answers';
import {everyFinding, type Findings} from '@/report/facts/findings';
import {keyOf, membersOf} from '@/report/facts/fixes';
import {AnswerEvidence} from './AnswerEvidence';
import {QuestionLine} from './QuestionLine';
import {useWording} from './useWording';

/** The notes, measurements and photos that no fix shows. An overruled measurement comes first. */
export function OtherEvidence({findings}: {findings: Findings}): ReactElement | null {
  const wording = useWording();
  const items = useMemo(() => {
    const inFixes = new Set(findings.fixes.flatMap(membersOf).map(keyOf));
    return findings.sections
      .flatMap(everyFinding)
      .flatMap(finding => {
        const evidence = !inFixes.has(keyOf(finding)) && evidenceOf(wording, findings, finding);
        return evidence ? {finding, evidence} : [];
      })
      .sort((a, b) => Number(b.evidence.overruled) - Number(a.evidence.overruled));
  }, [wording, findings]);

  if (items.length === 0) return null;
  return (
    <Section banded title={wording.t('evidence')}>
      <Gradually items={items} first={3}>
        {({finding, evidence}) => (
          <View key={keyOf(finding)} className="gap-2 pb-2">
            <QuestionLine
              place={placeOf(wording, findings, finding)}
              question={wording.localize(finding.question.text)}
              outcome={answerWord(wording, findings, finding)}
            />
            <AnswerEvidence findings={findings} finding={finding} evidence={evidence} />
          </View>
        )}
      </Gradually>
    </Section>
  );
}

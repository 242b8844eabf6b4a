import type {Fix} from '@audit/core';
import {clsx} from 'clsx';
import {memo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Text} from '@/components/Text';
import type {Findings} from '@/report/facts/findings';
import {describeFix} from '@/report/facts/fixes';
import {AnswerEvidence} from './AnswerEvidence';
import {QuestionLine} from './QuestionLine';
import {useWording} from './useWording';

interface Props {
  findings: Findings;
  fix: Fix;
}

export const FixCard = memo(function FixCard({findings, fix}: Props): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const [open, setOpen] = useState(false);
  const facts = describeFix(wording, findings, fix);
  const {remedy, place, buildTo} = facts;
  const barrier = fix.urgency === 'barrier';
  // What the auditor wrote or photographed is never folded away.
  const shown = open ? buildTo : buildTo.filter(({evidence}) => evidence);

  return (
    <Card className={clsx('!gap-2', barrier && '!border-red')}>
      <Text variant="label" color={barrier ? 'red' : 'primary'}>
        {place}
      </Text>
      <Text role="heading" aria-level={4} variant="strong" color="heading">
        {`${findings.fixes.indexOf(fix) + 1}. ${remedy}`}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {!!facts.effort && (
          <Badge tone={fix.effort === 'free' ? 'green' : 'grey'} label={facts.effort} />
        )}
        <Badge tone="primary" label={facts.gain} />
        {!!facts.date && <Badge icon="clock" label={facts.date} />}
      </View>
      <Text variant="hint" color="secondary">
        {!!facts.question && `${facts.question} `}
        <Text variant="label">{facts.answer}</Text>
      </Text>
      <AnswerEvidence
        findings={findings}
        finding={fix}
        evidence={facts.evidence}
        required={facts.required}
      />
      {buildTo.length > 0 && (
        <Button
          kind="link"
          icon={open ? 'up' : 'down'}
          expanded={open}
          label={t('fixes.counted', {what: t('fixes.buildTo'), total: buildTo.length})}
          about={place}
          className="-my-2"
          onPress={() => setOpen(!open)}
        />
      )}
      {shown.map(({question, ...followUp}) => (
        <View key={followUp.finding.question.key} className="gap-1 border-l-2 border-divider pl-3">
          <QuestionLine question={question} />
          <AnswerEvidence findings={findings} {...followUp} />
        </View>
      ))}
    </Card>
  );
});

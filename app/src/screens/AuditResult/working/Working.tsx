import {scoreAudit} from '@audit/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {useWording} from '@/features/findings/useWording';
import type {Findings} from '@/report/facts/findings';
import {CategoryWorking} from './CategoryWorking';
import {VerdictWorking} from './VerdictWorking';

/** Every step of the score and the verdict, down to each question, so that both can be checked by hand. */
export function Working({findings}: {findings: Findings}): ReactElement {
  const {t} = useWording();
  const {sections} = findings;
  const {categories, weightedSum, weightSum, overallScore} = scoreAudit(sections);
  const scored = categories.filter(({score}) => score !== null);
  const terms = scored.map(({category, score}) => `${score} × ${category.weight}`).join(' + ');
  const weights = scored.map(({category}) => category.weight).join(' + ');
  const pooled = sections.some(({spots}) => spots.length > 1);

  return (
    <Section
      banded
      title={t('working.title')}
      hint={pooled ? `${t('working.rule')} ${t('working.spots')}` : t('working.rule')}
    >
      <View>
        {sections.map(section => (
          <CategoryWorking key={section.category.key} section={section} />
        ))}
      </View>
      {overallScore !== null && (
        <View className="gap-1 rounded-card bg-pale p-3">
          <Text variant="strong">{t('working.overall')}</Text>
          <Text variant="hint" color="secondary">
            {t('working.mean')}
          </Text>
          <Text variant="hint" selectable>
            {`(${terms}) ÷ (${weights}) = ${weightedSum / 100} ÷ ${weightSum / 100} → ${overallScore}`}
          </Text>
        </View>
      )}
      <VerdictWorking findings={findings} overallScore={overallScore} />
      <Text variant="meta" color="muted">
        {t('notCertificate')}
      </Text>
    </Section>
  );
}

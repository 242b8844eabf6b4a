import {compareAudits, type AnswerChange} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAuditFindings, type Findings} from './useAuditFindings';
import {useLocalize} from '@/i18n/useLanguage';
import {Badge} from '@/components/Badge';
import {Heading} from '@/components/Heading';
import {Section} from '@/components/Section';
import {Skeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {Gradually} from './Gradually';
import {QuestionLine} from './QuestionLine';

function ScoreChange({
  title,
  before,
  after,
}: {
  title: string;
  before: number;
  after: number;
}): ReactElement {
  const {t} = useTranslation('result');
  const rise = after - before;
  const [sign, tone] =
    rise > 0
      ? (['+', 'green'] as const)
      : rise < 0
        ? (['−', 'red'] as const)
        : (['±', 'grey'] as const);
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text className="max-w-full">{title}</Text>
      <Badge
        tone={tone}
        label={`${t('change.fromTo', {before, after})} (${sign}${Math.abs(rise)})`}
      />
    </View>
  );
}

function AnswerChanges({
  kind,
  changes,
}: {
  kind: 'improved' | 'worsened';
  changes: AnswerChange[];
}): ReactElement | null {
  const {t} = useTranslation(['result', 'common']);
  if (changes.length === 0) return null;
  return (
    <>
      <Heading level={3} className="pt-2">
        {t(`change.${kind}`, {total: changes.length})}
      </Heading>
      <Gradually items={changes} first={5}>
        {({question, before, after}) => (
          <QuestionLine
            key={question.key}
            question={question}
            verdict={t('change.fromTo', {
              before: t(`common:answer.${before}`),
              after: t(`common:answer.${after}`),
            })}
          />
        )}
      </Gradually>
    </>
  );
}

function Comparison({earlier, findings}: {earlier: Findings; findings: Findings}): ReactElement {
  const {t} = useTranslation('result');
  const localize = useLocalize();
  const {improved, worsened, categories} = compareAudits(earlier.sections, findings.sections);
  return (
    <>
      {categories.map(
        ({category, before, after}) =>
          before !== null &&
          after !== null && (
            <ScoreChange
              key={category.key}
              title={localize(category.title)}
              before={before}
              after={after}
            />
          ),
      )}
      <AnswerChanges kind="worsened" changes={worsened} />
      <AnswerChanges kind="improved" changes={improved} />
      {improved.length + worsened.length === 0 && <Text variant="hint">{t('change.same')}</Text>}
    </>
  );
}

/** What a re-audit found changed. */
export function Changes({findings}: {findings: Findings}): ReactElement {
  const {t} = useTranslation('result');
  const {data: earlier, loading} = useAuditFindings(findings.audit.previousAuditId);
  return (
    <Section
      banded
      title={t('change.title')}
      hint={earlier || loading ? undefined : t('change.unavailable')}
    >
      {earlier ? <Comparison earlier={earlier} findings={findings} /> : loading && <Skeleton />}
    </Section>
  );
}

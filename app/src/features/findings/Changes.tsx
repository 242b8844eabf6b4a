import type {Standing} from '@audit/core';
import {Fragment, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Gradually} from '@/components/Gradually';
import {Heading} from '@/components/Heading';
import {Section} from '@/components/Section';
import {Skeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {describeChanges} from '@/report/facts/changes';
import type {Findings, FoundBy} from '@/report/facts/findings';
import {QuestionLine} from './QuestionLine';
import {useWording} from './useWording';

interface Props {
  findings: Findings;
  /** Null if nothing stood before, and undefined if what stood is not on the device. */
  before: Standing<FoundBy> | null | undefined;
  loading?: boolean;
}

/** What a re-audit found changed. */
export function Changes({findings, before, loading}: Props): ReactElement | null {
  const wording = useWording();
  const {t} = wording;
  const changes = useMemo(
    () => before && describeChanges(wording, before, findings),
    [wording, before, findings],
  );
  if (changes === null) return null;
  return (
    <Section
      banded
      title={t('change.title')}
      hint={changes || loading ? undefined : t('change.unavailable')}
    >
      {!changes && loading && <Skeleton />}
      {changes?.scores.map(({title, text, tone}, index) => (
        <View
          key={index}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3"
        >
          <Text variant={index === 0 ? 'strong' : 'body'} className="max-w-full">
            {title}
          </Text>
          <Badge tone={tone} label={text} />
        </View>
      ))}
      {!!changes?.notes.length && (
        <Text variant="hint" color="secondary">
          {changes.notes.join(' ')}
        </Text>
      )}
      {changes?.lists.map(({title, lines}) => (
        <Fragment key={title}>
          <Heading level={3} className="pt-2">
            {title}
          </Heading>
          <Gradually items={lines} first={5}>
            {({key, place, question, change}, index) => (
              <QuestionLine
                key={key}
                place={question && lines[index - 1]?.place === place ? undefined : place}
                question={question}
                outcome={change}
              />
            )}
          </Gradually>
        </Fragment>
      ))}
    </Section>
  );
}

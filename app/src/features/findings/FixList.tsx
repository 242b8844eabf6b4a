import {EFFORTS, type Effort} from '@audit/core';
import {Fragment, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/Chip';
import {Gradually} from '@/components/Gradually';
import {Heading} from '@/components/Heading';
import {Section} from '@/components/Section';
import type {Findings} from '@/report/facts/findings';
import {groupHeading, keyOf} from '@/report/facts/fixes';
import {FixCard} from './FixCard';
import {useWording} from './useWording';

/** Every critical barrier is shown at once, up to what can be drawn without a pause. */
const FIRST = {least: 3, most: 8};

export function FixList({findings}: {findings: Findings}): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const [chosen, choose] = useState<Effort>();
  const efforts = EFFORTS.map(effort => ({
    effort,
    fixes: findings.fixes.filter(fix => fix.effort === effort),
  })).filter(({fixes}) => fixes.length > 0);
  const filter = efforts.find(({effort}) => effort === chosen);
  const fixes = filter?.fixes ?? findings.fixes;
  const barriers = fixes.filter(({urgency}) => urgency === 'barrier').length;
  const first = Math.min(FIRST.most, filter ? Infinity : Math.max(FIRST.least, barriers));

  return (
    <Section
      banded
      title={t('fixes.title')}
      hint={t(fixes.length > 0 ? 'fixes.hint' : 'fixes.none')}
    >
      {efforts.length > 1 && (
        <View role="group" aria-label={t('fixes.byEffort')} className="flex-row flex-wrap gap-x-2">
          {efforts.map(({effort, fixes: {length: total}}) => (
            <Chip
              key={effort}
              label={t('fixes.counted', {what: t(`effort.${effort}`), total})}
              checked={effort === chosen}
              onPress={() => choose(effort === chosen ? undefined : effort)}
            />
          ))}
        </View>
      )}
      <Gradually key={filter?.effort} items={fixes} first={first}>
        {(fix, index) => {
          const heading = groupHeading(wording, fixes, index);
          return (
            <Fragment key={keyOf(fix)}>
              {!!heading && (
                <Heading level={3} color={fix.urgency === 'barrier' ? 'red' : 'heading'}>
                  {heading}
                </Heading>
              )}
              <FixCard findings={findings} fix={fix} />
            </Fragment>
          );
        }}
      </Gradually>
    </Section>
  );
}

import type {Challenge} from '@audit/core';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type Text as NativeText} from 'react-native';
import {announce, moveFocusTo} from '@/device/screenReader';
import {useJoin} from '@/data/useChallenges';
import {useFormat} from '@/i18n/useFormat';
import {useLocalize} from '@/i18n/useLanguage';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Problem} from '@/components/Problem';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {phaseOf} from './phase';

const PHASE_BADGES = {
  active: {tone: 'primary', icon: 'flag'},
  upcoming: {tone: 'amber', icon: 'clock'},
  ended: {tone: 'grey'},
} as const;

export function ChallengeCard({challenge, now}: {challenge: Challenge; now: number}): ReactElement {
  const {t} = useTranslation(['home', 'common']);
  const {date} = useFormat();
  const title = useLocalize()(challenge.title);
  const heading = useRef<NativeText>(null);
  const join = useJoin(challenge.id, () => {
    // The button that held the focus is gone.
    moveFocusTo(heading.current);
    announce(t('challenges.joined'));
  });
  const {goalCount, locationType, joinedAt, progress} = challenge;
  const phase = phaseOf(challenge, now);
  const reached = progress >= goalCount;
  const done = Math.min(progress, goalCount);
  const tally = t('challenges.progress', {done, count: goalCount});
  const where = locationType ? t(`common:locationType.${locationType}`) : t('challenges.anyType');

  return (
    <View className="gap-3 rounded-sheet border-2 border-divider p-4">
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={t(`challenges.phase.${phase}`)} {...PHASE_BADGES[phase]} />
        {!!joinedAt && (
          <Badge
            tone="green"
            icon={reached ? 'done' : 'check'}
            label={t(reached ? 'challenges.reached' : 'challenges.joined')}
          />
        )}
      </View>
      <View className="gap-1">
        <Heading ref={heading} level={3} variant="heading">
          {title}
        </Heading>
        <Text>{t('challenges.goal', {count: goalCount, where})}</Text>
        <Text variant="hint" color="secondary">
          {t('challenges.dates', {from: date(challenge.startsAt), to: date(challenge.endsAt)})}
        </Text>
      </View>
      {!!joinedAt && (
        <View className="gap-1.5">
          <ProgressBar
            label={`${title}: ${tally}`}
            value={done}
            max={goalCount}
            tone={reached ? 'green' : 'primary'}
          />
          <Text variant="label">{tally}</Text>
        </View>
      )}
      {!joinedAt && phase !== 'ended' && (
        <>
          <Text variant="meta" color="muted">
            {t(`challenges.counts.${phase}`)}
          </Text>
          <Problem of={join} />
          <Button
            kind="outline"
            label={t('challenges.join')}
            about={title}
            busy={join.busy}
            onPress={join.run}
          />
        </>
      )}
    </View>
  );
}

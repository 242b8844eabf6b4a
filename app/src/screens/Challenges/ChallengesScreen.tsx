import type {Challenge} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Gradually} from '@/components/Gradually';
import {ChallengeCard} from '@/features/challenges/ChallengeCard';
import {phaseOf, type Phase} from '@/features/challenges/phase';
import {EmptyState} from '@/components/EmptyState';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {useChallenges} from '@/data/useChallenges';
import {useRefreshReads} from '@/data/useResource';
import {useNow} from '@/hooks/useNow';
import type {ScreenProps} from '@/navigation/routes';

const PHASES: Phase[] = ['active', 'upcoming', 'ended'];
const SHOWN_AT_FIRST = 10;

function Group({phase, all}: {phase: Phase; all: Challenge[]}): ReactElement | null {
  const {t} = useTranslation('home');
  const now = useNow();
  const challenges = all.filter(challenge => phaseOf(challenge, now) === phase);
  if (challenges.length === 0) return null;
  if (phase === 'upcoming')
    challenges.sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  return (
    <Section title={t(`challenges.group.${phase}`)}>
      <Gradually items={challenges} first={SHOWN_AT_FIRST}>
        {challenge => <ChallengeCard key={challenge.id} challenge={challenge} now={now} />}
      </Gradually>
    </Section>
  );
}

export function ChallengesScreen({navigation}: ScreenProps<'Challenges'>): ReactElement {
  const {t} = useTranslation('home');
  return (
    <Screen title={t('challenges.title')} onRefresh={useRefreshReads()}>
      <Loaded read={useChallenges()}>
        {all =>
          all.length > 0 ? (
            PHASES.map(phase => <Group key={phase} phase={phase} all={all} />)
          ) : (
            <EmptyState
              message={t('challenges.none')}
              action={{label: t('start.action'), onPress: () => navigation.navigate('NewLocation')}}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

import type {Challenge} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Gradually} from '@/components/Gradually';
import {useChallenges} from '@/data/useChallenges';
import {useNow} from '@/hooks/useNow';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {Button} from '@/components/Button';
import {Loaded} from '@/components/Loaded';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {ChallengeCard} from './ChallengeCard';

interface Props {
  title: string;
  whenEmpty: string;
  includes(challenge: Challenge, now: number): boolean;
  banded?: boolean;
}

const SHOWN_AT_FIRST = 3;

/** Some of the challenges, with the way to all of them. */
export function ChallengeSection({title, whenEmpty, includes, banded}: Props): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const now = useNow();
  return (
    <Section title={title} banded={banded}>
      <Loaded read={useChallenges()}>
        {challenges => {
          const chosen = challenges.filter(challenge => includes(challenge, now));
          return chosen.length > 0 ? (
            <Gradually items={chosen} first={SHOWN_AT_FIRST}>
              {challenge => <ChallengeCard key={challenge.id} challenge={challenge} now={now} />}
            </Gradually>
          ) : (
            <Text variant="hint" color="secondary">
              {whenEmpty}
            </Text>
          );
        }}
      </Loaded>
      <Button
        kind="link"
        icon="flag"
        className="self-start"
        label={t('challenges.all')}
        onPress={() => navigation.navigate('Challenges')}
      />
    </Section>
  );
}

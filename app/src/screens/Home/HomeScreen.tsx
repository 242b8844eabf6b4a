import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChallengeSection} from '@/features/challenges/ChallengeSection';
import {phaseOf} from '@/features/challenges/phase';
import {DraftList} from '@/features/drafts/DraftList';
import {UnsentWork} from '@/features/outbox/UnsentWork';
import {HomeFrame} from './HomeFrame';
import {NewsPanel} from './NewsPanel';
import {StartTile} from './StartTile';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation('home');
  return (
    <HomeFrame>
      <UnsentWork />
      <DraftList />
      <NewsPanel />
      <StartTile />
      <ChallengeSection
        title={t('challenges.group.active')}
        whenEmpty={t('challenges.noneActive')}
        includes={(challenge, now) => phaseOf(challenge, now) === 'active'}
      />
    </HomeFrame>
  );
}

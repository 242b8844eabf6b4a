import type {Location, QuestionSet} from '@audit/core';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useDraftAt} from '@/features/drafts/useDrafts';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {SetupForm} from './SetupForm';
import {SetupFrame} from './SetupFrame';

interface Props {
  location: Location;
  set: QuestionSet;
}

/** Offers the location's draft, if it has one, before a new audit. */
export function ResumeOrStart({location, set}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const navigation = useAppNavigation();
  const draft = useDraftAt(location.id);
  const [afresh, setAfresh] = useState(false);
  const goAfresh = useCallback(() => setAfresh(true), []);
  if (!draft || afresh) return <SetupForm location={location} set={set} onStart={goAfresh} />;

  const resume = (): void => navigation.replace('Survey', {draftId: draft.id});
  return (
    <SetupFrame location={location} footer={<Button label={t('setup.resume')} onPress={resume} />}>
      <Notice message={t('setup.hasDraft', {answered: draft.answered, total: draft.total})}>
        <Button kind="link" label={t('setup.afresh')} onPress={goAfresh} />
      </Notice>
    </SetupFrame>
  );
}

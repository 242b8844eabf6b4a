import {defaultCategoryKeys, type Location, type QuestionSet} from '@audit/core';
import {memo, useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {useLocationRecord} from '@/data/records/useLocationRecord';
import {CategoryPicker} from '@/features/drafts/CategoryPicker';
import {spotsOf} from '@/features/drafts/earlier';
import {useDraftActions} from '@/features/drafts/useDrafts';
import {NotReady} from '@/features/readiness/NotReady';
import {useAction} from '@/hooks/useAction';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {spotsIn} from '@/sync/drafts/edits';
import {asking, type Inclusion, type Scope} from '@/sync/drafts/scope';
import {SetupFrame} from './SetupFrame';

function Start({count, begin}: {count: number; begin: () => Promise<void>}): ReactElement {
  const {t} = useTranslation('survey');
  const action = useAction(begin);
  return (
    <>
      <Problem of={action} />
      <Text variant="hint" color="secondary" aria-live="polite" className="text-center">
        {count > 0 ? t('setup.questions', {count}) : t('setup.none')}
      </Text>
      <Button label={t('setup.start')} disabled={count === 0} onPress={action.run} />
    </>
  );
}

interface Props {
  location: Location;
  set: QuestionSet;
  /** Called before the draft is made. */
  onStart: () => void;
}

export const SetupForm = memo(function SetupForm({location, set, onStart}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const navigation = useAppNavigation();
  const drafts = useDraftActions();
  // Only what the auditor changed is kept, so it holds for a question set that arrives meanwhile.
  const [changes, setChanges] = useState<Scope>(new Map());
  const scope = useMemo(
    () => new Map([...asking(defaultCategoryKeys(set, location.type)), ...changes]),
    [set, location.type, changes],
  );
  const change = useCallback(
    (key: string, inclusion: Inclusion) =>
      setChanges(before => new Map(before).set(key, inclusion)),
    [],
  );
  const standing = useLocationRecord(location.id).data?.standing;
  const spots = standing ? spotsOf(standing) : undefined;

  const begin = async (): Promise<void> => {
    onStart();
    const auditId = location.latestAuditId;
    const earlier = auditId ? {auditId, spots} : undefined;
    navigation.replace('Survey', {draftId: await drafts.start(location, set, scope, earlier)});
  };
  const count = set.categories
    .filter(({key}) => scope.get(key) === 'asked')
    .reduce(
      (sum, {key, questions, spots: repeats}) =>
        sum + questions.length * ((repeats && spotsIn({spots}, key).length) || 1),
      0,
    );

  return (
    <SetupFrame location={location} footer={<Start count={count} begin={begin} />}>
      {!!location.latestAuditId && <Notice message={t('setup.reaudit')} />}
      <NotReady locationId={location.id} />
      <Section banded title={t('setup.categories')} hint={t('setup.hint')}>
        <CategoryPicker
          categories={set.categories}
          type={location.type}
          scope={scope}
          onChange={change}
        />
      </Section>
    </SetupFrame>
  );
});

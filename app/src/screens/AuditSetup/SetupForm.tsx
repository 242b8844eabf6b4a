import {defaultCategoryKeys, type Location, type QuestionSet} from '@audit/core';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {useLocationRecord} from '@/data/records/useLocationRecord';
import {CategoryPicker} from '@/features/drafts/CategoryPicker';
import {spotsOf} from '@/features/drafts/earlier';
import {useDraftActions, useDraftAt} from '@/features/drafts/useDrafts';
import {NotReady} from '@/features/readiness/NotReady';
import {useAction} from '@/hooks/useAction';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {spotsIn} from '@/sync/drafts/edits';
import {asking, type Inclusion, type Scope} from '@/sync/drafts/scope';

export function SetupForm({location, set}: {location: Location; set: QuestionSet}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const navigation = useAppNavigation();
  const drafts = useDraftActions();
  const draft = useDraftAt(location.id);
  const [afresh, setAfresh] = useState(false);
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

  const open = (draftId: string): void => navigation.replace('Survey', {draftId});
  const begin = useAction(async () => {
    setAfresh(true);
    const auditId = location.latestAuditId;
    open(await drafts.start(location, set, scope, auditId ? {auditId, spots} : undefined));
  });
  const count = set.categories
    .filter(({key}) => scope.get(key) === 'asked')
    .reduce(
      (sum, {key, questions, spots: repeats}) =>
        sum + questions.length * ((repeats && spotsIn({spots}, key).length) || 1),
      0,
    );
  const waiting = afresh ? undefined : draft;

  return (
    <Screen
      title={t('setup.title')}
      footer={
        waiting ? (
          <Button label={t('setup.resume')} onPress={() => open(waiting.id)} />
        ) : (
          <>
            <Problem of={begin} />
            <Text variant="hint" color="secondary" aria-live="polite" className="text-center">
              {count > 0 ? t('setup.questions', {count}) : t('setup.none')}
            </Text>
            <Button label={t('setup.start')} disabled={count === 0} onPress={begin.run} />
          </>
        )
      }
    >
      <View className="gap-1">
        <Heading variant="title">{location.name}</Heading>
        <Text variant="hint" color="secondary">
          {[t(`common:locationType.${location.type}`), location.address]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {waiting ? (
        <Notice message={t('setup.hasDraft', {answered: waiting.answered, total: waiting.total})}>
          <Button kind="link" label={t('setup.afresh')} onPress={() => setAfresh(true)} />
        </Notice>
      ) : (
        <>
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
        </>
      )}
    </Screen>
  );
}

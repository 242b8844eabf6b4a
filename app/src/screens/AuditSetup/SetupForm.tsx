import {defaultCategoryKeys, selectCategories, type Location, type QuestionSet} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {CategoryPicker} from '@/features/drafts/CategoryPicker';
import {Heading} from '@/components/Heading';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {useAudit} from '@/data/useAudits';
import {useDraftActions, useDrafts} from '@/features/drafts/useDrafts';
import {useAction} from '@/hooks/useAction';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function SetupForm({location, set}: {location: Location; set: QuestionSet}): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  const navigation = useAppNavigation();
  const {start} = useDraftActions();
  const [chosen, setChosen] = useState(() => defaultCategoryKeys(set, location.type));
  const draft = useDrafts().find(open => open.location.id === location.id);
  // Fetched now, while there may still be a signal, so that the cards can show its answers.
  useAudit(location.latestAuditId);

  const open = (draftId: string): void => navigation.replace('Survey', {draftId});
  const begin = useAction(() => open(start(location, set, chosen, location.latestAuditId)));
  const count = selectCategories(set, chosen).flatMap(({questions}) => questions).length;

  return (
    <Screen
      title={t('setup.title')}
      footer={
        <>
          <Problem of={begin} />
          <Text variant="hint" color="secondary" aria-live="polite" className="text-center">
            {count > 0 ? t('setup.questions', {count}) : t('setup.none')}
          </Text>
          <Button label={t('setup.start')} disabled={count === 0} onPress={begin.run} />
        </>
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
      {draft && (
        <Notice kind="warning" message={t('setup.hasDraft')}>
          <Button kind="outline" label={t('setup.resume')} onPress={() => open(draft.id)} />
        </Notice>
      )}
      {!!location.latestAuditId && <Notice message={t('setup.reaudit')} />}
      <Section banded title={t('setup.categories')} hint={t('setup.hint')}>
        <CategoryPicker
          categories={set.categories}
          type={location.type}
          chosen={chosen}
          onChange={setChosen}
        />
      </Section>
    </Screen>
  );
}

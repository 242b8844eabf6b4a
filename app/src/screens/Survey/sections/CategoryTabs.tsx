import type {Section} from '@audit/core';
import {memo, useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDraftTally} from '@/features/drafts/useDraftEditor';
import {useLocalize} from '@/i18n/useLanguage';
import type {DraftEditor} from '@/sync';
import {Tab, TabStrip} from '../components/TabStrip';
import type {GoTo} from '../hooks/useSurveyPosition';
import {firstKeyOf, isOpen, type SurveyPage} from '../pages';

const TABS_IN_SIGHT = 5;

interface TabProps {
  editor: DraftEditor;
  selected: boolean;
  goTo: GoTo;
}

const CategoryTab = memo(function CategoryTab({
  editor,
  section,
  selected,
  goTo,
}: TabProps & {section: Section}): ReactElement {
  const {unanswered, score} = useDraftTally(editor, () => editor.categoryResult(section.category));
  return (
    <Tab
      title={useLocalize()(section.category.title)}
      unanswered={unanswered}
      score={score}
      selected={selected}
      onPress={() => goTo(firstKeyOf(section))}
    />
  );
});

function BarriersTab({
  editor,
  pages,
  selected,
  goTo,
}: TabProps & {pages: SurveyPage[]}): ReactElement {
  const {t} = useTranslation('survey');
  const slots = pages.flatMap(page => page.slots);
  return (
    <Tab
      title={t('earlier.barriers')}
      unanswered={useDraftTally(editor, () => slots.filter(slot => isOpen(editor, slot)).length)}
      selected={selected}
      onPress={() => slots[0] && goTo(slots[0].answerKey, {amongBarriers: true})}
    />
  );
}

interface Props extends Omit<TabProps, 'selected'> {
  asked: Section[];
  pages: SurveyPage[];
  current: SurveyPage | undefined;
}

export function CategoryTabs({asked, pages, current, ...shared}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const barriers = pages.filter(({section}) => !section);
  // The tabs that are out of sight are drawn after the question.
  const inSight = asked.findIndex(section => section === current?.section) + TABS_IN_SIGHT;
  const drawn = useDeferredValue(Infinity, inSight);
  return (
    <View className="bg-white">
      <TabStrip label={t('categories')}>
        {barriers.length > 0 && (
          <BarriersTab pages={barriers} selected={!current?.section} {...shared} />
        )}
        {asked.slice(0, drawn).map(section => (
          <CategoryTab
            key={section.category.key}
            section={section}
            selected={section === current?.section}
            {...shared}
          />
        ))}
      </TabStrip>
    </View>
  );
}

import type {Category, Question} from '@audit/core';
import {clsx} from 'clsx';
import {memo, useEffect, useRef, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useCategoryResult} from '@/features/drafts/useDraftEditor';
import {useLocalize} from '@/i18n/useLanguage';
import type {DraftEditor} from '@/sync';
import {scrollToShow} from '../scrollToShow';

interface Props {
  editor: DraftEditor;
  categories: Category[];
  current: Category | undefined;
  goTo: (question: Question | undefined) => void;
}

interface TabProps extends Pick<Props, 'editor' | 'goTo'> {
  category: Category;
  selected: boolean;
  strip: RefObject<ScrollView | null>;
}

const CategoryTab = memo(function CategoryTab({
  editor,
  category,
  selected,
  strip,
  goTo,
}: TabProps): ReactElement {
  const {t} = useTranslation('survey');
  const title = useLocalize()(category.title);
  const {unanswered, score} = useCategoryResult(editor, category);
  const tab = useRef<View>(null);
  useEffect(() => {
    if (selected) scrollToShow(strip.current, tab.current, {left: 40});
  }, [selected, strip]);

  const state = [
    unanswered > 0 ? t('left', {left: unanswered}) : t('complete'),
    score !== null && t('tabScore', {score}),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      ref={tab}
      role="tab"
      label={`${title}, ${state}`}
      aria-selected={selected}
      onPress={() => goTo(category.questions[0])}
      className={clsx(
        'justify-center border-b-2 px-3 py-2 !-outline-offset-2',
        selected ? 'border-primary' : 'border-transparent',
      )}
    >
      <Text variant="label" color={selected ? 'primary' : 'body'}>
        {title}
      </Text>
      <Text variant="meta" color={unanswered > 0 ? 'muted' : 'green'}>
        {state}
      </Text>
    </Touchable>
  );
});

/** Each tab shows what is left in its category, and its score so far. */
export function CategoryTabs({categories, current, ...shared}: Props): ReactElement {
  const {t} = useTranslation('survey');
  const strip = useRef<ScrollView>(null);
  return (
    <View className="border-b border-grey-tint bg-white">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label={t('categories')} className="flex-row px-2">
          {categories.map(category => (
            <CategoryTab
              key={category.key}
              category={category}
              selected={category === current}
              strip={strip}
              {...shared}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

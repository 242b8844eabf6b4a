import {clsx} from 'clsx';
import {
  createContext,
  use,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {scrollToShow} from '../scrollToShow';

const Strip = createContext<RefObject<ScrollView | null>>({current: null});

export function TabStrip({label, children}: {label: string; children: ReactNode}): ReactElement {
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="border-b border-grey-tint"
    >
      <View role="tablist" aria-label={label} className="flex-row px-2">
        <Strip value={strip}>{children}</Strip>
      </View>
    </ScrollView>
  );
}

interface TabProps {
  title: string;
  unanswered: number;
  score?: number | null;
  selected: boolean;
  onPress: () => void;
}

/** Shows what is left under it, and its score so far. */
export function Tab({title, unanswered, score = null, selected, onPress}: TabProps): ReactElement {
  const {t} = useTranslation('survey');
  const strip = use(Strip);
  const tab = useRef<View>(null);
  useEffect(() => {
    if (selected) scrollToShow(strip.current, tab.current, {left: 40});
  }, [selected, strip]);

  const left = unanswered > 0 ? t('left', {left: unanswered}) : t('complete');
  const state = score === null ? left : `${left} · ${t('tabScore', {score})}`;
  return (
    <Touchable
      ref={tab}
      role="tab"
      label={`${title}, ${state}`}
      aria-selected={selected}
      onPress={onPress}
      className={clsx(
        'max-w-64 justify-center border-b-2 px-3 py-2 !-outline-offset-2 web:[contain:content]',
        selected ? 'border-primary' : 'border-transparent',
      )}
    >
      <Text variant="label" color={selected ? 'primary' : 'body'} numberOfLines={2}>
        {title}
      </Text>
      <Text variant="meta" color={unanswered > 0 ? 'muted' : 'green'}>
        {state}
      </Text>
    </Touchable>
  );
}

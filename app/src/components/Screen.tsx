import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {clsx} from 'clsx';
import {use, type ReactElement, type ReactNode, type Ref} from 'react';
import {useWindowDimensions, View, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {textScale} from '@/device/textScale';
import {FormScroll} from './FormScroll';
import {PullToRefresh} from './PullToRefresh';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {OfflineBanner} from './OfflineBanner';

interface Props extends ScreenHeaderProps {
  /** False for a list or a map, which then fills the screen with no gutter. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Fixed above the content. */
  pinned?: ReactNode;
  /** Fixed under the content: the screen's main actions. */
  footer?: ReactNode;
  /** A grey ground with a narrower gutter, for a page of cards. */
  cards?: boolean;
  /** Lets the content be pulled down to fetch it again. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** Under this height, at the user's text size, fixed bars would leave no room for the content. */
const ROOMY = 460;

/** The frame of every screen: safe areas, header, keyboard and footer. */
export function Screen({
  scroll = true,
  scrollRef,
  pinned,
  footer,
  cards,
  onRefresh,
  children,
  ...header
}: Props): ReactElement {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const barsScroll = useWindowDimensions().height / textScale() < ROOMY && scroll;
  const actions = !!footer && (
    <View className="gap-2 border-t border-divider bg-white px-5 py-3">{footer}</View>
  );
  return (
    <View
      className="flex-1 bg-white"
      style={{
        paddingTop: top,
        paddingBottom: aboveTabBar ? 0 : bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <ScreenHeader {...header} />
      <OfflineBanner />
      {!barsScroll && pinned}
      <View className={clsx('flex-1', cards && 'bg-fill')}>
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            {barsScroll && pinned}
            <View className={clsx('pb-8 pt-3', cards ? 'gap-3 px-3' : 'gap-5 px-5')}>
              {children}
            </View>
            {barsScroll && actions}
          </FormScroll>
        ) : (
          children
        )}
      </View>
      {!barsScroll && actions}
    </View>
  );
}

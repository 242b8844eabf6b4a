import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {use, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FormScroll} from './FormScroll';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  /** False for a list or a map, which then fills the screen with no gutter. */
  scroll?: boolean;
  /** Fixed under the content: the screen's main actions. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard and footer. */
export function Screen({scroll = true, footer, children, ...header}: Props): ReactElement {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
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
      {scroll ? (
        <FormScroll>
          <View className="gap-5 px-5 pb-8 pt-3">{children}</View>
        </FormScroll>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {!!footer && <View className="gap-2 border-t border-hairline px-5 py-3">{footer}</View>}
    </View>
  );
}

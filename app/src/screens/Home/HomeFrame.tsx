import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@/components/Button';
import {FormScroll} from '@/components/FormScroll';
import {PullToRefresh} from '@/components/PullToRefresh';
import {ScreenHeader} from '@/components/ScreenHeader';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Text} from '@/components/Text';
import {useRefreshReads} from '@/data/useResource';
import {useSession} from '@/features/account/useSession';
import {useAppNavigation} from '@/navigation/useAppNavigation';

const FILLS_SCREEN = {flexGrow: 1};

/** A blue header under a white panel. Its button starts an audit without scrolling past the news. */
export function HomeFrame({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const {top, left, right} = useSafeAreaInsets();
  const sides = {paddingLeft: left, paddingRight: right};
  const refresh = useRefreshReads();
  const name = useSession().user?.displayName;
  // The screen stays mounted under the others, which are white at the top.
  const inFront = useIsFocused();

  return (
    <View className="flex-1 bg-primary" style={{paddingTop: top}}>
      {inFront && <StatusBar barStyle="light-content" />}
      {/* What a scroll past the end uncovers on iOS. */}
      <View className="absolute inset-x-0 bottom-0 h-1/2 bg-white" />
      <FormScroll
        refreshControl={<PullToRefresh onRefresh={refresh} color="white" />}
        contentContainerStyle={FILLS_SCREEN}
      >
        <View id="on-primary" className="bg-primary" style={sides}>
          <ScreenHeader root color="white" title={t('common:appName')} />
          <View className="flex-row flex-wrap items-center gap-3 px-5 pb-5">
            <Text color="white" numberOfLines={2} className="max-w-full grow">
              {t('greeting', {name})}
            </Text>
            <Button
              kind="outline"
              icon="plus"
              label={t('start.shortcut')}
              onPress={() => navigation.navigate('NewLocation')}
            />
          </View>
        </View>
        <View className="grow bg-primary">
          <View className="grow overflow-hidden rounded-t-sheet bg-white" style={sides}>
            <OfflineBanner />
            <View className="gap-6 px-5 pb-6 pt-5">{children}</View>
          </View>
        </View>
      </FormScroll>
    </View>
  );
}

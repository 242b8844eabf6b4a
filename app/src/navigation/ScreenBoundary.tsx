import {Component, Suspense, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {Skeleton} from '@/components/Skeleton';
import {i18n} from '@/i18n/i18n';

/** A screen that fails takes only itself down, and one that loads on demand shows a skeleton. */
class ScreenBoundary extends Component<{children: ReactNode}, {failed: boolean}> {
  override state = {failed: false};

  static getDerivedStateFromError(): {failed: boolean} {
    return {failed: true};
  }

  override render(): ReactNode {
    if (this.state.failed) {
      return (
        <Screen title={i18n.t('appName')}>
          <Notice kind="error" message={i18n.t('screenFailed')}>
            <Button
              kind="outline"
              label={i18n.t('retry')}
              onPress={() => this.setState({failed: false})}
            />
          </Notice>
        </Screen>
      );
    }
    const waiting = (
      <View className="px-5 pt-16">
        <Skeleton />
      </View>
    );
    return <Suspense fallback={waiting}>{this.props.children}</Suspense>;
  }
}

export function withBoundary({children}: {children: ReactNode}): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

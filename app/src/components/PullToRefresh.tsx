import {useState, type ReactElement, type ReactNode} from 'react';
import {RefreshControl, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '@/theme/tokens';

export interface PullProps {
  /** The spinner shows until this settles. */
  onRefresh(): Promise<unknown>;
  /** Of the spinner on iOS, which is drawn straight on the screen's ground. */
  color?: keyof typeof colors;
  /** A scroll view passes these two when it puts itself inside its control. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A scroll view's or a list's `refreshControl`. */
export function PullToRefresh({onRefresh, color = 'primary', ...passed}: PullProps): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      {...passed}
      colors={[colors.primary]}
      tintColor={colors[color]}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}

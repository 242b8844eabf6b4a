import {clsx} from 'clsx';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {announce} from '@/device/screenReader';
import {Icon} from './Icon';
import {Text} from './Text';
import {TONES} from './tones';

const KINDS = {
  info: {tone: 'primary', icon: 'info'},
  success: {tone: 'green', icon: 'done'},
  warning: {tone: 'amber', icon: 'warning'},
  error: {tone: 'red', icon: 'warning'},
} as const;

interface Props {
  message: string;
  kind?: keyof typeof KINDS;
  /** Spoken when it appears. Errors always are. */
  live?: boolean;
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function Notice({
  message,
  kind = 'info',
  live = kind === 'error',
  children,
}: Props): ReactElement {
  const {tone, icon} = KINDS[kind];
  // Browsers speak an alert by themselves; phones have to be told.
  useEffect(() => {
    if (live && Platform.OS !== 'web') announce(message);
  }, [live, message]);

  return (
    <View className={clsx('gap-2 rounded-card p-3', TONES[tone])}>
      <View className="flex-row gap-2">
        <Icon name={icon} color={tone} size={20} />
        <Text variant="hint" role={live ? 'alert' : undefined} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

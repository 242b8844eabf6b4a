import {useRef, useState, type ReactElement, type TouchEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {colors} from '@/theme/tokens';
import type {PullProps} from './PullToRefresh';

const PULL = 80;

/** React Native for Web draws no refresh control, so this follows the finger itself. */
export function PullToRefresh({onRefresh, style, children}: PullProps): ReactElement {
  const {t} = useTranslation();
  const startY = useRef<number | undefined>(undefined);
  const [state, setState] = useState<'idle' | 'pulled' | 'refreshing'>('idle');

  const start = ({currentTarget, target, touches}: TouchEvent<HTMLElement>): void => {
    const scroller = currentTarget.firstElementChild;
    const atTop = scroller?.contains(target as Node) && scroller.scrollTop === 0;
    startY.current = atTop && state === 'idle' ? touches[0]?.clientY : undefined;
  };
  const isPulled = ({changedTouches}: TouchEvent): boolean =>
    (changedTouches[0]?.clientY ?? 0) - (startY.current ?? Infinity) > PULL;
  const move = (event: TouchEvent): void => {
    if (startY.current !== undefined) setState(isPulled(event) ? 'pulled' : 'idle');
  };
  const end = (event: TouchEvent): void => {
    if (startY.current === undefined) return;
    const pulled = event.type === 'touchend' && isPulled(event);
    startY.current = undefined;
    setState(pulled ? 'refreshing' : 'idle');
    if (pulled) void onRefresh().finally(() => setState('idle'));
  };

  return (
    <View style={style} className="shrink grow">
      <div
        className="flex min-h-0 flex-1 flex-col *:overscroll-contain"
        onTouchStart={start}
        onTouchMove={move}
        onTouchEnd={end}
        onTouchCancel={end}
      >
        {children}
      </div>
      {state !== 'idle' && (
        <View className="absolute top-3 self-center rounded-full bg-white p-2 shadow">
          <ActivityIndicator color={colors.primary} aria-label={t('loading')} />
        </View>
      )}
    </View>
  );
}

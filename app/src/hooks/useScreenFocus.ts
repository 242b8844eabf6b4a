import {NavigationContext} from '@react-navigation/native';
import {use, useCallback, useEffect, useEffectEvent} from 'react';

// Unlike `useIsFocused`, these render nothing again when a screen is left, and work outside any screen.

/** Runs each time the user comes back to the screen. */
export function useOnReturn(task: () => void): void {
  const navigation = use(NavigationContext);
  const run = useEffectEvent(task);
  useEffect(() => navigation?.addListener('focus', () => run()), [navigation]);
}

/** Gives a way to ask, later, whether the screen is in front. */
export function useInView(): () => boolean {
  const navigation = use(NavigationContext);
  return useCallback(() => navigation?.isFocused() ?? true, [navigation]);
}

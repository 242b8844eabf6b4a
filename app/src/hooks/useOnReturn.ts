import {NavigationContext} from '@react-navigation/native';
import {use, useEffect, useEffectEvent} from 'react';

/** Runs each time the user comes back to the screen. Unlike `useIsFocused`, it renders nothing again. */
export function useOnReturn(task: () => void): void {
  const navigation = use(NavigationContext);
  const run = useEffectEvent(task);
  useEffect(() => navigation?.addListener('focus', () => run()), [navigation]);
}

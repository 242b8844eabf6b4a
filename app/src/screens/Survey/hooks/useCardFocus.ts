import {createContext, use, type RefObject} from 'react';
import type {Text} from 'react-native';
import {announce, moveFocusTo} from '@/device/screenReader';

export const CardHeading = createContext<RefObject<Text | null>>({current: null});

/** For a button that goes away when pressed: says what happened, and keeps the focus on its card. */
export function useCardFocus(): (message?: string) => void {
  const heading = use(CardHeading);
  return message => {
    moveFocusTo(heading.current);
    if (message) announce(message);
  };
}

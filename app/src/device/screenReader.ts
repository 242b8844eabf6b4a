import {AccessibilityInfo, type HostInstance} from 'react-native';
import {onceMounted} from './onceMounted';

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
}

export function moveFocusTo(element: HostInstance | null): void {
  if (element) onceMounted(() => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'));
}

/** Phones take the language from each text's `accessibilityLanguage` or from its script. */
export function declareLanguage(_tag: string): void {}

/** A phone's window has no title; the focused heading names the screen. */
export function declareTitle(_title: string): void {}

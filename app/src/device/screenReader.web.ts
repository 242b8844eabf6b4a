import type {HostInstance} from 'react-native';

const SPOKEN_FOR_MS = 5000;

// A live region must exist before its text changes, or the change is not spoken.
const region = document.createElement('div');
region.ariaLive = 'polite';
region.className = 'sr-only';
document.body.append(region);

export function announce(message: string): void {
  const line = document.createElement('p');
  line.textContent = message;
  region.append(line);
  setTimeout(() => line.remove(), SPOKEN_FOR_MS);
}

export function moveFocusTo(element: HostInstance | null): void {
  if (!(element instanceof HTMLElement)) return;
  if (element.tabIndex < 0) element.tabIndex = -1;
  element.focus({preventScroll: true});
}

export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}

export function declareTitle(title: string): void {
  document.title = title;
}

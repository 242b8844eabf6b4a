import {deviceLanguage} from '@/device/platform';
import {records} from '@/device/records';
import {showLanguage} from './i18n';
import {languageFor} from './languages';

const KEY = 'language';

export function restoreLanguage(): Promise<void> {
  return showLanguage(languageFor(records.get(KEY) ?? deviceLanguage()));
}

/** Changes every screen at once, and is remembered on this device. */
export async function chooseLanguage(tag: string): Promise<void> {
  // Stored first, since the app may be closed while the language is still loading.
  try {
    records.set(KEY, tag);
  } catch {
    // With storage full, the choice lasts until the app closes.
  }
  await showLanguage(languageFor(tag));
}

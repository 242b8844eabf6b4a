import type {ResourceLanguage} from 'i18next';
import type {Script} from '../theme/tokens';
import * as english from './locales/en';

export interface Language {
  tag: string;
  /** In the language itself, so that its speakers can find it whatever the app is showing. */
  name: string;
  script: Script;
  load(): Promise<{strings: ResourceLanguage}>;
}

export const ENGLISH: Language = {
  tag: 'en',
  name: 'English',
  script: 'latin',
  load: async () => english,
};

export const LANGUAGES: readonly Language[] = [
  ENGLISH,
  {tag: 'hi', name: 'हिन्दी', script: 'devanagari', load: () => import('./locales/hi')},
  {tag: 'ml', name: 'മലയാളം', script: 'malayalam', load: () => import('./locales/ml')},
];

export function languageFor(tag: string): Language {
  const base = tag.split('-')[0];
  return LANGUAGES.find(language => language.tag === base) ?? ENGLISH;
}

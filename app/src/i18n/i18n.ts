import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Language} from './languages';
import {strings as english} from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: {en: english},
  initAsync: false,
  // React escapes text itself.
  interpolation: {escapeValue: false},
});

let wanted: Language | undefined;

export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  const {strings} = await language.load();
  for (const [namespace, bundle] of Object.entries(strings)) {
    i18n.addResourceBundle(language.tag, namespace, bundle);
  }
  // A later choice may have loaded sooner.
  if (wanted === language) await i18n.changeLanguage(language.tag);
}

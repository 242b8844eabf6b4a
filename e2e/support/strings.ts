import {readFileSync} from 'node:fs';

export const LANGUAGE_NAMES = {en: 'English', hi: 'हिन्दी', ml: 'മലയാളം'};

/** Looks up the app's own wording, such as `survey:setup.start`, to drive it in any language. */
export function stringsIn(language: string) {
  return (name: string): string => {
    const [namespace, key] = name.split(':');
    const file = readFileSync(`app/src/i18n/locales/${language}/${namespace}.json`, 'utf8');
    return key.split('.').reduce((node, part) => node[part], JSON.parse(file));
  };
}

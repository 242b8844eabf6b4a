import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '@/i18n/languages';
import type strings from '@/i18n/locales/en/admin.json';

type Field = keyof typeof strings.field;

const PLACE_IN_SET = /^categories\.\d+\.(questions\.\d+\.)?/;
const LOCALIZED = /^(title|body|text|fix|barrier|spots\.noun|criteria\.\w+)\.(.+)$/;

/** A field's label follows from its name, so a list of problems calls it what the form calls it. */
export function useLabel(): (name: string) => string {
  const {t} = useTranslation('admin');
  return name => {
    const own = name.replace(PLACE_IN_SET, '');
    const [, field = own, tag] = LOCALIZED.exec(own) ?? [];
    const label = t(`field.${field.replaceAll('.', '_') as Field}`);
    return tag
      ? `${label} (${LANGUAGES.find(language => language.tag === tag)?.name ?? tag})`
      : label;
  };
}

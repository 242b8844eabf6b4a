import {formatFor, type Format} from './format';
import {useLanguage} from './useLanguage';

// Making an Intl formatter is slow, and every row of a list asks for one.
const formats = new Map<string, Format>();

export function useFormat(): Format {
  const {tag} = useLanguage();
  const format = formats.get(tag) ?? formatFor(tag);
  formats.set(tag, format);
  return format;
}

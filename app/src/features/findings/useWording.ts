import {useFormat} from '@/i18n/useFormat';
import {useLanguage} from '@/i18n/useLanguage';
import {wordingFor, type Wording} from '@/report/facts/wording';

const wordings = new Map<string, Wording>();

export function useWording(): Wording {
  const {tag} = useLanguage();
  const format = useFormat();
  const wording = wordings.get(tag) ?? wordingFor(tag, format);
  wordings.set(tag, wording);
  return wording;
}

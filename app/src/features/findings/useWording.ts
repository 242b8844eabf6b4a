import {useLanguage} from '@/i18n/useLanguage';
import {wordingFor, type Wording} from '@/report/facts/wording';

const wordings = new Map<string, Wording>();

export function useWording(): Wording {
  const {tag} = useLanguage();
  const wording = wordings.get(tag) ?? wordingFor(tag);
  wordings.set(tag, wording);
  return wording;
}

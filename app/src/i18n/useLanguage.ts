import {localize, type LocalizedText} from '@audit/core';
import {createContext, use, useCallback} from 'react';
import {ENGLISH, type Language} from './languages';

export const LanguageContext = createContext<Language>(ENGLISH);

export function useLanguage(): Language {
  return use(LanguageContext);
}

/** Picks the user's language from a question, article or other content, with English as the fallback. */
export function useLocalize(): (text: LocalizedText) => string {
  const {tag} = useLanguage();
  return useCallback(text => localize(text, tag), [tag]);
}

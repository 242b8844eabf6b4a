import type {LocalizedText} from '../schemas/fields';

/** The text in `language` (`ml-IN` also finds `ml`), or in English where that is missing. */
export function localize(text: LocalizedText, language: string): string {
  return text[language] || text[language.split('-')[0] ?? 'en'] || text.en;
}

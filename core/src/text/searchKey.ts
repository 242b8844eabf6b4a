import {toAsciiDigits} from './digits';

/** Each Malayalam chillu letter, and the consonant and virama that older keyboards type for it. */
const CHILLU: Record<string, string> = {
  '\u0d7a': '\u0d23\u0d4d',
  '\u0d7b': '\u0d28\u0d4d',
  '\u0d7c': '\u0d30\u0d4d',
  '\u0d7d': '\u0d32\u0d4d',
  '\u0d7e': '\u0d33\u0d4d',
  '\u0d7f': '\u0d15\u0d4d',
};

/** A form of the text for matching only: two spellings that look alike get the same key, with or without a nukta. */
export function searchKey(text: string): string {
  return toAsciiDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0d7a-\u0d7f]/g, letter => CHILLU[letter] ?? letter)
    .replace(/\p{Cf}|[\u0300-\u036f]|\u093c/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

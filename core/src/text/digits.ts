/** The zero of Arabic, Persian, the nine Indic scripts and full-width digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xff10];

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, character => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find(start => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

export type NumberProblem = 'empty' | 'not_a_number' | 'ambiguous_comma';
export type TypedNumber = {value: number} | {problem: NumberProblem};

/** Reads a number as people type it. `1,200` could be 1200 or 1.2, so it is never guessed. */
export function readNumber(typed: string): TypedNumber {
  const text = toAsciiDigits(typed)
    .trim()
    .replace('\u2212', '-')
    .replace(/(\d)\s(?=\d{3}(?!\d))/g, '$1');
  if (text === '') return {problem: 'empty'};
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(text)) return {problem: 'ambiguous_comma'};
  if (!/^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(text)) return {problem: 'not_a_number'};
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? {value} : {problem: 'not_a_number'};
}

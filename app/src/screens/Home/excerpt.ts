/** More than three lines hold on the widest phone; a screen reader reads all of it. */
const LENGTH = 400;

function flatten(body: string): string {
  return body
    .replace(/^[^\S\n]*(## |- )/gm, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Whether the excerpt holds all of the body's words. */
export function isWhole(body: string): boolean {
  return flatten(body).length <= LENGTH;
}

/** The start of a body as one paragraph, without its heading and list marks. */
export function excerptOf(body: string): string {
  const text = flatten(body);
  if (text.length <= LENGTH) return text;
  return `${text.slice(0, LENGTH).replace(/ \S*$|[\uD800-\uDBFF]$/, '')}…`;
}

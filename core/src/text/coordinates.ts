import type {Point} from '../rules/nearby';
import {readNumber, toAsciiDigits, type NumberProblem} from './digits';

export type Axis = keyof Point;
export type TypedCoordinate = {value: number} | {problem: NumberProblem | 'out_of_range'};

const AXES = {
  lat: {limit: 90, hemisphere: /^([NS])\s*|\s*([NS])$/i, label: /^lat(itude)?\s*[.:=]?\s*/i},
  lng: {
    limit: 180,
    hemisphere: /^([EW])\s*|\s*([EW])$/i,
    label: /^(lng|lon(g(itude)?)?)\s*[.:=]?\s*/i,
  },
} as const;

/** Degrees with minutes, or with minutes and seconds. */
const SEXAGESIMAL = /^(-?)(\d+)°\s*([0-5]?\d(?:[.,]\d+)?)'\s*(?:([0-5]?\d(?:[.,]\d+)?)"?)?$/;

/** Keyboards and word processors each have their own signs for degrees, minutes and seconds. */
function plain(typed: string): string {
  return toAsciiDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/\u2212/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .normalize('NFKC')
    .trim();
}

function readDegrees(text: string): TypedCoordinate {
  // A spreadsheet's scientific format.
  if (/^-?\d([.,]\d+)?e[+-]\d+$/i.test(text)) return {value: Number(text.replace(',', '.'))};
  const [, minus, ...parts] = SEXAGESIMAL.exec(text) ?? [];
  // No coordinate reaches a thousand, so its comma is always a decimal one.
  if (minus === undefined) return readNumber(text.replace(/\s*°$/, '').replace(',', '.'));
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(part =>
    Number(part?.replace(',', '.') ?? 0),
  );
  const value = Number((degrees + minutes / 60 + seconds / 3600).toFixed(9));
  return {value: minus ? -value : value};
}

/** Reads `9.98`, `-9,98`, `S 9.98°` or `9°58'48"S`, in any script's digits. */
export function readCoordinate(typed: string, axis: Axis): TypedCoordinate {
  const {limit, hemisphere, label} = AXES[axis];
  const text = plain(typed).replace(label, '');
  const read = readDegrees(text.replace(hemisphere, ''));
  if ('problem' in read) return read;
  if (Math.abs(read.value) > limit) return {problem: 'out_of_range'};
  return /^[SW]|[SW]$/i.test(text) ? {value: -Math.abs(read.value)} : read;
}

function pointOf(latitude: string, longitude: string): Point | null {
  const [lat, lng] = [readCoordinate(latitude, 'lat'), readCoordinate(longitude, 'lng')];
  return 'value' in lat && 'value' in lng ? {lat: lat.value, lng: lng.value} : null;
}

const DECIMAL = '(-?\\d+(?:\\.\\d+)?)';
const COMMA = '(?:,|%2C)(?:[ +]|%20)?';

/** A link's own pin comes before the centre of its view. */
const LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${DECIMAL}${COMMA}${DECIMAL}`,
  `/(?:place|search)/${DECIMAL}${COMMA}${DECIMAL}`,
  `(?:^geo:|/@)${DECIMAL}${COMMA}${DECIMAL}`,
  `[#&]map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'i'));

export function isLink(typed: string): boolean {
  return /https?:\/\/|^\s*geo:/i.test(typed);
}

const LONGEST_PAIR = 100;

/** Without these, `9 58` is as likely degrees and minutes. */
function isMarked(half: string): boolean {
  return /[.°\p{L}]|\d,\d/u.test(half);
}

/**
 * Reads a latitude and longitude pasted together, or a map's link. Longitude may come first if it
 * says so. Null for anything else.
 */
export function readCoordinatePair(typed: string): Point | null {
  const text = plain(typed.replace(/[()[\]]/g, ''));
  if (isLink(text)) {
    const [, lat = '', lng = ''] = LINKS.map(link => link.exec(text)).find(Boolean) ?? [];
    return pointOf(lat, lng);
  }
  if (text.length > LONGEST_PAIR) return null;

  // A bare comma is tried last, since it may be a decimal one.
  for (const separator of [/\s*;\s*|\s*,\s+/g, /\s+/g, /,/g])
    for (const {index, 0: gap} of text.matchAll(separator)) {
      const [first, second] = [text.slice(0, index), text.slice(index + gap.length)];
      if (!/;|,\s/.test(gap) && !(isMarked(first) && isMarked(second))) continue;
      const turned = /^l(ng|on)|^[EW]|[EW]$/i.test(first);
      const point = turned ? pointOf(second, first) : pointOf(first, second);
      if (point) return point;
    }
  return null;
}

/** Six decimals are about 10 cm. */
export function coordinateText(degrees: number): string {
  return degrees.toFixed(6);
}

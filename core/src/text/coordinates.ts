import type {Point} from '../rules/nearby';
import {readNumber, toAsciiDigits, type NumberProblem} from './digits';

export type Axis = keyof Point;
export type TypedCoordinate = {value: number} | {problem: NumberProblem | 'out_of_range'};

const AXES = {
  lat: {limit: 90, hemisphere: /\s*([NS])$/i},
  lng: {limit: 180, hemisphere: /\s*([EW])$/i},
} as const;

const DEGREES_MINUTES_SECONDS = /^(\d+)[°º]\s*([0-5]?\d)['′]\s*([0-5]?\d(?:\.\d+)?)["″]$/;

function readDegrees(text: string): TypedCoordinate {
  const [, degrees, minutes, seconds] = DEGREES_MINUTES_SECONDS.exec(text) ?? [];
  if (!degrees) return readNumber(text.replace(/[°º]$/, ''));
  return {value: Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600};
}

/** Reads `9.98`, `-9,98`, `9.98° S` or `9°58'48"S`, in any script's digits. */
export function readCoordinate(typed: string, axis: Axis): TypedCoordinate {
  const {limit, hemisphere} = AXES[axis];
  const text = toAsciiDigits(typed).trim();
  const read = readDegrees(text.replace(hemisphere, ''));
  if ('problem' in read) return read;
  if (Math.abs(read.value) > limit) return {problem: 'out_of_range'};
  return /[SW]$/i.test(text) ? {value: -Math.abs(read.value)} : read;
}

/** A bare comma comes last, and only beside a dot or a sign of degrees: `9,98` is one number. */
const SEPARATORS = [/;/, /,\s+/, /\s+(?=[-+\u2212\d])/, /,(?=.*[.°º])/];

/** Reads a latitude and longitude pasted together, as map apps copy them. Null for anything else. */
export function readCoordinatePair(typed: string): Point | null {
  const text = toAsciiDigits(typed)
    .replace(/[()[\]]/g, '')
    .trim();
  for (const separator of SEPARATORS) {
    const [first = '', second = '', ...rest] = text.split(separator);
    const lat = readCoordinate(first, 'lat');
    const lng = readCoordinate(second, 'lng');
    if (rest.length === 0 && 'value' in lat && 'value' in lng)
      return {lat: lat.value, lng: lng.value};
  }
  return null;
}

/** Six decimals are about 10 cm. */
export function coordinateText(degrees: number): string {
  return degrees.toFixed(6);
}

import {
  LIMITS,
  newLocationSchema,
  readCoordinate,
  readCoordinatePair,
  type ListField,
  type LocationType,
  type NewLocation,
  type Point,
  type RowFault,
} from '@audit/core';
import type {Heading} from './heading';
import {isBlank, typeNamed} from './words';

export interface Fault {
  code: RowFault;
  value?: string;
}

export type Place = Omit<NewLocation, 'id'>;

/** India with its axes exchanged lies in the Arctic, so such a position is in range, and still wrong. */
function isIndiaSwapped({lat, lng}: Point): boolean {
  return lat >= 68 && lat <= 98 && lng >= 6 && lng <= 38;
}

function readPosition(latText: string, lngText: string, oneColumn: boolean): Point | Fault {
  if (!latText || !lngText) return {code: 'no_position'};
  const value = oneColumn ? latText : `${latText}, ${lngText}`;
  const [lat, lng] = [readCoordinate(latText, 'lat'), readCoordinate(lngText, 'lng')];
  const point = oneColumn
    ? readCoordinatePair(latText)
    : 'value' in lat && 'value' in lng && {lat: lat.value, lng: lng.value};
  if (point) {
    if (point.lat === 0 && point.lng === 0) return {code: 'no_position', value};
    return isIndiaSwapped(point) ? {code: 'swapped', value} : point;
  }
  if (oneColumn) return {code: 'no_position', value};
  if ('value' in readCoordinate(lngText, 'lat') && 'value' in readCoordinate(latText, 'lng'))
    return {code: 'swapped', value};
  return 'value' in lat ? {code: 'bad_lng', value: lngText} : {code: 'bad_lat', value: latText};
}

/** A cell on one line, without the apostrophe that keeps a spreadsheet from running it. */
export function cellOf(cells: string[], {columnOf}: Heading, field: ListField): string {
  const cell = (cells[columnOf[field] ?? -1] ?? '')
    .replace(/\s+/g, ' ')
    .replace(/^'(?=[-=+@\d])/, '');
  return isBlank(cell) ? '' : cell;
}

export function readRow(
  cells: string[],
  heading: Heading,
  usualType?: LocationType,
): Place | Fault {
  const cell = (field: ListField): string => cellOf(cells, heading, field);
  if (cells.slice(heading.cells.length).some(Boolean)) return {code: 'extra_cells'};
  if (cell('name').length > LIMITS.name) return {code: 'long_name'};
  const name = newLocationSchema.shape.name.safeParse(cell('name')).data;
  if (!name) return {code: 'no_name'};
  const address = newLocationSchema.shape.address.safeParse(cell('address')).data;
  if (address === undefined) return {code: 'long_address'};
  const position = readPosition(
    cell('lat'),
    cell('lng'),
    heading.columnOf.lat === heading.columnOf.lng,
  );
  if ('code' in position) return position;
  const type = cell('type') ? typeNamed(cell('type')) : usualType;
  if (!type) return cell('type') ? {code: 'unknown_type', value: cell('type')} : {code: 'no_type'};
  return {name, type, address, ...position};
}

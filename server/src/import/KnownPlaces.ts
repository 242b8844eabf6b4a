import {DUPLICATE_METRES, metresBetween, type Point} from '@audit/core';
import {wordsOf} from './words';

type Named = Point & {name: string};

/** Wider than 30 m everywhere but at the poles. */
const CELL = {lat: 0.001, lng: 0.01};
const AROUND = [-1, 0, 1];

/** Finds the same name within 30 m in constant time, however many places share that name. */
export class KnownPlaces {
  private readonly cells = new Map<string, Point[]>();

  add(place: Named): void {
    const key = cellKey(nameKey(place), place, 0, 0);
    const {lat, lng} = place;
    const cell = this.cells.get(key);
    if (cell) cell.push({lat, lng});
    else this.cells.set(key, [{lat, lng}]);
  }

  has(place: Named): boolean {
    const name = nameKey(place);
    return AROUND.some(north =>
      AROUND.some(east =>
        this.cells
          .get(cellKey(name, place, north, east))
          ?.some(other => metresBetween(place, other) <= DUPLICATE_METRES),
      ),
    );
  }
}

function nameKey({name}: Named): string {
  return wordsOf(name).replaceAll(' ', '') || name;
}

function cellKey(name: string, {lat, lng}: Point, north: number, east: number): string {
  return `${Math.floor(lat / CELL.lat) + north} ${Math.floor(lng / CELL.lng) + east} ${name}`;
}

import type {Point} from '@audit/core';

/** At zoom 0 the world is `TILE_SIZE` wide, and each level doubles that. */
export interface Region extends Point {
  zoom: number;
}

export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;

export interface Viewport extends Region {
  bounds: [west: number, south: number, east: number, north: number];
}

export interface MapMarker extends Point {
  id: string;
  /** For a screen reader. */
  label: string;
  /** Printed on the marker, so that colour is never the only sign. */
  text: string;
  shape: 'disc' | 'square';
  fill: string;
  ink: string;
  /** Adds a red ring and an exclamation mark. */
  flagged?: boolean;
  /** A word under the marker. */
  caption?: string;
}

export interface Tiles {
  url: string;
  credit: string;
}

export interface MapViewProps {
  label: string;
  /** The map moves whenever this is a new object. In between, the user moves it freely. */
  region: Region;
  markers: readonly MapMarker[];
  /** A small dot to get one's bearings by, such as the user's position. */
  dot?: Point | null;
  /** False while another screen covers this one. */
  active: boolean;
  /** For a map that has no streets of its own. */
  tiles?: Tiles | null;
  onTilesFail?(failing: boolean): void;
  onViewport(viewport: Viewport): void;
  onMarkerPress?(id: string): void;
  onPress?(point: Point): void;
}

/** Equal for markers that look the same, so that a redraw leaves them alone. */
export function markerKey(marker: MapMarker): string {
  return JSON.stringify(marker);
}

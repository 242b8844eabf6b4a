import type {Point} from '@audit/core';
import {MAX_ZOOM, MIN_ZOOM, TILE_SIZE, type Region} from '@/device/mapTypes';

/** Where a map opens when nothing better is known. It is only ever a view, never a position. */
export const DEFAULT_REGION: Region = {lat: 21, lng: 80, zoom: 4};

export const STREET_ZOOM = 16;

/** What the bars, the buttons and the pins themselves take from the window. */
const MARGIN = {width: 110, height: 380};
const WIDEST = 480;
const LEAST_ROOM = 160;
const RADIANS = Math.PI / 180;

export function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** The closest view, up to `closest`, that shows all the points. */
export function regionAround(
  points: readonly Point[],
  window: typeof MARGIN,
  closest = STREET_ZOOM,
): Region {
  if (points.length === 0) return DEFAULT_REGION;
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const {lat, lng} of points) {
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const lat = (south + north) / 2;
  const dpPerDegree = Math.min(
    Math.max(LEAST_ROOM, Math.min(WIDEST, window.width) - MARGIN.width) / (east - west),
    (Math.max(LEAST_ROOM, window.height - MARGIN.height) * Math.cos(lat * RADIANS)) /
      (north - south),
  );
  const zoom = Math.floor(Math.log2((360 * dpPerDegree) / TILE_SIZE));
  return {lat, lng: (west + east) / 2, zoom: clampZoom(Math.min(closest, zoom))};
}

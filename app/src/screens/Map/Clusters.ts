import type {Location, Point} from '@audit/core';
import Supercluster from 'supercluster';
import {TILE_SIZE, type Viewport} from '@/device/mapTypes';

/** What one marker stands for. */
export type Group = {location: Location} | (Point & {clusterId: number; count: number});

/** Markers closer than this, in dp, would overlap. */
const RADIUS = 52;

/** Locations grouped for one zoom level. Grouping for all levels at once would stall every search. */
export class Clusters {
  private readonly index: Supercluster<{location: Location}>;
  private readonly zoom: number;

  constructor(locations: readonly Location[], zoom: number) {
    this.zoom = zoom;
    this.index = new Supercluster<{location: Location}>({
      minZoom: zoom,
      maxZoom: zoom,
      radius: RADIUS,
      extent: TILE_SIZE,
    }).load(
      locations.map(location => ({
        type: 'Feature',
        properties: {location},
        geometry: {type: 'Point', coordinates: [location.lng, location.lat]},
      })),
    );
  }

  within(bounds: Viewport['bounds']): Group[] {
    return this.index.getClusters(bounds, this.zoom).map(({properties, geometry}) => {
      if (!('cluster' in properties)) return properties;
      const [lng = 0, lat = 0] = geometry.coordinates;
      return {lat, lng, clusterId: properties.cluster_id, count: properties.point_count};
    });
  }

  members(clusterId: number): Location[] {
    return this.index.getLeaves(clusterId, Infinity).map(({properties}) => properties.location);
  }
}

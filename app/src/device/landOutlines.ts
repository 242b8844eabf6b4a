import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import landText from 'world-atlas/land-50m.json?raw';

type Ring = [lat: number, lng: number][];

/** A ring that crosses 180° is continued past it, or it would be drawn across the whole world. */
function unwrap(positions: number[][]): Ring {
  let previous = positions[0]?.[0] ?? 0;
  const ring: Ring = positions.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [lat, previous];
  });
  const westOfMap = ring.filter(([, lng]) => lng < -180).length > ring.length / 2;
  return westOfMap ? ring.map(([lat, lng]) => [lat, lng + 360]) : ring;
}

/** Natural Earth's coastlines at 1:50 million, with no political borders. For the browser only. */
export function landOutlines(): Ring[][] {
  const topology = JSON.parse(landText) as Topology<{land: GeometryCollection}>;
  return feature(topology, topology.objects.land).features.flatMap(({geometry}) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.map(rings => rings.map(unwrap)) : [],
  );
}

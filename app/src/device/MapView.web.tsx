import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {colors, TARGET} from '@/theme/tokens';
import {markerKey, MAX_ZOOM, MIN_ZOOM, type MapMarker, type MapViewProps} from './mapTypes';
import './MapView.css';

export const needsTiles: boolean = true;

/** From this zoom on, a plain grid replaces the outlines. */
const CLOSE_ZOOM = 11;

function drawMarker(marker: MapMarker, onPress: () => void): L.Marker {
  const {lat, lng, label, text, shape, fill, ink, flagged, caption} = marker;
  const body = L.DomUtil.create('span', flagged ? `${shape} flagged` : shape);
  body.textContent = text;
  if (caption) body.dataset.caption = caption;
  Object.assign(body.style, {background: fill, color: ink});
  const icon = L.divIcon({html: body, className: 'map-marker', iconSize: [TARGET, TARGET]});
  const drawn = L.marker([lat, lng], {icon});
  return drawn
    .on('add', () => drawn.getElement()?.setAttribute('aria-label', label))
    .on('click', onPress)
    .on('keydown', ({originalEvent}) => {
      if (originalEvent.key !== 'Enter' && originalEvent.key !== ' ') return;
      originalEvent.preventDefault();
      onPress();
    });
}

function addOutlines(map: L.Map): () => void {
  const grid = L.gridLayer({minZoom: CLOSE_ZOOM});
  grid.on('tileloadstart', ({tile}) => tile.classList.add('map-grid'));
  const layers = L.layerGroup([grid]).addTo(map);
  const restyle = (): void =>
    void map.getContainer().classList.toggle('map-close', map.getZoom() >= CLOSE_ZOOM);
  restyle();
  map.on('zoomend', restyle);

  const style = {color: colors.outline, weight: 0.5, fillColor: colors.pale, fillOpacity: 1};
  void import('./landOutlines').then(
    ({landOutlines}) =>
      layers.addLayer(
        L.polygon(landOutlines(), {...style, interactive: false, attribution: 'Natural Earth'}),
      ),
    // Offline before the app is stored, the pins still work on a plain ground.
    () => undefined,
  );
  return () => {
    map.off('zoomend', restyle);
    layers.remove();
  };
}

/** Leaflet over bundled outlines. Tiles are fetched only if the operator has set their address. */
export function MapView(props: MapViewProps): ReactElement {
  const {label, region, markers, dot} = props;
  const {url: tileUrl, credit = ''} = props.tiles ?? {};
  const container = useRef<HTMLDivElement>(null);
  const drawn = useRef(new Map<string, L.Marker>());
  const [map, setMap] = useState<L.Map | null>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    const made = L.map(container.current, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxBounds: L.latLngBounds([-90, -200], [90, 200]),
      zoomControl: false,
      trackResize: false,
      // Leaflet finishes a zoom animation on a timer, even after the map is gone.
      zoomAnimation: false,
    });
    made.attributionControl.setPrefix(false);
    made.on('click', ({latlng}) => latest().onPress?.(latlng.wrap()));
    made.on('moveend', () => {
      const shown = made.getBounds();
      latest().onViewport({
        ...made.getCenter().wrap(),
        zoom: made.getZoom(),
        bounds: [shown.getWest(), shown.getSouth(), shown.getEast(), shown.getNorth()],
      });
    });
    made.setView(latest().region, latest().region.zoom);
    L.control.scale({imperial: false}).addTo(made);
    // A hidden tab has no size, and must not be taken for a move.
    const resizes = new ResizeObserver(([entry]) => {
      if (entry?.contentRect.height) made.invalidateSize();
    });
    resizes.observe(container.current);
    setMap(made);
    const onMap = drawn.current;
    return () => {
      resizes.disconnect();
      onMap.clear();
      made.remove();
    };
  }, []);

  useEffect(() => void map?.setView(region, region.zoom, {animate: false}), [map, region]);

  // The outlines stay under any tiles, for when those can't be fetched.
  useEffect(() => (map ? addOutlines(map) : undefined), [map]);
  useEffect(() => {
    if (!map || !tileUrl) return;
    const pane = map.getPane('operator') ?? map.createPane('operator');
    pane.style.zIndex = '450';
    // Leaflet takes the credit as markup.
    const attribution = Object.assign(document.createElement('span'), {
      textContent: credit,
    }).innerHTML;
    const tiles = L.tileLayer(tileUrl, {pane: 'operator', maxZoom: MAX_ZOOM, attribution});
    tiles
      .on('tileerror tileload', ({type}) => latest().onTilesFail?.(type === 'tileerror'))
      .addTo(map);
    return () => void tiles.remove();
  }, [map, tileUrl, credit]);

  useEffect(() => {
    if (!map || !dot) return;
    const icon = L.divIcon({className: 'map-dot', iconSize: [12, 12]});
    const marker = L.marker(dot, {icon, interactive: false, keyboard: false, zIndexOffset: -1000});
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, dot]);

  useEffect(() => {
    if (!map) return;
    const wanted = new Map(markers.map(marker => [markerKey(marker), marker]));
    for (const [key, marker] of drawn.current) {
      if (wanted.delete(key)) continue;
      marker.remove();
      drawn.current.delete(key);
    }
    for (const [key, marker] of wanted) {
      const press = (): void => latest().onMarkerPress?.(marker.id);
      drawn.current.set(key, drawMarker(marker, press).addTo(map));
    }
  }, [map, markers]);

  return <div ref={container} role="region" aria-label={label} className="map" />;
}

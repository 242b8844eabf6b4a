import {serverSettingsSchema} from '@audit/core';
import {getting} from '@/data/resource';
import {useResource} from '@/data/useResource';
import type {Tiles} from '@/device/mapTypes';
import {needsTiles} from '@/device/MapView';

/** Tiles always carry a credit: without the operator's own, that of their server. */
function creditFor(url: string): string {
  const host = /\/\/(?:\{s\}\.)?([^/:]+)/.exec(url)?.[1] ?? '';
  return /(^|\.)openstreetmap\.\w+$/.test(host) ? '© OpenStreetMap contributors' : `© ${host}`;
}

/** Null when this map needs the operator's tiles and none are set. Undefined while that is unknown. */
export function useTiles(): Tiles | null | undefined {
  const settings = useResource(getting('/settings', serverSettingsSchema), {
    enabled: needsTiles,
  }).data;
  if (!settings) return undefined;
  const {tileUrl: url, tileAttribution} = settings;
  return url ? {url, credit: tileAttribution ?? creditFor(url)} : null;
}

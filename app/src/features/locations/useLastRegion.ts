import {useMemo} from 'react';
import {z} from 'zod';
import type {Region} from '@/device/mapTypes';
import {useAccount} from '@/data/services';

const regionSchema = z.object({lat: z.number(), lng: z.number(), zoom: z.number()});

interface LastRegion {
  read(): Region | undefined;
  write(region: Region): void;
}

/** Where this account last looked at the map. Losing it costs nothing, so failures are ignored. */
export function useLastRegion(): LastRegion {
  const {platform, store} = useAccount();
  return useMemo(() => {
    const key = `${store.prefix}mapRegion`;
    return {
      read() {
        try {
          return regionSchema.parse(JSON.parse(platform.records.get(key) ?? ''));
        } catch {
          return undefined;
        }
      },
      write({lat, lng, zoom}) {
        try {
          platform.records.set(key, JSON.stringify({lat, lng, zoom}));
        } catch {
          // Storage is full.
        }
      },
    };
  }, [platform, store]);
}

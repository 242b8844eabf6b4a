import type {Detection} from '@audit/core';
import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {openSettings} from '@/device/platform';
import type {PhotoSource} from '@/device/types';
import type {DraftEditor} from '@/sync';
import type {AddOutcome} from '@/sync/drafts/PhotoIntake';
import {useAccount} from '@/data/services';

interface PhotoActions {
  /** Call it straight from the press handler: a browser opens its picker only then. */
  add(source: PhotoSource): Promise<AddOutcome>;
  remove(photoId: string): Promise<void>;
  /** For a denied permission. Null where the app cannot open the settings. */
  openSettings: (() => void) | null;
}

/** The photos themselves are `editor.answer(key).photoIds`. */
export function usePhotoActions(editor: DraftEditor, key: string): PhotoActions {
  const {drafts} = useAccount();
  return useMemo(
    () => ({
      add: source => drafts.addPhotos(editor, key, source),
      remove: photoId => drafts.removePhoto(editor, key, photoId),
      openSettings,
    }),
    [drafts, editor, key],
  );
}

interface PhotoAnalysis {
  /** `off`: this server does not analyse photos. */
  status: 'pending' | 'done' | 'failed' | 'off';
  detections: Detection[];
  retry(): void;
}

export function usePhotoAnalysis(photoId: string): PhotoAnalysis {
  const account = useAccount();
  const {store, outbox} = account;
  const photo = useSyncExternalStore(store.photos.changed.subscribe, () => store.photo(photoId));
  const off = useSyncExternalStore(outbox.changed.subscribe, () => outbox.analysis.state === 'off');
  const waiting = off ? 'off' : 'pending';
  return {
    status: photo.analysis !== 'pending' ? photo.analysis : photo.refusal ? 'failed' : waiting,
    detections: photo.detections,
    retry: useCallback(() => account.retryAnalysis(photoId), [account, photoId]),
  };
}

/** All that was detected in these photos. */
export function useDetections(photoIds: readonly string[]): Detection[] {
  const {store} = useAccount();
  const detections = (): Detection[] => photoIds.flatMap(id => store.photo(id).detections);
  useSyncExternalStore(store.photos.changed.subscribe, () => detections().length);
  return detections();
}

interface ShownPhoto {
  /** Spread into `Picture`. */
  source: {uri: string; headers?: Record<string, string>} | undefined;
  loading: boolean;
  /** The photo belongs to a draft or an unsent audit, and its file is gone. */
  missing: boolean;
}

/** Well under the life of an access token. */
const HEADERS_FRESH_MS = 60_000;

/** The device's own file while it has one, and otherwise the server's copy. */
export function usePhotoSource(photoId: string, size: 'full' | 'thumbnail' = 'full'): ShownPhoto {
  const account = useAccount();
  const {store, platform, api, userId} = account;
  const held = useSyncExternalStore(account.submitted.subscribe, () => account.holdsPhoto(photoId));
  const file = useQuery({
    queryKey: ['file', userId, photoId],
    enabled: held,
    gcTime: 0,
    staleTime: Infinity,
    queryFn: () => platform.files.displayUri(store.photoPath(photoId)),
  });
  const {data: headers, isPending} = useQuery({
    queryKey: ['server', 'headers', userId],
    enabled: !held,
    staleTime: HEADERS_FRESH_MS,
    gcTime: 0,
    queryFn: () => api.freshHeaders(),
  });

  if (held) {
    const source = file.data ? {uri: file.data} : undefined;
    return {source, loading: file.isPending, missing: !source && !file.isPending};
  }
  const uri = `${api.serverUrl}/photos/${photoId}${size === 'thumbnail' ? '?size=thumb' : ''}`;
  return {source: headers && {uri, headers}, loading: isPending, missing: false};
}

import {fromByteArray} from 'base64-js';
import {z} from 'zod';
import {isRefusal} from '../api/ApiError';
import {printablePhoto} from './printablePhoto';
import type {Account} from '../sync/Account';
import {everyFinding, type Findings} from './facts/findings';
import {membersOf} from './facts/fixes';
import type {PrintedPhoto} from './Report';

/** In base64, so 6 MB of JPEG: with its fonts and text, a report stays under 8 MB. */
const ROOM = 8_000_000;
/** A stored photo takes about 8 MB while it is decoded. */
const AT_ONCE = 3;
const TIMEOUT_MS = 8000;

/** Those of the most urgent fixes first, since the last may find no room. */
export function photoIdsIn(findings: Findings): string[] {
  const ordered = [
    ...findings.fixes.flatMap(membersOf),
    ...findings.sections.flatMap(everyFinding),
  ];
  return [...new Set(ordered.flatMap(finding => findings.answerTo(finding)?.photoIds ?? []))];
}

/** Each photo from the device's own file, or else as the server's thumbnail while the server answers. */
export async function loadPhotos(
  {api, platform, store}: Account,
  ids: readonly string[],
): Promise<Map<string, PrintedPhoto>> {
  let reachable = true;
  const fetchThumbnail = async (id: string): Promise<string> => {
    const bytes = await api
      .request({
        path: `/photos/${id}`,
        query: {size: 'thumb'},
        responseType: 'arraybuffer',
        schema: z.instanceof(ArrayBuffer),
        timeoutMs: TIMEOUT_MS,
      })
      .catch((error: unknown) => {
        if (!isRefusal(error)) reachable = false;
        throw error;
      });
    return fromByteArray(new Uint8Array(bytes));
  };
  const load = async (id: string): Promise<string | undefined> => {
    const file = await platform.files.uploadPart(store.photoPath(id));
    if (file) return printablePhoto(file);
    return reachable ? fetchThumbnail(id) : undefined;
  };

  const photos = new Map<string, PrintedPhoto>(ids.map(id => [id, {missing: 'noRoom'}]));
  let room = ROOM;
  for (let start = 0; start < ids.length && room > 0; start += AT_ONCE) {
    const batch = ids.slice(start, start + AT_ONCE);
    const jpegs = await Promise.all(batch.map(id => load(id).catch(() => undefined)));
    batch.forEach((id, index) => {
      const jpeg = jpegs[index];
      room -= jpeg?.length ?? 0;
      if (!jpeg) photos.set(id, {missing: 'absent'});
      else if (room >= 0) photos.set(id, {jpeg});
    });
  }
  return photos;
}

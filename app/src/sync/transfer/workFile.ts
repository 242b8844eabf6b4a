import {idSchema, questionSetSchema, type QuestionSet} from '@audit/core';
import {strFromU8, strToU8} from 'fflate';
import {z} from 'zod';
import type {PickedDocument} from '../../device/types';
import type {Account} from '../Account';
import {byStamp} from '../Clock';
import {setRefOf} from '../drafts/QuestionSets';
import {auditShape} from '../kinds/audit/record';
import {locationKind, type StoredLocation} from '../kinds/location';
import {photoIdsOf} from '../photoProgress';
import type {Stamp} from '../stamp';
import type {Shape} from '../stored/shape';
import {ArchiveWriter, MAX_FILE_BYTES, readArchive} from './archive';
import {
  forTravel,
  renamePhotos,
  stampOf,
  takeWork,
  type Taken,
  type Unsent,
  type Work,
} from './work';
import {WorkFileError} from './WorkFileError';

const FORMAT = 1;
const MANIFEST = 'work.json';
/** The rest of a file is for its answers, its questions and the zip's own records. */
const PHOTO_BYTES_PER_FILE = 0.8 * MAX_FILE_BYTES;

/** Records are carried as the device stores them, so that a later release upgrades them alike. */
const manifestSchema = z.object({
  userId: z.string(),
  locations: z.array(z.string()),
  audits: z.array(z.object({record: z.string(), setId: z.string().optional()})),
  sets: z.array(questionSetSchema),
});

export interface WorkFile {
  bytes: Uint8Array<ArrayBuffer>;
  /** The drafts and audits that did not fit. Pass them to `saveWork` for the next file. */
  leftIds: string[];
}

function photoEntry(id: string): string {
  return `photos/${id}.jpg`;
}

function restamped(audit: Unsent, move: (stamp: Stamp) => Stamp): Unsent {
  return audit.stage === 'draft'
    ? {...audit, started: move(audit.started), edited: move(audit.edited)}
    : {...audit, queued: move(audit.queued)};
}

async function photoBytesOf({store, platform}: Account, audit: Unsent): Promise<number> {
  let total = 0;
  for (const id of photoIdsOf(audit))
    total += (await platform.files.uploadPart(store.photoPath(id)))?.size ?? 0;
  return total;
}

/** Packs the drafts and everything unsent, oldest first, or else `onlyIds`. The work also stays here. */
export async function saveWork(account: Account, onlyIds?: readonly string[]): Promise<WorkFile> {
  const {store, platform, clock, userId} = account;
  store.reload();
  const waiting = store.audits
    .all()
    .flatMap(audit =>
      audit.stage !== 'sent' && (onlyIds?.includes(audit.id) ?? true) ? audit : [],
    )
    .sort((a, b) => byStamp(stampOf(a), stampOf(b)));

  const archive = new ArchiveWriter();
  const sets = new Map<string, QuestionSet>();
  const audits: z.infer<typeof manifestSchema>['audits'] = [];
  const leftIds: string[] = [];
  let room = PHOTO_BYTES_PER_FILE;
  for (const audit of waiting) {
    const size = await photoBytesOf(account, audit);
    if (size > room) {
      leftIds.push(audit.id);
      continue;
    }
    room -= size;
    for (const id of photoIdsOf(audit)) {
      const bytes = await platform.files.read(store.photoPath(id));
      if (bytes) archive.add(photoEntry(id), bytes);
    }
    const set = await account.sets.carried(setRefOf(audit));
    if (set) sets.set(set.id, set);
    const record = auditShape.encode(restamped(forTravel(audit), stamp => clock.outgoing(stamp)));
    audits.push({record, setId: set?.id});
  }

  const locations = store.locations
    .all()
    .filter(({receipt}) => !receipt)
    .map(({location, queued, lost}) => ({location, queued: clock.outgoing(queued), lost}))
    .map(record => locationKind.shape.encode(record));
  const manifest = {format: FORMAT, userId, locations, audits, sets: [...sets.values()]};
  archive.add(MANIFEST, strToU8(JSON.stringify(manifest)));
  const bytes = archive.finish();
  if (bytes.length > MAX_FILE_BYTES || (leftIds.length > 0 && audits.length === 0))
    throw new WorkFileError('too_large');
  return {bytes, leftIds};
}

/** The checksums have held, so a record that cannot be read is in a format yet to come. */
function decoded<Value>(shape: Shape<Value>, text: string): Value {
  const value = shape.decode(text);
  if (value === undefined) throw new WorkFileError('newer');
  return value;
}

function workIn(entries: Map<string, Uint8Array>, {userId, clock, platform}: Account): Work {
  const json: unknown = JSON.parse(strFromU8(entries.get(MANIFEST) ?? new Uint8Array()));
  if (z.object({format: z.int()}).parse(json).format > FORMAT) throw new WorkFileError('newer');
  const manifest = manifestSchema.parse(json);
  if (manifest.userId !== userId) throw new WorkFileError('other_account');

  const locations = manifest.locations.map((text): StoredLocation => {
    const {location, queued, lost} = decoded(locationKind.shape, text);
    idSchema.parse(location.id);
    return {location, queued: clock.incoming(queued), lost};
  });
  const carriedAs = new Map<string, string>();
  const audits = manifest.audits.map(({record, setId}) => {
    const audit = decoded(auditShape, record);
    if (audit.stage === 'sent') throw new WorkFileError('damaged');
    // Ids become keys and file names.
    for (const id of [audit.id, ...photoIdsOf(audit)]) idSchema.parse(id);
    const arrived = renamePhotos(forTravel(audit), id => {
      // Deleting a draft deletes its uploads, so the two devices' drafts must share none.
      const here = audit.stage === 'draft' ? platform.newId() : id;
      carriedAs.set(here, photoEntry(id));
      return here;
    });
    const set = manifest.sets.find(({id}) => id === setId);
    return {audit: restamped(arrived, stamp => clock.incoming(stamp)), set};
  });
  const photo: Work['photo'] = id => Promise.resolve(entries.get(carriedAs.get(id) ?? '') ?? null);
  return {locations, audits, photo};
}

/** Adds a file's work to the account and starts sending it. Rejects with a `WorkFileError` or a `WorkError`. */
export async function openWork(
  account: Account,
  file: Pick<PickedDocument, 'size' | 'bytes'>,
): Promise<Taken> {
  if (file.size > MAX_FILE_BYTES) throw new WorkFileError('too_large');
  let work: Work;
  try {
    work = workIn(await readArchive(await file.bytes(), account.platform.time), account);
  } catch (cause) {
    throw cause instanceof WorkFileError ? cause : new WorkFileError('damaged', cause);
  }
  return takeWork(account, work);
}

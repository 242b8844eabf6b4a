import {strFromU8, strToU8, unzipSync, Zip, ZipPassThrough, type UnzipFileInfo} from 'fflate';
import {z} from 'zod';
import type {Time} from '../platform';
import {WorkFileError} from './WorkFileError';

/** A file is held in memory whole, on a phone too. */
export const MAX_FILE_MEGABYTES = 200;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_ENTRIES = 50_000;
/** fflate does not check a zip's own CRCs when it reads, so they are listed in an entry too. */
const CHECKSUMS = 'work-checksums.json';
/** A zip cannot hold a date before 1980, which a device's clock may give. */
const ENTRY_DATE = '2020-01-01T12:00';
const BYTES_BETWEEN_PAUSES = 2 * 1024 * 1024;

const checksumsSchema = z.record(z.string(), z.number());

/** Writes a zip an entry at a time. Nothing is compressed, since photos are already. */
export class ArchiveWriter {
  private readonly pieces: Uint8Array[] = [];
  private readonly checksums: Record<string, number> = {};
  private readonly zip = new Zip((error, piece) => {
    if (error) throw error;
    this.pieces.push(piece);
  });

  add(name: string, bytes: Uint8Array): void {
    const entry = Object.assign(new ZipPassThrough(name), {mtime: ENTRY_DATE});
    this.zip.add(entry);
    entry.push(bytes, true);
    this.checksums[name] = entry.crc;
  }

  finish(): Uint8Array<ArrayBuffer> {
    this.add(CHECKSUMS, strToU8(JSON.stringify(this.checksums)));
    this.zip.end();
    const whole = new Uint8Array(this.pieces.reduce((sum, {length}) => sum + length, 0));
    let at = 0;
    for (const piece of this.pieces) {
      whole.set(piece, at);
      at += piece.length;
    }
    return whole;
  }
}

function checksumOf(bytes: Uint8Array): number {
  const entry = Object.assign(new ZipPassThrough(''), {ondata: () => undefined});
  entry.push(bytes, true);
  return entry.crc;
}

function unzip(bytes: Uint8Array): Record<string, Uint8Array> {
  if (strFromU8(bytes.subarray(0, 2), true) !== 'PK') throw new WorkFileError('not_work');
  let [total, count] = [0, 0];
  const filter = ({size, originalSize}: UnzipFileInfo): boolean => {
    total += Math.max(size, originalSize);
    if (total > MAX_FILE_BYTES || ++count > MAX_ENTRIES) throw new WorkFileError('too_large');
    return true;
  };
  return unzipSync(bytes, {filter});
}

/** The entries that were written, each proved whole. Throws if any is missing or changed. */
export async function readArchive(bytes: Uint8Array, time: Time): Promise<Map<string, Uint8Array>> {
  const found = unzip(bytes);
  // Safari unpacks a download, and packing it again puts everything in a folder.
  const listed = Object.keys(found).find(name => `/${name}`.endsWith(`/${CHECKSUMS}`));
  if (!listed) throw new WorkFileError('not_work');
  const folder = listed.slice(0, -CHECKSUMS.length);
  const checksums = checksumsSchema.parse(JSON.parse(strFromU8(found[listed] ?? bytes)));

  const entries = new Map<string, Uint8Array>();
  let sincePause = 0;
  for (const [name, checksum] of Object.entries(checksums)) {
    const entry = found[folder + name];
    if (!entry || checksumOf(entry) !== checksum) throw new WorkFileError('damaged');
    entries.set(name, entry);
    sincePause += entry.length;
    if (sincePause < BYTES_BETWEEN_PAUSES) continue;
    sincePause = 0;
    await new Promise<void>(resume => time.after(0, resume));
  }
  return entries;
}

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const TEXT_CHUNKS = new Set(['tEXt', 'zTXt', 'iTXt'].map(type => Buffer.from(type).readUInt32BE()));
/** A chunk's length, type and checksum. */
const CHUNK_FRAME = 12;

/**
 * Cuts a PNG's text chunks out, in place, and leaves any other file alone. The decoder inflates
 * them all just to read the header, has no option against it, and takes 500 MB for 66 kB of them.
 */
export function withoutPngText(file: Buffer): Buffer {
  if (!file.subarray(0, SIGNATURE.length).equals(SIGNATURE)) return file;
  let kept = SIGNATURE.length;
  let start = kept;
  while (start + CHUNK_FRAME <= file.length) {
    const end = Math.min(start + CHUNK_FRAME + file.readUInt32BE(start), file.length);
    if (!TEXT_CHUNKS.has(file.readUInt32BE(start + 4))) {
      if (kept < start) file.copyWithin(kept, start, end);
      kept += end - start;
    }
    start = end;
  }
  return file.subarray(0, kept);
}

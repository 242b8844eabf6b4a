const START_OF_IMAGE = '\xff\xd8';
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
const [FIRST_APPLICATION, LAST_APPLICATION] = [0xe0, 0xef];

/** The JFIF header, the colour profile and Adobe's colour transform: decoders need these. */
const NEEDED = new Set([0xe0, 0xe2, 0xee]);

function isMetadata(marker: number): boolean {
  const isApplication = marker >= FIRST_APPLICATION && marker <= LAST_APPLICATION;
  return marker === COMMENT || (isApplication && !NEEDED.has(marker));
}

/**
 * Drops EXIF, XMP, IPTC and comments from a base64 JPEG, and leaves its pixels alone.
 * The orientation tag goes too, so the pixels must be upright already. Throws if it is no JPEG.
 */
export function withoutMetadata(base64: string): string {
  // Android breaks base64 into lines.
  const bytes = atob(base64.replace(/\s/g, ''));
  if (!bytes.startsWith(START_OF_IMAGE)) throw new Error('The picture is not a JPEG');

  let kept = START_OF_IMAGE;
  let at = START_OF_IMAGE.length;
  while (bytes[at] === '\xff') {
    const marker = bytes.charCodeAt(at + 1);
    if (marker === START_OF_SCAN) return btoa(kept + bytes.slice(at));
    const end = at + 2 + bytes.charCodeAt(at + 2) * 256 + bytes.charCodeAt(at + 3);
    if (!isMetadata(marker)) kept += bytes.slice(at, end);
    at = end;
  }
  throw new Error('The JPEG is damaged');
}

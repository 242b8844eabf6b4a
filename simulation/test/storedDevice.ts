import {readFileSync} from 'node:fs';

interface Stored {
  userId: string;
  files: string[];
  records: Record<string, unknown>;
}

const SET_ID = '15b241d1-3ac0-4fda-8bc3-438777385f4a';

/**
 * A device as format 1 left it, handed to `userId`: a draft, and audits that are queued, partly
 * sent, refused and sent. The file is never edited: a new format gets a file of its own.
 */
export function storedDevice(
  userId: string,
  setId = SET_ID,
): {files: string[]; records: [string, string][]} {
  const text = readFileSync(new URL('format-1.json', import.meta.url), 'utf8');
  const {files, records}: Stored = JSON.parse(
    text.replaceAll(JSON.parse(text).userId, userId).replaceAll(SET_ID, setId),
  );
  return {
    files,
    records: Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
  };
}

import {readFileSync} from 'node:fs';

interface Stored {
  userId: string;
  files: string[];
  records: Record<string, unknown>;
}

/**
 * A device as format 1 left it, handed to `userId`: a draft, and audits that are queued, partly
 * sent, refused and sent. The file is never edited: a new format gets a file of its own.
 */
export function storedDevice(userId: string): {files: string[]; records: [string, string][]} {
  const text = readFileSync(new URL('format-1.json', import.meta.url), 'utf8');
  const {files, records}: Stored = JSON.parse(text.replaceAll(JSON.parse(text).userId, userId));
  return {
    files,
    records: Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
  };
}

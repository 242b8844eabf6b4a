import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';

export type Environment = Record<string, string>;

export interface Storage {
  /** The settings that point a server at this storage. */
  environment: Environment & {DATA_DIR: string};
  remove(): Promise<void>;
}

const {
  TEST_DATABASE_URL,
  TEST_S3_BUCKET_URL,
  TEST_S3_ACCESS_KEY_ID = '',
  TEST_S3_SECRET_ACCESS_KEY = '',
} = process.env;

async function onServer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, as a default install has. */
export function folderStorage(): Storage {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'audit-'));
  return {
    environment: {DATA_DIR},
    remove: async () => rmSync(DATA_DIR, {recursive: true, force: true}),
  };
}

/** Empty storage: a database of its own and the bucket where those are given, otherwise a folder. */
export async function emptyStorage(serverUrl = TEST_DATABASE_URL): Promise<Storage> {
  const folder = folderStorage();
  const {environment} = folder;
  if (TEST_S3_BUCKET_URL) {
    environment.S3_BUCKET_URL = `${TEST_S3_BUCKET_URL}/${randomUUID()}`;
    environment.S3_ACCESS_KEY_ID = TEST_S3_ACCESS_KEY_ID;
    environment.S3_SECRET_ACCESS_KEY = TEST_S3_SECRET_ACCESS_KEY;
  }
  if (!serverUrl) return folder;

  const name = `audit_${randomUUID().replaceAll('-', '')}`;
  await onServer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  environment.DATABASE_URL = url.href;
  return {
    environment,
    async remove() {
      await folder.remove();
      await onServer(serverUrl, `drop database ${name} with (force)`);
    },
  };
}

import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {AwsClient} from 'aws4fetch';
import type {Settings} from '../settings';

const BUCKET_TIMEOUT_MS = 30_000;

/** Holds JPEG files by relative path. `put` resolves only once the bytes are durable. */
export interface PhotoStore {
  put(path: string, jpeg: Buffer): Promise<void>;
  get(path: string): Promise<Buffer>;
  remove(path: string): Promise<void>;
}

export function thumbnailPath(storagePath: string): string {
  return storagePath.replace(/\.jpg$/, '.thumb.jpg');
}

export function filesOf(storagePath: string): string[] {
  return [storagePath, thumbnailPath(storagePath)];
}

export function folderStore(folder: string): PhotoStore {
  return {
    async put(path, jpeg) {
      const file = join(folder, path);
      await mkdir(dirname(file), {recursive: true, mode: 0o700});
      await writeFile(file, jpeg, {flush: true});
    },
    get: path => readFile(join(folder, path)),
    remove: path => rm(join(folder, path), {force: true}),
  };
}

function bucketStore(bucketUrl: string, client: AwsClient): PhotoStore {
  async function call(method: string, path: string, body?: Buffer): Promise<Buffer> {
    const response = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${path}`, {
      method,
      body: body && new Uint8Array(body),
      headers: body && {'content-type': 'image/jpeg'},
      signal: AbortSignal.timeout(BUCKET_TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    throw Object.assign(new Error(`The bucket answered ${response.status}`), {
      code: `S3_${response.status}`,
    });
  }
  return {
    put: async (path, jpeg) => void (await call('PUT', path, jpeg)),
    get: path => call('GET', path),
    remove: async path => void (await call('DELETE', path)),
  };
}

export function photoStoreFor(settings: Settings): PhotoStore {
  const {
    S3_BUCKET_URL,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (!S3_BUCKET_URL || !accessKeyId || !secretAccessKey) return folderStore(settings.DATA_DIR);
  return bucketStore(
    S3_BUCKET_URL,
    new AwsClient({accessKeyId, secretAccessKey, region, service: 's3', retries: 2}),
  );
}

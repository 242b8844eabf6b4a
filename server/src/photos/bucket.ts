import {AwsClient} from 'aws4fetch';
import type {Settings} from '../settings';
import type {PhotoStore} from './PhotoStore';

const TIMEOUT_MS = 30_000;

/** The log gets the bucket's own code, such as `S3_403_SignatureDoesNotMatch`, and none of its words. */
class BucketError extends Error {
  readonly code: string;

  constructor(status: number, reply: Buffer) {
    super(`The bucket answered ${status}`);
    const named = /<Code>(\w{1,64})<\/Code>/.exec(reply.toString())?.[1];
    this.code = named ? `S3_${status}_${named}` : `S3_${status}`;
  }
}

function unless(...codes: string[]): (error: unknown) => undefined {
  return error => {
    if (!(error instanceof BucketError && codes.includes(error.code))) throw error;
  };
}

/** Undefined where no bucket is set. */
export function bucketStore({
  S3_BUCKET_URL: bucketUrl,
  S3_REGION: region,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
}: Settings): PhotoStore | undefined {
  if (!bucketUrl || !accessKeyId || !secretAccessKey) return undefined;
  const client = new AwsClient({accessKeyId, secretAccessKey, region, service: 's3', retries: 2});
  const root = bucketUrl.replace(/\/$/, '');

  async function call(method: string, path: string, body?: Buffer): Promise<Buffer> {
    const response = await client.fetch(`${root}/${path}`, {
      method,
      body: body && new Uint8Array(body),
      headers: body && {'content-type': 'image/jpeg'},
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new BucketError(response.status, bytes);
    return bytes;
  }

  return {
    put: async (path, jpeg) => void (await call('PUT', path, jpeg)),
    get: path => call('GET', path).catch(unless('S3_404_NoSuchKey')),
    // To a key that may not list the bucket, S3 reports a missing object as forbidden.
    has: async path => Boolean(await call('HEAD', path).catch(unless('S3_404', 'S3_403'))),
    remove: async path => void (await call('DELETE', path)),
  };
}

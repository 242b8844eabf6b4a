import {createHash} from 'node:crypto';
import {open, rename} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {EnvHttpProxyAgent, fetch, type Response} from 'undici';

export type Log = (line: string) => void;

export interface ByteRange {
  start: number;
  length: number;
}

/** A failure that trying again will not mend. */
export class FinalFailure extends Error {}

const REFUSALS = [401, 403, 404];
const LONGEST_WAIT_SECONDS = 600;

/** Node's own fetch ignores HTTPS_PROXY and NO_PROXY. */
function proxyAgent(): EnvHttpProxyAgent {
  try {
    return new EnvHttpProxyAgent();
  } catch {
    // The value is left out, since it may hold a password.
    throw new FinalFailure('HTTPS_PROXY and HTTP_PROXY must be URLs such as http://proxy:3128');
  }
}

async function request(url: string, method: string, range?: string): Promise<Response> {
  const headers = {'accept-encoding': 'identity', ...(range && {range})};
  const response = await fetch(url, {method, headers, dispatcher: proxyAgent()});
  if (response.ok) return response;
  await response.body?.cancel();
  const Failure = REFUSALS.includes(response.status) ? FinalFailure : Error;
  throw new Failure(`${url} answered ${response.status}`);
}

/** Appends whatever `partial` still lacks of the range. */
export async function downloadRange(
  url: string,
  {start, length}: ByteRange,
  partial: string,
  log?: Log,
): Promise<void> {
  const file = await open(partial, 'a');
  try {
    let done = (await file.stat()).size;
    const tenths = (): number => Math.floor((10 * done) / length);
    if (done < length) {
      const end = start + length;
      const response = await request(url, 'GET', `bytes=${start + done}-${end - 1}`);
      // A server or a proxy may ignore the range and send the whole file.
      let position = response.status === 206 ? start + done : 0;
      for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
        const wanted = chunk.subarray(start + done - position, end - position);
        position += chunk.length;
        const before = tenths();
        await file.appendFile(wanted);
        done += wanted.length;
        if (tenths() > before)
          log?.(`Photo analysis: downloaded ${tenths() * 10}% of ${Math.round(length / 1e6)} MB`);
        if (done === length) break;
      }
    }
    if (done < length) throw new Error(`${url} was cut short`);
    await file.sync();
  } finally {
    await file.close();
  }
}

/** A file gets its real name only once it is whole. */
export async function downloadFile(url: string, target: string, log?: Log): Promise<void> {
  const {headers} = await request(url, 'HEAD');
  const length = Number(headers.get('content-length'));
  if (!length) throw new Error(`${url} gave no size`);
  // Named after the content, so that the start of one revision never gets the end of another.
  const tag = createHash('sha256')
    .update(`${headers.get('etag')} ${length}`)
    .digest('hex');
  const partial = `${target}.${tag.slice(0, 12)}.part`;
  await downloadRange(url, {start: 0, length}, partial, log);
  await rename(partial, target);
}

/** Network failures are retried for as long as it takes. */
export async function keepTrying(attempt: () => Promise<void>, log: Log): Promise<void> {
  for (let wait = 1; ; wait = Math.min(2 * wait, LONGEST_WAIT_SECONDS)) {
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof FinalFailure) throw error;
      let cause = error as Error;
      while (cause.cause instanceof Error) cause = cause.cause;
      log(`Photo analysis: the download failed (${cause.message}). Trying again in ${wait} s`);
      await sleep(wait * 1000);
    }
  }
}

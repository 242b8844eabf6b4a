import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Readable} from 'node:stream';
import {finished, pipeline} from 'node:stream/promises';
import type {FastifyReply} from 'fastify';

/** An upload that waits in a temporary file. The file lasts until its request is over. */
export class SpooledFile {
  constructor(
    readonly path: string,
    readonly length: number,
  ) {}
}

export async function spool(upload: Readable, reply: FastifyReply): Promise<SpooledFile> {
  const path = join(tmpdir(), `accessibility-audit-${randomUUID()}`);
  const file = createWriteStream(path, {flags: 'wx', mode: 0o600});
  const written = pipeline(upload, file);
  void Promise.allSettled([finished(file), finished(reply.raw)])
    .then(() => rm(path, {force: true}))
    .catch(() => undefined);
  await written;
  return new SpooledFile(path, file.bytesWritten);
}

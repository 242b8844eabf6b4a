import {finished} from 'node:stream/promises';
import type {FastifyReply, FastifyRequest} from 'fastify';
import pLimit, {type LimitFunction} from 'p-limit';

const TURNS = 3;
/** Fewer than there are, so that no account can keep everyone else waiting. */
const TURNS_PER_ACCOUNT = 2;

/** Less than this in one period of patience is a stall. The slowest mobile link sends far more. */
const LEAST_BYTES = 1024;
const CHECK_EVERY_MS = 1000;

const turns = pLimit(TURNS);
const turnsByAccount = new Map<string, LimitFunction>();

/** Resolves when it is this request's turn, which lasts until its reply is sent or its socket closes. */
export function takeTurn({actor}: FastifyRequest, reply: FastifyReply): Promise<void> {
  const own = turnsByAccount.get(actor.id) ?? pLimit(TURNS_PER_ACCOUNT);
  turnsByAccount.set(actor.id, own);
  return new Promise(start => {
    void own(async () => {
      await turns(() => {
        start();
        return finished(reply.raw).catch(() => undefined);
      });
      if (own.activeCount + own.pendingCount === 1) turnsByAccount.delete(actor.id);
    });
  });
}

/** Closes the connection if its body stops arriving. Call the result once the body is read. */
export function dropIfStalled({raw: {socket}}: FastifyRequest, patience: number): () => void {
  let read = socket.bytesRead;
  let quiet = 0;
  const timer = setInterval(() => {
    const moved = socket.bytesRead - read >= LEAST_BYTES;
    if (moved) read = socket.bytesRead;
    quiet = moved ? 0 : quiet + CHECK_EVERY_MS;
    if (quiet < patience && !socket.destroyed) return;
    clearInterval(timer);
    socket.destroy();
  }, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

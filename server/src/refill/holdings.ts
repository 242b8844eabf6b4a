import {SENT_COPY_DAYS, type Holdings, type HoldingsQuestion} from '@audit/core';
import type {Context} from '../context';
import {digest} from '../digest';
import {DAY, iso} from '../time';
import {inventory, type Entry} from './inventory';

/** A day longer than devices keep their copies. */
const SEALED_MS = (SENT_COPY_DAYS + 1) * DAY;
const SEAL = /^(\d{1,15})\.(\d{1,15})\./;

/** A digest of what arrived between two times. Later arrivals, from any device, leave it as it is. */
function sealOf(userId: string, entries: readonly Entry[], from: number, upTo: number): string {
  const lines = entries
    .filter(({times}) => times.length > 0 && times.every(time => time >= from && time <= upTo))
    .map(({id, state}) => `${id} ${state}`);
  return `${from}.${upTo}.${digest(userId, lines.sort().join()).slice(0, 22)}`;
}

/** Both seals and the lists come from one reading, so nothing can be lost unseen between them. */
export async function readHoldings(
  context: Context,
  userId: string,
  {seal = '', locationIds, auditIds}: HoldingsQuestion,
): Promise<Holdings> {
  const now = Math.floor(context.now());
  const from = Math.max(now - SEALED_MS, 0);
  const [, earlierFrom = from, earlierUpTo = 0] = SEAL.exec(seal)?.map(Number) ?? [];
  const since = Math.min(from, earlierFrom);
  const entries = await inventory(context, {userId, since, locationIds, auditIds});

  const byId = new Map(entries.map(entry => [entry.id, entry]));
  const photoIds = auditIds.flatMap(id => byId.get(id)?.photoIds ?? []);
  const asked = [...new Set([...locationIds, ...auditIds, ...photoIds])];
  const idsThatAre = (state: Entry['state']): string[] =>
    asked.filter(id => (byId.get(id)?.state ?? 'missing') === state);
  // Another process's clock may be ahead of this one's.
  const upTo = entries.reduce((latest, {times}) => Math.max(latest, ...times), now);
  return {
    sealHolds: seal === sealOf(userId, entries, earlierFrom, earlierUpTo),
    seal: sealOf(userId, entries, from, upTo),
    checkedAt: iso(now),
    missingIds: idsThatAre('missing'),
    withdrawnIds: idsThatAre('withdrawn'),
    unanalysedIds: idsThatAre('unanalysed'),
  };
}

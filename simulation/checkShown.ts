import type {Totals} from '@audit/core';
import {overlay} from '../app/src/data/overlay';
import {fetchCopy, type Copy} from '../app/src/data/resource';
import {totals, totalsLayer, type ShownTotals} from '../app/src/data/totals';
import type {Account} from '../app/src/sync/Account';
import {frozenOf} from '../app/src/sync/kinds/audit/record';
import {demand, demandEqual, photosOf, type Ledger, type Survey} from './Ledger';
import type {World} from './World';

const copies = new WeakMap<Account, Copy<Totals>>();

/** Asks for the totals as Profile does, over the same faulty link. */
export async function refreshTotals(account: Account): Promise<void> {
  await fetchCopy(account, totals).then(
    copy => copies.set(account, copy),
    () => undefined,
  );
}

export function shownTotals(account: Account): ShownTotals | undefined {
  const copy = copies.get(account);
  return copy && overlay(copy, totalsLayer, account.submitted.get());
}

/** An audit that the outbox does not list is shown as sent. */
async function checkStatus(
  {server}: World,
  ledger: Ledger,
  account: Account,
  survey: Survey,
): Promise<void> {
  const {db} = server.context;
  const item = account.outboxState.get().items.find(({id}) => id === survey.id);
  if (item && !item.received) return;
  const audit = db.selectFrom('audits').select('id').where('id', '=', survey.id);
  demand(await audit.executeTakeFirst(), 'An audit is shown as received, but is not on the server');

  const listed = db.selectFrom('photos').select('id').where('listed', '=', 1);
  const held = (await listed.where('auditId', '=', survey.id).execute()).map(({id}) => id);
  demand(
    (item?.photos.sent ?? 0) <= held.length,
    'More photos are shown as sent than have arrived',
  );
  if (item && item.state !== 'sent') return;
  const owed = photosOf(survey).filter(
    ({id}) => !held.includes(id) && !ledger.lostPhotoIds.has(id),
  );
  demandEqual(owed, [], 'The photos still owed of an audit that is shown as sent');
}

/** What the auditor is shown must be true now, unless the server has lost something unbeknown to the app. */
export async function checkShown(
  world: World,
  ledger: Ledger,
  account: Account,
  own: Survey[],
): Promise<void> {
  // Another tab's last write may not have been announced yet.
  account.store.reload();
  const standing = own.filter(
    ({state, shaken, voided}) => state === 'submitted' && !shaken && voided === 'no',
  );
  if (standing.length > 0) await checkStatus(world, ledger, account, world.random.pick(standing));

  const shown = shownTotals(account);
  if (!shown) return;
  const counted = shown.auditCount + shown.pending;
  const all = ledger.surveys.filter(
    ({ownerId, submitted}) => ownerId === account.userId && submitted,
  );
  // A copy that has made way for a save is counted by the next reply.
  const copied = account.store.audits.all().filter(frozenOf);
  const kept = standing.filter(({id}) => copied.some(audit => audit.id === id));
  // Until the next reply, a device cannot know whether an audit from a file was counted already.
  const opened = all.filter(survey => survey.carried && !own.includes(survey));
  demand(counted <= all.length + opened.length, 'The totals count an audit twice');
  demand(counted >= kept.length, 'The totals leave an audit out');
}

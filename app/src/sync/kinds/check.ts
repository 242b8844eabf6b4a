import {MAX_ASKED_IDS} from '@audit/core';
import {z} from 'zod';
import {postHoldings} from '../../api/calls';
import type {Unsubscribe} from '../../device/types';
import type {Attempt} from '../Lane';
import {learnDeleted, learnRemoved, learnVoided} from '../learning';
import {isConfirmed, photoIdsOf} from '../photoProgress';
import {declareShape} from '../stored/shape';
import type {AuditRecord} from './audit/record';
import {releaseOld, sendAuditAgain} from './audit/sentCopy';
import {deliver} from './deliver';
import type {Kind, Post} from './Kind';
import {sendLocationAgain, type StoredLocation} from './location';

const CHECK_EVERY_MS = 6 * 3_600_000;
/** There is one record, so the prefix is its whole key. */
const ID = '';

/** While the server's seal holds, so does all that it confirmed, and only newer work is asked about. */
const recordSchema = z.object({seal: z.string(), confirmed: z.array(z.string())});

type Said = Record<'missing' | 'withdrawn' | 'unanalysed', Set<string>>;

/** Something that the server is believed to hold. */
interface Belief {
  id: string;
  list: 'locationIds' | 'auditIds';
  /** Changes whenever the device comes to believe more. */
  mark: string;
  /** Acts on the server's word. True if it agrees with the belief. */
  reconcile(said: Said): Promise<boolean>;
}

function aboutLocation(post: Post, {location}: StoredLocation): Belief {
  const {id} = location;
  const reconcile = ({missing, withdrawn}: Said): Promise<boolean> => {
    if (withdrawn.has(id)) learnDeleted(post, [id]);
    if (missing.has(id) && post.store.locations.read(id)) sendLocationAgain(post, location);
    return Promise.resolve(!missing.has(id));
  };
  return {id, list: 'locationIds', mark: id, reconcile};
}

function aboutAudit(post: Post, audit: AuditRecord, round = audit.id): Belief {
  const {store} = post;
  const {id} = audit;
  const held = photoIdsOf(audit).filter(one => isConfirmed(audit, one, store.photo(one)));
  const analysed = held.filter(one => store.photo(one).analysis === 'done');

  async function reconcile({missing, withdrawn, unanalysed}: Said): Promise<boolean> {
    const removed = held.filter(one => withdrawn.has(one));
    const lost = held.filter(one => missing.has(one));
    const undone = analysed.filter(one => unanalysed.has(one));
    for (const one of removed) await learnRemoved(post, one);
    for (const one of undone) store.changePhoto(one, {analysis: 'pending'});
    if (withdrawn.has(id)) await learnVoided(post, id);
    else if (missing.has(id)) await sendAuditAgain(post, audit);
    else if (lost.length > 0) await sendAuditAgain(post, audit, lost);
    else return removed.length + undone.length === 0;
    return false;
  }
  return {id, list: 'auditIds', mark: `${round}/${held.length}/${analysed.length}`, reconcile};
}

function beliefsOf(post: Post): Belief[] {
  const {locations, audits} = post.store;
  return [
    ...locations.all().flatMap(record => (record.receipt ? aboutLocation(post, record) : [])),
    ...audits
      .all()
      .flatMap(audit =>
        audit.stage !== 'draft' && audit.receipt?.status === 'submitted'
          ? aboutAudit(post, audit, audit.receipt.round)
          : [],
      ),
  ];
}

/** One request, unless the seal is broken: then a second asks about everything that it covered. */
async function check(post: Post, attempt: Attempt): Promise<void> {
  const records = post.store.of(checkKind);
  const beliefs = beliefsOf(post);
  const last = records.read(ID);
  let seal = last?.seal;
  const earlier = new Set(last?.confirmed);
  const confirmed = beliefs.filter(({mark}) => earlier.has(mark));
  const open = beliefs.filter(({mark}) => !earlier.has(mark));
  if (beliefs.length === 0 && post.store.audits.all().every(({stage}) => stage !== 'sent')) return;

  for (;;) {
    const asked = open.splice(0, MAX_ASKED_IDS);
    const idsIn = (name: Belief['list']): string[] =>
      asked.filter(({list}) => list === name).map(({id}) => id);
    const question = {seal, locationIds: idsIn('locationIds'), auditIds: idsIn('auditIds')};
    const {receipt: holdings} = await deliver(post, postHoldings(question), attempt);
    if (!holdings) return;
    if (!holdings.sealHolds) open.push(...confirmed.splice(0));
    const said = {
      missing: new Set(holdings.missingIds),
      withdrawn: new Set(holdings.withdrawnIds),
      unanalysed: new Set(holdings.unanalysedIds),
    };
    for (const belief of asked) if (await belief.reconcile(said)) confirmed.push(belief);
    seal = holdings.seal;
    records.note(ID, {seal, confirmed: confirmed.map(({mark}) => mark)});
    if (open.length === 0) return releaseOld(post, Date.parse(holdings.checkedAt));
  }
}

/** Asks the server whether it still holds what it confirmed: at launch, on a doubt, and every few hours. */
export const checkKind: Kind<z.infer<typeof recordSchema>> = {
  prefix: 'last-check',
  shape: declareShape(recordSchema),
  open(post, wake) {
    const {time} = post.platform;
    let [doubts, settled] = [1, 0];
    let checkedAt = time.wall();
    let cancelTimer: Unsubscribe | undefined;
    post.doubted.subscribe(() => {
      doubts += 1;
      wake();
    });
    // Timers stand still while a phone sleeps, so the wall clock is asked too.
    const isDue = (): boolean =>
      doubts > settled || Math.abs(time.wall() - checkedAt) > CHECK_EVERY_MS;

    async function run(attempt: Attempt): Promise<void> {
      const covered = doubts;
      await check(post, attempt);
      [settled, checkedAt] = [covered, time.wall()];
      cancelTimer?.();
      cancelTimer = time.after(CHECK_EVERY_MS, () => post.doubted.emit());
    }
    return {
      jobs: {errands: () => (isDue() ? [{id: 'check', run}] : [])},
      close: () => cancelTimer?.(),
    };
  },
};

import {z} from 'zod';
import {isRefusal} from '../../api/ApiError';
import type {Account} from '../Account';
import {QuestionSets, setRefOf} from '../drafts/QuestionSets';
import {frozenOf, receiptOf, type AuditRecord, type QueuedAudit} from '../kinds/audit/record';
import {fateKind} from '../kinds/fate';
import {photoIdsOf} from '../photoProgress';
import {Store} from '../Store';
import type {Workspace} from '../Workspace';
import {forTravel, renamePhotos, takeWork, type Unsent} from './work';

/** A deleted account's audits stay on the server. Those of an account lost in a restore do not. */
async function isOnServer({api}: Workspace, id: string): Promise<boolean> {
  try {
    await api.request({path: `/audits/${id}`, schema: z.unknown()});
    return true;
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return error.code !== 'not_found';
  }
}

function queuedAgain(audit: Exclude<AuditRecord, {stage: 'draft'}>): QueuedAudit | undefined {
  const frozen = frozenOf(audit);
  if (!frozen) return undefined;
  const {location, previousAuditId, submission, score} = frozen;
  const {id, queued} = audit;
  const correctedTime = receiptOf(audit)?.submittedAt;
  return {stage: 'queued', id, queued, location, previousAuditId, submission, score, correctedTime};
}

/** The server may still know the photos as the former account's, so they get new ids. */
async function takeAudit(heir: Account, former: Former, audit: Unsent): Promise<void> {
  const {files, newId} = heir.platform;
  const sources = new Map<string, string>();
  const renamed = renamePhotos(forTravel(audit), id => {
    if (former.store.photo(id).upload === 'dropped') return [];
    const fresh = newId();
    sources.set(fresh, former.store.photoPath(id));
    return fresh;
  });
  await takeWork(heir, {
    locations: [],
    audits: [{audit: renamed, set: await former.sets.carried(setRefOf(audit))}],
    photo: id => files.read(sources.get(id) ?? ''),
  });
}

/** Nothing says which photos a damaged record needs, so all that are left go with it. */
async function takeUnreadable({store, platform}: Account, former: Former): Promise<void> {
  const unreadable = former.store.unreadable();
  if (unreadable.length === 0) return;
  for (const {key, text} of unreadable)
    platform.records.set(key.replace(former.store.prefix, store.prefix), text);
  for (const path of await platform.files.list(former.store.photoFolder))
    await platform.files.copy(path, path.replace(former.store.photoFolder, store.photoFolder));
  store.reload();
}

type Former = Workspace & {sets: QuestionSets};

/** Moves a gone account's work to `heir`, an audit at a time, so that it needs little room and can be repeated. */
export async function inheritWork(heir: Account, userId: string): Promise<void> {
  const {platform, api, clock} = heir;
  const workspace = {userId, platform, api, clock, store: new Store(platform.records, userId)};
  const former = {...workspace, sets: new QuestionSets(workspace)};
  const {store} = former;
  try {
    const fates = store.of(fateKind);
    for (const id of fates.ids()) heir.store.of(fateKind).put(id, fates.peek(id) ?? {});
    // As `lost`, a location that the server still has is let go without a complaint.
    const locations = store.locations.all().map(({location, queued, receipt, lost}) => ({
      ...{location, queued},
      lost: {createdAt: (receipt ?? lost)?.createdAt},
    }));
    await takeWork(heir, {locations, audits: [], photo: () => Promise.resolve(null)});

    for (const audit of store.audits.all()) {
      const unsent = audit.stage === 'draft' ? audit : queuedAgain(audit);
      if (unsent && (unsent.stage === 'draft' || !(await isOnServer(heir, audit.id))))
        await takeAudit(heir, former, unsent);
      store.audits.remove(audit.id);
      for (const id of photoIdsOf(audit)) await platform.files.remove(store.photoPath(id));
    }
    await takeUnreadable(heir, former);
  } finally {
    store.close();
  }
}

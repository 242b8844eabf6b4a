import type {NewLocation} from '@audit/core';
import {z} from 'zod';
import {postLocation} from '../../api/calls';
import {byStamp} from '../Clock';
import type {Attempt, Job} from '../Lane';
import {learnLocations} from '../learning';
import {stampSchema} from '../stamp';
import {NO_PHOTOS, type OutboxItem, type Progress} from '../status';
import {storedLocation, storedRefusal} from '../stored/parts';
import {declareShape} from '../stored/shape';
import type {Workspace} from '../Workspace';
import {deliver} from './deliver';
import type {Kind, Post} from './Kind';

const recordSchema = z.object({
  location: storedLocation,
  queued: stampSchema,
  receipt: z.object({createdAt: z.string()}).optional(),
  refusal: storedRefusal.optional(),
  /** The server once had this location. It may be another auditor's, which an audit here needs. */
  lost: z.object({createdAt: z.string().optional()}).optional(),
});
export type StoredLocation = z.infer<typeof recordSchema>;

/** Queues a location that the server has lost, unless it is on its way already. */
export function sendLocationAgain({store, clock}: Workspace, location: NewLocation): void {
  const record = store.locations.read(location.id);
  if (record && !record.receipt) return;
  store.locations.note(location.id, {
    location: record?.location ?? location,
    queued: record?.queued ?? clock.stamp(),
    lost: {createdAt: record?.receipt?.createdAt},
  });
}

async function send(post: Post, id: string, attempt: Attempt): Promise<void> {
  const {locations} = post.store;
  const record = locations.read(id);
  if (!record || record.receipt || record.refusal) return;
  const {location, queued, lost} = record;
  const {receipt, refusal} = await deliver(post, postLocation(location, lost?.createdAt), attempt);
  if (!locations.read(id)) return;
  if (receipt) locations.note(id, {location, queued, receipt: {createdAt: receipt.createdAt}});
  // Ids are random, so the server has this very location: another device put it back after a restore.
  else if (refusal.code === 'id_conflict') locations.remove(id);
  else return locations.note(id, {...record, refusal});
  if (receipt?.mergedInto)
    learnLocations(post, {merged: [{id, into: {...receipt, id: receipt.mergedInto}}]});
  else if (receipt?.deleted) learnLocations(post, {deletedIds: [id]});
  post.received.emit(undefined);
}

function jobs(post: Post): Job[] {
  return post.store.locations
    .all()
    .filter(({receipt, refusal}) => !receipt && !refusal)
    .sort((a, b) => byStamp(a.queued, b.queued))
    .map(({location: {id}}) => ({id, run: attempt => send(post, id, attempt)}));
}

function describe({clock}: Post, progress: Progress, record: StoredLocation): OutboxItem {
  const {location, queued, receipt, refusal, lost} = record;
  const {id, name} = location;
  const item = {
    ...NO_PHOTOS,
    kind: 'location' as const,
    id,
    name,
    queuedAt: clock.timeOf(queued),
    received: !!receipt,
    again: !!lost,
    refusal: refusal ?? null,
    waitReason: null,
  };
  if (receipt) return {...item, state: 'sent'};
  if (refusal) return {...item, state: 'attention'};
  if (progress.isRunning('records', id)) return {...item, state: 'sending'};
  return {...item, state: 'waiting', waitReason: progress.waitReason('records', id)};
}

/** A location made on this device. It waits for nothing. */
export const locationKind: Kind<StoredLocation> = {
  prefix: 'location/',
  shape: declareShape(recordSchema),
  open: post => ({
    jobs: {records: () => jobs(post)},
    items: progress => post.store.locations.all().map(record => describe(post, progress, record)),
  }),
};

import {
  answerKey,
  deriveFollowUps,
  sectionsOf,
  type Answer,
  type NewLocation,
  type QuestionSet,
  type Section,
  type Spot,
} from '@audit/core';
import type {Stamp} from '../stamp';
import {WorkError} from '../WorkError';
import type {Workspace} from '../Workspace';
import {carriedOver} from './carry';
import {Reckoning} from './Reckoning';
import type {Draft} from './shape';

/** What a submitted audit holds, wherever it is kept. */
export interface Entries {
  categoryKeys: string[];
  spots?: Spot[];
  answers: Answer[];
}

type Beginning = Pick<Draft, 'location' | 'categoryKeys'> & Partial<Draft>;

/** A new draft, not yet stored. */
export function newDraft({platform, clock}: Workspace, set: QuestionSet, parts: Beginning): Draft {
  const {id, name, type, address, lat, lng} = parts.location;
  const now = clock.stamp();
  const draft: Draft = {
    stage: 'draft',
    id: platform.newId(),
    questionSetVersion: set.version,
    questionSetId: set.id,
    previousAuditId: null,
    started: now,
    edited: now,
    progress: {answered: 0, total: 0},
    currentKey: null,
    cameraKey: null,
    answers: {},
    ...parts,
    location: {id, name, type, address, lat, lng},
  };
  return {...draft, progress: new Reckoning(set, draft).progress()};
}

/** The follow-ups that hold only what was derived for them, so that nobody looked at them. */
export function derivedKeys(sections: readonly Section[]): Set<string> {
  const keys = new Set<string>();
  for (const {category, spots, valueOf} of sections)
    for (const spot of spots)
      for (const [key, {value}] of deriveFollowUps(category, key => valueOf(key, spot?.id)))
        if (valueOf(key, spot?.id) === value) keys.add(answerKey(key, spot?.id));
  return keys;
}

export interface Original {
  entries: Entries;
  from: QuestionSet;
  /** The set to move to, if it is another. */
  to?: QuestionSet | undefined;
  location: NewLocation;
  previousAuditId: string | null;
  started?: Stamp;
  replaces?: string;
  withPhone?: boolean | undefined;
  /** For a photo whose file is not on the device. Null if it is nowhere. */
  fetchPhoto?(id: string): Promise<Uint8Array | null>;
}

/** A lost file keeps its place, where the survey asks for a retake. */
async function copyPhoto(
  {platform, store}: Workspace,
  photoId: string,
  {fetchPhoto}: Original,
): Promise<string> {
  const {files} = platform;
  const copyId = platform.newId();
  const [from, to] = [store.photoPath(photoId), store.photoPath(copyId)];
  const here = !!(await files.uploadPart(from));
  const fetched = here ? null : await fetchPhoto?.(photoId);
  try {
    if (here) await files.copy(from, to);
    else if (fetched) await files.write(to, fetched);
  } catch (cause) {
    throw new WorkError('storage_full', cause);
  }
  return copyId;
}

/**
 * A draft with all that a submitted audit holds, under new ids, and its photos' files copied.
 * The caller holds `photoLock` until it has stored the draft.
 */
export async function draftFrom(workspace: Workspace, original: Original): Promise<Draft> {
  const {entries, from, to = from, location, previousAuditId} = original;
  const derived = derivedKeys(sectionsOf(from, entries));
  const answers: Draft['answers'] = {};
  for (const {questionKey, spotId, value, photoIds = [], ...entry} of entries.answers) {
    const key = answerKey(questionKey, spotId);
    const copies: string[] = [];
    for (const id of photoIds) copies.push(await copyPhoto(workspace, id, original));
    answers[key] = {
      value: derived.has(key) ? null : value,
      note: entry.note,
      suggestion: entry.suggestion,
      measurement: entry.measurement,
      photoIds: copies,
    };
  }
  const {started = workspace.clock.stamp(), replaces, withPhone} = original;
  const {categoryKeys, spots} = entries;
  const parts = {location, previousAuditId, started, replaces, withPhone, categoryKeys, spots};
  const draft = newDraft(workspace, from, {...parts, answers});
  return to.id === from.id ? draft : carriedOver(draft, from, to);
}

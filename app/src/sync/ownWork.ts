import {appraise, sectionsOf, type Audit, type Location, type Verdict} from '@audit/core';
import type {QuestionSets} from './drafts/QuestionSets';
import {frozenOf, type Frozen, type QueuedAudit, type SentAudit} from './kinds/audit/record';
import {refusalOf} from './kinds/audit/status';
import {fateKind} from './kinds/fate';
import type {StoredLocation} from './kinds/location';
import type {Workspace} from './Workspace';

/** `lacks` is as far as the device knows: the reply may have been lost. */
export type OnServer = 'has' | 'lacks' | 'refused';

/** An audit of this device in the server's shape. Until its receipt, the device has scored it. */
export interface OwnAudit extends Omit<Audit, 'points' | 'receivedAt'> {
  points: number | null;
  receivedAt: string | null;
  server: OnServer;
}

export interface OwnLocation extends Location {
  server: OnServer;
}

/** Stands in for the moment until a format 1 audit has been judged. */
const UNJUDGED: Verdict = {status: 'unchecked', needs: {}, barriers: [], stepFree: false};

function viewOf(workspace: Workspace, audit: QueuedAudit | SentAudit, frozen: Frozen): OwnAudit {
  const {store, clock, userId} = workspace;
  const {id, receipt, queued} = audit;
  const {previousAuditId, submission, score} = frozen;
  const keptFor = (locationId: string): Frozen['location'] | undefined =>
    store.of(fateKind).peek(locationId)?.into;
  const location = keptFor(frozen.location.id) ?? frozen.location;
  const isKept = (photoId: string): boolean => store.photo(photoId).upload !== 'dropped';
  const correctedTime = audit.stage === 'queued' ? audit.correctedTime : undefined;
  const {missingPhotoIds: _missing, round: _round, ...received} = receipt ?? {};
  return {
    id,
    questionSetVersion: submission.questionSetVersion,
    questionSetId: submission.questionSetId ?? '',
    auditorId: userId,
    auditorName: submission.auditorName ?? '',
    auditorPhone: submission.auditorPhone,
    categoryKeys: submission.categoryKeys,
    spots: submission.spots ?? [],
    answers: submission.answers.map(answer =>
      answer.photoIds ? {...answer, photoIds: answer.photoIds.filter(isKept)} : answer,
    ),
    locationId: location.id,
    locationName: location.name,
    locationType: location.type,
    previousAuditId,
    isReaudit: previousAuditId !== null,
    status: 'submitted',
    partial: false,
    verdict: UNJUDGED,
    ...score,
    points: null,
    startedAt: submission.startedAt,
    submittedAt: correctedTime ?? new Date(clock.timeOf(queued)).toISOString(),
    receivedAt: null,
    ...received,
    ...(location !== frozen.location && {locationId: location.id, locationName: location.name}),
    server: receipt ? 'has' : refusalOf(store, audit) ? 'refused' : 'lacks',
  };
}

/** Newest first. A sent audit of format 1 kept no answers, so only the server can show it. */
export function ownAudits(workspace: Workspace): OwnAudit[] {
  return workspace.store.audits
    .all()
    .flatMap(audit => {
      const frozen = frozenOf(audit);
      return frozen && audit.stage !== 'draft' ? viewOf(workspace, audit, frozen) : [];
    })
    .sort((a, b) => Date.parse(b.submittedAt) - Date.parse(a.submittedAt));
}

export function ownLocations({store, clock, userId}: Workspace): OwnLocation[] {
  return store.locations.all().map(({location, queued, receipt, refusal}: StoredLocation) => ({
    ...location,
    createdBy: userId,
    latestAuditId: null,
    latestAuditAt: null,
    latestScore: null,
    latestCoverage: null,
    latestCriticalBarriers: 0,
    latestPartial: false,
    verdict: null,
    auditCount: 0,
    revision: 0,
    changeNumber: 0,
    createdAt: receipt?.createdAt ?? new Date(clock.timeOf(queued)).toISOString(),
    server: receipt ? 'has' : refusal ? 'refused' : 'lacks',
  }));
}

/** Gives each audit of format 1 its verdict, from its own question set. Its scores stay as they are. */
export async function judgeOlderAudits({store}: Workspace, sets: QuestionSets): Promise<void> {
  for (const older of store.audits.all()) {
    if (older.stage !== 'queued' || older.score.verdict) continue;
    const {id, submission, location} = older;
    const set = await sets.onDevice(submission);
    const audit = store.audits.read(id);
    if (!set || audit?.stage !== 'queued') continue;
    const {verdict, partial} = appraise(set.categories, location.type, sectionsOf(set, submission));
    store.audits.note(id, {...audit, score: {...audit.score, verdict, partial}});
  }
}

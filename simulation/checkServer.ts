import type {Audit, LocationDetail} from '@audit/core';
import {digest} from '../server/src/digest';
import {holdsFiles} from '../server/src/photos/store';
import {ok, type Account as Outsider} from '../server/test/client';
import {
  demand,
  demandEqual,
  entryOf,
  expectedScore,
  isExcused,
  photosOf,
  type Ledger,
  type Survey,
} from './Ledger';
import {DUPLICATE_DELAY_MS} from './Network';
import {photoBytes} from './Phone';
import {SECOND} from './VirtualTime';
import type {World} from './World';

export const MAX_LATENCY_MS = 2 * SECOND;

/** Gives the number of photos that earn points. */
async function checkPhotos({server}: World, ledger: Ledger, survey: Survey): Promise<number> {
  const {db, photoStore} = server.context;
  const rows = await db
    .selectFrom('photos')
    .selectAll()
    .where(where => where.and({auditId: survey.id, listed: 1}))
    .execute();
  const taken = photosOf(survey);
  for (const {id, questionKey, spotId, uploaderId, contentHash} of rows) {
    const photo = taken.find(one => one.id === id);
    demandEqual(
      [questionKey, uploaderId, contentHash],
      photo && [
        photo.questionKey,
        survey.ownerId,
        digest(survey.id, photo.questionKey, photoBytes(id)),
      ],
      "One of an audit's photos",
    );
    // One that went early may have gone before its spot was listed.
    if (spotId) demandEqual(spotId, photo?.spotId, "A photo's spot");
  }

  // Nothing more is sent for a void audit, once its device has lost it or is short of room.
  const letOff = survey.voided !== 'no' && (survey.shaken || survey.squeezed);
  for (const {id} of letOff || isExcused(survey) ? [] : taken) {
    if (ledger.lostPhotoIds.has(id)) continue;
    const row = rows.find(one => one.id === id);
    demand(
      row && (await holdsFiles(photoStore, row.storagePath)),
      "One of an audit's photos is lost",
    );
    // The device that would ask for its analysis may have given up its copy.
    if (!survey.squeezed) demandEqual(row.analysisStatus, 'done', "A photo's analysis");
  }
  return rows.filter(({analysisStatus}) => analysisStatus === 'done').length;
}

function checkAudit({phones}: World, survey: Survey, audit: Audit, startedAt: number): void {
  const {submitted} = survey;
  demand(submitted, 'An audit that was never submitted is on the server');
  demandEqual(audit.locationId, survey.location.id, "An audit's location");
  demandEqual(audit.answers.map(entryOf), submitted.entries, "An audit's answers");
  demandEqual(audit.spots ?? [], submitted.spots, "An audit's spots");
  demandEqual(audit.overallScore, expectedScore(survey), "An audit's score");
  if (survey.voided === 'no' || survey.voided === 'yes')
    demandEqual(audit.status, survey.voided === 'yes' ? 'void' : 'submitted', "An audit's status");

  const time = Date.parse(audit.submittedAt);
  demand(
    time >= startedAt && time <= Date.parse(audit.receivedAt),
    'An audit has an impossible time',
  );
  // A file's time passes through the clocks of both devices, each known to within a reply's time.
  const slack = (survey.carried ? 4 : 1) * MAX_LATENCY_MS;
  // An audit is late by its request's time on the way, and a late duplicate may be the one that is stored.
  const duplicated = phones.some(({network}) =>
    network.sent.some(({id, fault}) => id === survey.id && fault === 'duplicate'),
  );
  const delays = duplicated ? [0, DUPLICATE_DELAY_MS] : [0];
  if (!survey.clockLost)
    demand(
      delays.some(delay => Math.abs(time - delay - submitted.at) <= slack),
      `An audit's time is out by ${time - submitted.at} ms`,
    );
}

/** From the latest audit back, the links must pass through every non-void audit once, never forward in time. */
function checkLocation(location: LocationDetail, audits: Audit[]): void {
  const left = new Map(audits.map(audit => [audit.id, audit]));
  demandEqual(location.auditCount, audits.length, "A location's count");
  const latest = left.get(location.latestAuditId ?? '');
  demandEqual(location.latestScore, latest?.overallScore ?? null, "A location's score");

  for (let audit = latest; audit;) {
    left.delete(audit.id);
    const previous = left.get(audit.previousAuditId ?? '');
    demandEqual(audit.previousAuditId, previous?.id ?? null, "An audit's link");
    demandEqual(audit.isReaudit, !!previous, "An audit's re-audit mark");
    demand(!previous || previous.submittedAt <= audit.submittedAt, 'A link points forward in time');
    audit = previous;
  }
  demandEqual(left.size, 0, 'Audits left out of the chain');
}

/** Compares the server with the ledger, once every phone has sent all it has. */
export async function checkServer(
  world: World,
  ledger: Ledger,
  users: Outsider[],
  startedAt: number,
): Promise<void> {
  const standing: Audit[] = [];
  for (const user of users) {
    const {items} = await ok<{items: Audit[]}>(user.get('/me/audits?limit=200'));
    const surveys = ledger.surveys.filter(survey => {
      const {id, ownerId, state, voided} = survey;
      if (ownerId !== user.id || state !== 'submitted' || voided === 'buried') return false;
      const mayBeGone = isExcused(survey) || voided === 'unknown';
      return !mayBeGone || items.some(item => item.id === id);
    });
    demandEqual(
      items.map(({id}) => id).sort(),
      surveys.map(({id}) => id).sort(),
      "An account's audits",
    );

    const earned = {points: 0, auditCount: 0};
    for (const survey of surveys) {
      const audit = await ok<Audit>(user.get(`/audits/${survey.id}`));
      checkAudit(world, survey, audit, startedAt);
      const analysed = await checkPhotos(world, ledger, survey);
      if (audit.status === 'void') continue;
      standing.push(audit);
      earned.points += 10 + 2 * Math.min(10, analysed);
      earned.auditCount += 1;
    }
    const {points, auditCount} = await user.me();
    demandEqual({points, auditCount}, earned, "An account's points");
  }

  for (const {location, ownerId, restored, aged} of ledger.locations) {
    const reply = await users[0]?.get(`/locations/${location.id}`);
    if (aged && reply?.status === 404) continue;
    demand(reply?.status === 200, 'A location never arrived');
    // After a restore, whoever first needs a location brings it back.
    if (!restored) demandEqual(reply.body.createdBy, ownerId, "A location's owner");
    checkLocation(
      reply.body,
      standing.filter(({locationId}) => locationId === location.id),
    );
  }
}

import type {Audit, LocationDetail} from '@audit/core';
import {digest} from '../server/src/digest';
import {ok, type Account as Outsider} from '../server/test/client';
import {
  demand,
  demandEqual,
  entryOf,
  expectedPoints,
  expectedScore,
  photosOf,
  type Ledger,
  type Survey,
} from './Ledger';
import {photoBytes} from './Phone';
import {SECOND} from './VirtualTime';
import type {World} from './World';

export const MAX_LATENCY_MS = 2 * SECOND;

async function checkPhotos({server}: World, survey: Survey): Promise<void> {
  const rows = await server.context.db
    .selectFrom('photos')
    .select(['id', 'questionKey', 'uploaderId', 'contentHash', 'analysisStatus'])
    .where(where => where.and({auditId: survey.id, listed: 1}))
    .orderBy('id')
    .execute();
  const expected = photosOf(survey)
    .sort((a, b) => a.id.localeCompare(b.id))
    .map(({id, questionKey}) => ({
      id,
      questionKey,
      uploaderId: survey.ownerId,
      contentHash: digest(survey.id, questionKey, photoBytes(id)),
      analysisStatus: 'done',
    }));
  demandEqual(rows, expected, "An audit's photos");
}

function checkAudit(survey: Survey, audit: Audit, startedAt: number): void {
  const {submitted} = survey;
  demand(submitted, 'An audit that was never submitted is on the server');
  demandEqual(audit.locationId, survey.location.id, "An audit's location");
  demandEqual(
    audit.answers.map(answer => [answer.questionKey, entryOf(answer)]),
    [...submitted.entries],
    "An audit's answers",
  );
  demandEqual(audit.overallScore, expectedScore(survey), "An audit's score");
  if (survey.voided !== 'perhaps')
    demandEqual(audit.status, survey.voided === 'yes' ? 'void' : 'submitted', "An audit's status");

  const time = Date.parse(audit.submittedAt);
  demand(
    time >= startedAt && time <= Date.parse(audit.receivedAt),
    'An audit has an impossible time',
  );
  if (!survey.clockLost)
    demand(
      Math.abs(time - submitted.at) <= MAX_LATENCY_MS,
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
    const surveys = ledger.surveys.filter(
      ({ownerId, state}) => ownerId === user.id && state === 'submitted',
    );
    const {items} = await ok<{items: Audit[]}>(user.get('/me/audits?limit=200'));
    demandEqual(
      items.map(({id}) => id).sort(),
      surveys.map(({id}) => id).sort(),
      "An account's audits",
    );

    const earned = {points: 0, auditCount: 0};
    for (const survey of surveys) {
      const audit = await ok<Audit>(user.get(`/audits/${survey.id}`));
      checkAudit(survey, audit, startedAt);
      await checkPhotos(world, survey);
      if (audit.status === 'void') continue;
      standing.push(audit);
      earned.points += expectedPoints(survey);
      earned.auditCount += 1;
    }
    const {points, auditCount} = await user.me();
    demandEqual({points, auditCount}, earned, "An account's points");
  }

  for (const {location, ownerId} of ledger.locations) {
    const reply = await users[0]?.get(`/locations/${location.id}`);
    demand(reply?.status === 200, 'A location never arrived');
    demandEqual(reply.body.createdBy, ownerId, "A location's owner");
    checkLocation(
      reply.body,
      standing.filter(({locationId}) => locationId === location.id),
    );
  }
}

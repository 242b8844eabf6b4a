import {randomUUID} from 'node:crypto';
import {builtInQuestionSet} from '@audit/core/content';
import {sql} from 'kysely';
import type {Database} from '../src/db/tables';

const CATEGORY_KEYS = builtInQuestionSet.categories.slice(0, 8).map(({key}) => key);
const VERDICT = JSON.stringify({
  status: 'blocked',
  needs: {mobility: {status: 'blocked', score: 75}, vision: {status: 'limited', score: 75}},
  barriers: [{questionKey: 'entrances.step_free'}],
  barrierWords: {en: 'No step-free way in'},
  stepFree: false,
});

/** Writes audited locations straight into the database. Every other one is a re-audited hospital. */
export async function addManyLocations(db: Database, count: number, at = Date.parse('2027-02-01')) {
  for (let first = 0; first < count; first += 500) {
    const locations = Array.from({length: Math.min(500, count - first)}, (_, n) => ({
      id: randomUUID(),
      name: `Place ${first + n}`,
      type: n % 2 ? ('hospital' as const) : ('school' as const),
      address: 'Market Road, Ernakulam',
      lat: 9.98,
      lng: 76.28,
      createdAt: at,
      hidden: 0 as const,
      auditCount: 1 + (n % 2),
      latestAuditId: randomUUID(),
      change: 1,
      creationHash: '',
      revision: 1,
      latestPartial: 1 as const,
      standingIds: '[]',
      verdict: VERDICT,
    }));
    const audits = locations.flatMap(({id, type, auditCount, latestAuditId}) =>
      [latestAuditId, randomUUID()].slice(0, auditCount).map((auditId, age) => ({
        id: auditId,
        locationId: id,
        auditorName: 'Binu',
        auditorPhone: '+919800000002',
        questionSetVersion: 1,
        status: 'submitted' as const,
        overallScore: 75,
        scoredCategories: 8,
        applicableCategories: 9,
        criticalBarriers: 1,
        points: 10,
        startedAt: at,
        submittedAt: at - age,
        stampedAt: at - age,
        receivedAt: at,
        contentHash: '',
        categoryKeys: JSON.stringify(CATEGORY_KEYS),
        categoryScores: JSON.stringify(Object.fromEntries(CATEGORY_KEYS.map(key => [key, 75]))),
        photoIds: '[]',
        answers: '[]',
        spots: '[]',
        questionSetId: builtInQuestionSet.id,
        locationType: type,
        arrivedAsReaudit: age < auditCount - 1 ? (1 as const) : (0 as const),
        notApplicableCount: 0,
        partial: 1 as const,
        verdict: VERDICT,
      })),
    );
    await db.insertInto('locations').values(locations).execute();
    await db.insertInto('audits').values(audits).execute();
  }
}

/** On SQLite: the same, over an area the size of Kerala. */
export async function addScatteredLocations(db: Database, count: number) {
  await addManyLocations(db, count, Date.now() - 60_000);
  await sql`update locations
    set lat = 8.3 + (rowid * 7919 % 10007) / 2400.0, lng = 75.5 + (rowid * 4591 % 9973) / 6600.0`.execute(
    db,
  );
}

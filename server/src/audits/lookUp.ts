import type {AuditRow, Database, LocationRow, UserRow} from '../db/tables';
import {ALLOWANCE_COLUMNS, type Spender} from '../limits/allowance';
import {selectKept} from '../locations/read';
import type {Arrived} from './row';

type Author = Spender & Pick<UserRow, 'displayName' | 'phone' | 'createdAt'>;

export interface Place extends Pick<
  LocationRow,
  'id' | 'name' | 'type' | 'hidden' | 'auditCount' | 'standingIds' | 'latestAuditId'
> {
  latestAt: number | null;
  latestCategoryKeys: string | null;
}

/** What the database says about a batch. Two names for one account or location give one object. */
export interface Known {
  authorsBySession: Map<string, Author>;
  audits: Map<string, Pick<AuditRow, 'auditorId' | 'contentHash'>>;
  placesBySentId: Map<string, Place>;
}

function shared<Row extends {id: string; sentId: string}>(rows: Row[]): Map<string, Row> {
  const byId = new Map(rows.map(row => [row.id, row]));
  return new Map(rows.map(row => [row.sentId, byId.get(row.id) ?? row]));
}

export async function lookUp(trx: Database, batch: Arrived[]): Promise<Known> {
  const sessionIds = batch.map(({actor}) => actor.sessionId);
  const auditIds = batch.map(({submission}) => submission.id);
  const locationIds = batch.map(({submission}) => submission.locationId);
  const [places, authors, audits] = await Promise.all([
    selectKept(trx, locationIds)
      .leftJoin('audits', 'audits.id', 'locations.latestAuditId')
      .select([
        'sent.id as sentId',
        'locations.id',
        'locations.name',
        'locations.type',
        'locations.hidden',
        'locations.auditCount',
        'locations.standingIds',
        'locations.latestAuditId',
        'submittedAt as latestAt',
        'categoryKeys as latestCategoryKeys',
      ])
      .execute(),
    trx
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('allowances', 'allowances.userId', 'users.id')
      .select(['sessions.id as sentId', 'users.id', 'role', 'displayName', 'phone', 'createdAt'])
      .select(ALLOWANCE_COLUMNS)
      .where('sessions.id', 'in', sessionIds)
      .execute(),
    trx
      .selectFrom('audits')
      .select(['id', 'auditorId', 'contentHash'])
      .where('id', 'in', auditIds)
      .execute(),
  ]);
  return {
    authorsBySession: shared(authors),
    audits: new Map(audits.map(audit => [audit.id, audit])),
    placesBySentId: shared(places),
  };
}

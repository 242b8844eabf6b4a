import {locationRecordSchema, type LocationRecord, type Verdict} from '@audit/core';
import {withoutName} from '../audits';
import type {LocationIndex} from '../locations/LocationIndex';
import type {Listed, LocationList} from '../locations/LocationList';
import {overlay} from '../overlay';
import type {Queries} from '../Queries';
import {setFinder, setsOf, type SetOf} from '../questionSets';
import type {Copy, Resource} from '../resource';
import type {SetRef} from '../../sync/drafts/QuestionSets';
import {recordLayer, viewOf, type RecordParts} from './view';

export const RECORDS = ['record'];

interface Sources {
  userId: string;
  queries: Queries;
  index: LocationIndex;
  list: LocationList;
}

/** Each location's record: its history and standing audits, as the server read them at one moment. */
export class LocationRecords {
  private readonly sources: Sources;

  constructor(sources: Sources) {
    this.sources = sources;
  }

  resource(id: string): Resource<LocationRecord> {
    const {index} = this.sources;
    const schema = locationRecordSchema;
    return {
      key: [...RECORDS, id],
      schema,
      isCurrent: ({location}) => location.changeNumber === index.state.byId.get(id)?.changeNumber,
      load: async (api, {learn}) => {
        const record = await api.request({path: `/locations/${id}/record`, schema});
        // A record is no use without its questions, so an older whole one is kept until they arrive.
        await this.setsFor(record.audits);
        learn.audits(record.history);
        return record;
      },
    };
  }

  /** False for a location that the server has no audit of. */
  needsFetching(id: string): boolean {
    const {index, list} = this.sources;
    return index.state.opened && list.listed.get().bare(id)?.auditCount !== 0;
  }

  /**
   * Whether the list of locations shows this copy to be out of date. A copy that is ahead of a
   * later list is of a location since deleted, or of a server since restored from a backup.
   */
  isBehind({data: {location}, fetchedAt}: Copy<LocationRecord>): boolean {
    const {byId, check} = this.sources.index.state;
    const listed = byId.get(location.id)?.changeNumber ?? 0;
    if (location.changeNumber > listed) return fetchedAt < (check?.fetchedAt ?? 0);
    return location.changeNumber < listed;
  }

  /** Undefined if neither the list nor a record knows the location. */
  partsOf(
    id: string,
    copy: Copy<LocationRecord> | undefined,
    listed: Listed,
    check = this.sources.index.state.check,
  ): RecordParts | undefined {
    const {userId, index} = this.sources;
    const {byId} = index.state;
    const bare = listed.bare(id);
    const keptId = (bare ?? copy?.data.location)?.id ?? id;
    const own = listed.own.get(keptId) ?? [];
    const checkedAt = byId.has(keptId) ? check?.fetchedAt : undefined;

    if (bare && (bare.auditCount === 0 || !copy)) {
      const latest = own.filter(audit => audit.id === bare.latestAuditId);
      const known = bare.auditCount === latest.length;
      const data = {location: bare, history: latest, audits: latest};
      const moment = overlay({data, receiptsUpTo: check?.receiptsUpTo ?? 0}, recordLayer, own);
      return {...moment, location: listed.find(id) ?? bare, known, ready: known, asOf: checkedAt};
    }
    if (!copy) return undefined;
    const moment = {...overlay(copy, recordLayer, own), known: true};
    if (!this.isBehind(copy))
      return {...moment, ready: true, asOf: Math.max(copy.fetchedAt, checkedAt ?? 0)};
    return {
      ...moment,
      history: moment.history.map(audit => withoutName(audit, userId)),
      audits: moment.audits.map(audit => withoutName(audit, userId)),
      ready: false,
      asOf: copy.fetchedAt,
    };
  }

  async setsFor(audits: readonly SetRef[]): Promise<SetOf> {
    const copies = await Promise.all(setsOf(audits).map(set => this.sources.queries.fetch(set)));
    return setFinder(copies.map(({data}) => data));
  }

  /** What stands with the unsent audits, if the device has the current record. */
  readonly verdictAt = async (id: string): Promise<Verdict | undefined> => {
    const {queries, list} = this.sources;
    const parts = this.partsOf(id, await queries.held(this.resource(id)), list.listed.get());
    if (!parts?.ready) return undefined;
    const setOf = await this.setsFor(parts.audits).catch(() => undefined);
    return setOf && (viewOf(parts, setOf).location.verdict ?? undefined);
  };
}

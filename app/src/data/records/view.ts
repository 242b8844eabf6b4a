import {standingAudits, standingOf, verdictOf, type Location, type Standing} from '@audit/core';
import {locationLayer} from '../locations/layer';
import {newestFirst, type AuditRow, type AuditView, type Layer} from '../overlay';
import type {SetOf} from '../questionSets';

/** A location at one moment, with this device's work laid over it. */
export interface RecordParts {
  location: Location;
  /** Newest first, and whole. With no record on the device, only this device's audits. */
  history: AuditRow[];
  /** Those of the history whose answers are at hand. */
  audits: AuditView[];
  /** False if the history is only this device's part of it. */
  known: boolean;
  /** The device has the location's current record. If not, this is an older moment, or not `known`. */
  ready: boolean;
  /** When the server last confirmed this moment. Undefined for a location that it does not have yet. */
  asOf: number | undefined;
}

export interface RecordView extends RecordParts {
  /** Null with no audit, and if the record is not `known`. */
  standing: Standing<AuditView> | null;
  /** What stood before the latest audit. */
  before: Standing<AuditView> | null;
  setOf: SetOf;
}

type Contents = Pick<RecordParts, 'location' | 'history' | 'audits'>;

export const recordLayer: Layer<Contents, Contents> = {
  lists: ({history}, audit) => history.some(({id}) => id === audit.id),
  add: ({location, history, audits}, own) => ({
    location: locationLayer.add(location, own),
    history: newestFirst<AuditRow>([...own, ...history]),
    audits: newestFirst<AuditView>([...own, ...audits]),
  }),
};

/** The rows of the audits that stood before this one. */
export function stoodBefore(history: readonly AuditRow[], audit: AuditRow): AuditRow[] {
  const place = history.findIndex(({id}) => id === audit.id);
  const time = Date.parse(audit.submittedAt);
  return standingAudits(
    place < 0
      ? history.filter(row => Date.parse(row.submittedAt) < time)
      : history.slice(place + 1),
  );
}

export function standingOrNull(
  audits: readonly AuditView[],
  setOf: SetOf,
  location: Pick<Location, 'type'>,
): Standing<AuditView> | null {
  return audits.length > 0 ? standingOf(audits, setOf, location.type) : null;
}

export function viewOf(parts: RecordParts, setOf: SetOf): RecordView {
  const {location, known} = parts;
  const audits = known ? parts.audits : [];
  const standing = standingOrNull(audits, setOf, location);
  return {
    ...parts,
    location: standing ? {...location, verdict: verdictOf(standing.judgement)} : location,
    standing,
    before: standingOrNull(audits.slice(1), setOf, location),
    setOf,
  };
}

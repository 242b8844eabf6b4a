import {Refusal} from '../http/errors';

/** An update that names no revision is taken as meant for whatever is there. */
export function requireRevision(stored: {revision: number}, named: number | undefined): void {
  if (named !== undefined && named !== stored.revision) throw new Refusal('stale_revision');
}

import {standingAudits, type LocationRecord} from '@audit/core';
import {wholeHistory} from '../audits/lists';
import {withContents} from '../audits/read';
import type {Database} from '../db/tables';
import {snapshot} from '../db/write';
import type {Actor} from '../http/access';
import {readLocation} from './read';

export function readRecord(db: Database, actor: Actor, id: string): Promise<LocationRecord> {
  return snapshot(db, async trx => {
    const location = await readLocation(trx, id);
    const history = await wholeHistory(trx, location.id);
    // Whatever stands now, but for the latest, also stood before it.
    const wanted = [...history.slice(0, 1), ...standingAudits(history.slice(1))];
    const audits = [];
    for (const summary of wanted) audits.push(await withContents(trx, actor, summary));
    return {location, history, audits};
  });
}

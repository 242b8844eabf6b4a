import {totalsSchema, type Totals} from '@audit/core';
import {postTotals} from '../api/calls';
import type {Account} from '../sync/Account';
import type {Layer} from './overlay';
import type {Resource} from './resource';

export interface ShownTotals extends Pick<Totals, 'auditCount' | 'points'> {
  /** Audits on their way, which the other two do not count yet. */
  pending: number;
}

function idsOf({submitted}: Account, has: boolean): string[] {
  return submitted.get().flatMap(({id, server}) => ((server === 'has') === has ? id : []));
}

/** An audit with no receipt may have arrived all the same, so the server says which of them it counted. */
export const totals: Resource<Totals> = {
  key: ['totals'],
  schema: totalsSchema,
  resident: true,
  async load(api, account) {
    for (;;) {
      const [held, unsure] = [idsOf(account, true), idsOf(account, false)];
      const reply = await api.request(postTotals(unsure));
      // Of an audit submitted meanwhile, the reply does not say whether it counts.
      const known = new Set([...held, ...unsure]);
      if (account.submitted.get().every(({id}) => known.has(id)))
        return {...reply, heldIds: [...held, ...reply.heldIds]};
    }
  },
};

export const totalsLayer: Layer<Totals, ShownTotals> = {
  lists: ({heldIds}, {id}) => heldIds.includes(id),
  add({auditCount, points}, audits) {
    const received = audits.filter(({server}) => server === 'has');
    return {
      auditCount: auditCount + received.length,
      points: received.reduce((sum, audit) => sum + (audit.points ?? 0), points),
      pending: audits.length - received.length,
    };
  },
};

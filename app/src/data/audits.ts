import {auditSchema, type Audit} from '@audit/core';
import type {OwnAudit} from '../sync';
import type {AuditRow, AuditView} from './overlay';
import type {Resource} from './resource';

export const AUDITS = ['audit'];
export const MY_AUDITS = '/me/audits';

/** Other people's audits are stored only in records, which learn of a deleted account. */
export function auditOf(id: string, userId: string): Resource<Audit> {
  return {
    key: [...AUDITS, id],
    schema: auditSchema,
    stored: ({auditorId}) => auditorId === userId,
    async load(api, {learn}) {
      const audit = await api.request({path: `/audits/${id}`, schema: auditSchema});
      learn.audits([audit]);
      return audit;
    },
  };
}

/** For a copy that is known to be out of date: its auditor may have deleted their account since. */
export function withoutName<Audit extends AuditRow>(audit: Audit, userId: string): Audit {
  const others = audit.auditorId !== userId && audit.auditorId !== null;
  return others ? {...audit, auditorName: '', auditorPhone: null} : audit;
}

/** The server's word on an audit stands, unless the device knows of something later. */
export function bestCopy(
  own: OwnAudit | undefined,
  fetched: AuditView | undefined,
): AuditView | undefined {
  return own && (own.server !== 'has' || own.status === 'void') ? own : (fetched ?? own);
}

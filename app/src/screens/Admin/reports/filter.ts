import {reportFilterSchema, type ReportFilter} from '@audit/core';
import type {Rules} from '../form/check';

export type FilterValues = Record<'type' | 'from' | 'to', string>;

export const NO_FILTER: FilterValues = {type: 'any', from: '', to: ''};

export const FILTER_RULES: Rules<FilterValues, ReportFilter> = {
  schema: reportFilterSchema.refine(({from, to}) => !from || !to || from <= to, {path: ['to']}),
  toInput: ({type, from, to}, read) => ({
    type: type === 'any' ? undefined : type,
    from: read.date('from', from),
    to: read.date('to', to),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
};

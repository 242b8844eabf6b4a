import {
  rankFixes,
  sectionsOf,
  selectCategories,
  valuesOf,
  type Answer,
  type Category,
  type Fix,
  type Section,
  type ValueOf,
} from '@audit/core';
import {useMemo} from 'react';
import type {Read} from '@/components/Loaded';
import {useAudit, type AuditView} from '@/data/useAudits';
import {useQuestionSet} from '@/data/useQuestionSet';

/** An audit joined to the questions that it answered. */
export interface Findings {
  audit: AuditView;
  categories: Category[];
  answers: Map<string, Answer>;
  sections: Section[];
  valueOf: ValueOf;
  fixes: Fix[];
}

export function useAuditFindings(auditId: string | null): Read<Findings> {
  const read = useAudit(auditId);
  const audit = read.data;
  const {set, ...setRead} = useQuestionSet(audit?.questionSetVersion);
  const data = useMemo(() => {
    if (!audit || !set) return undefined;
    const categories = selectCategories(set, audit.categoryKeys);
    const valueOf = valuesOf(audit.answers);
    const answers = new Map(audit.answers.map(answer => [answer.questionKey, answer]));
    const sections = sectionsOf(set, audit);
    return {audit, categories, sections, answers, valueOf, fixes: rankFixes(sections)};
  }, [audit, set]);
  return {...(audit && !set ? setRead : read), data};
}

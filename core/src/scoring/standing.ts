import {sectionsOf, type AuditAnswers, type Section} from '../rules/spots';
import type {LocationType} from '../schemas/fields';
import type {Category} from '../schemas/questionSet';
import {judge, leftOutOf, type Judgement} from './verdict';

/** Of a location's audits that are not void, newest first, those that are the newest of some category. */
export function standingAudits<Audit extends Pick<AuditAnswers, 'categoryKeys'>>(
  newestFirst: readonly Audit[],
): Audit[] {
  const covered = new Set<string>();
  return newestFirst.filter(({categoryKeys}) => {
    const before = covered.size;
    for (const key of categoryKeys) covered.add(key);
    return covered.size > before;
  });
}

export interface StandingSection<Audit> extends Section {
  /** The newest audit that included the category. */
  audit: Audit;
}

/** What stands at a location: a re-audit of the counter alone clears no barrier at the door. */
export interface Standing<Audit> {
  sections: StandingSection<Audit>[];
  judgement: Judgement;
}

/** Each audit is read with its own question set. The newest one's set says what applies, and the order. */
export function standingOf<Audit extends AuditAnswers>(
  newestFirst: readonly Audit[],
  setOf: (audit: Audit) => {categories: readonly Category[]},
  type: LocationType,
): Standing<Audit> {
  const all = newestFirst[0] ? setOf(newestFirst[0]).categories : [];
  const byKey = new Map<string, StandingSection<Audit> | null>(all.map(({key}) => [key, null]));
  for (const audit of standingAudits(newestFirst))
    for (const section of sectionsOf(setOf(audit), audit))
      if (!byKey.get(section.category.key)) byKey.set(section.category.key, {...section, audit});
  const sections = [...byKey.values()].filter(section => section !== null);
  return {sections, judgement: judge(sections, leftOutOf(all, type, sections))};
}

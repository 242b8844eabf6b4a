/** How each source is named on a question. docs/questions.md says how far each can be trusted. */
export const CHECKLIST = 'Audit checklist citing the Harmonised Guidelines 2021 (second-hand)';

export function earlierGuidelines(clause: string): string {
  return `Earlier Harmonised Guidelines, ${clause} (second-hand)`;
}

export function keralaRule(subRule: number): string {
  return `Kerala building rule 104(${subRule}) (edition unconfirmed)`;
}

export function ada(section: string): string {
  return `US 2010 ADA Standards §${section}`;
}

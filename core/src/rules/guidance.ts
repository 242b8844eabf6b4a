import {FIRST_EDITION_GUIDANCE} from '../content/firstEditionGuidance';
import type {Question} from '../schemas/questionSet';

export type Guidance = Pick<Question, 'always' | 'hazard' | 'effort' | 'barrier'>;

/** Version 1 is frozen without these fields, so it, and the sets copied from it, get them by key. */
export function guidanceOf({key, always, hazard, effort, barrier}: Question): Guidance {
  const first = FIRST_EDITION_GUIDANCE.get(key);
  return {
    always: always ?? first?.always,
    hazard: hazard ?? first?.hazard,
    effort: effort ?? first?.effort,
    barrier: barrier ?? first?.barrier,
  };
}

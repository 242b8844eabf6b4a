import type {ReactElement} from 'react';
import {Notice} from './Notice';

/** Why an action failed, if it did. */
export function Problem({of}: {of: {problem: string | null}}): ReactElement | null {
  return of.problem ? <Notice kind="error" message={of.problem} /> : null;
}

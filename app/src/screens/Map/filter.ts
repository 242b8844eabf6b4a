import type {Location, LocationType} from '@audit/core';
import {findLocations} from '@/features/locations/search';

export const STATES = ['stepFree', 'notAudited'] as const;
export type State = (typeof STATES)[number];

/** An empty list leaves that part open. Within a list, any one will do. */
export interface Filter {
  typed: string;
  types: readonly LocationType[];
  states: readonly State[];
}

export const NO_FILTER: Filter = {typed: '', types: [], states: []};

const IS: Record<State, (location: Location) => boolean> = {
  stepFree: ({verdict}) => !!verdict?.stepFree,
  notAudited: ({auditCount}) => auditCount === 0,
};

export function isOpen({typed, types, states}: Filter): boolean {
  return typed.trim() === '' && types.length + states.length === 0;
}

export function applyFilter(all: readonly Location[], filter: Filter): readonly Location[] {
  if (isOpen(filter)) return all;
  const {typed, types, states} = filter;
  const chosen = all.filter(
    location =>
      (types.length === 0 || types.includes(location.type)) &&
      (states.length === 0 || states.some(state => IS[state](location))),
  );
  return findLocations(chosen, typed);
}

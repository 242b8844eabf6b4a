import type {Challenge} from '@audit/core';

export type Phase = 'active' | 'upcoming' | 'ended';

/** Both ends belong to the challenge, as they do when the server counts audits. */
export function phaseOf(
  {startsAt, endsAt}: Pick<Challenge, 'startsAt' | 'endsAt'>,
  now: number,
): Phase {
  if (now < Date.parse(startsAt)) return 'upcoming';
  return now > Date.parse(endsAt) ? 'ended' : 'active';
}

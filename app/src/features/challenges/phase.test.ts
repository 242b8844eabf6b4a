import {expect, test} from 'vitest';
import {phaseOf} from './phase';

test('a challenge is active from its first millisecond to its last, in any time zone', () => {
  const window = {startsAt: '2026-03-01T05:30:00+05:30', endsAt: '2026-03-08T00:00:00Z'};
  const [start, end] = [Date.UTC(2026, 2, 1), Date.UTC(2026, 2, 8)];
  expect([start - 1, start, end, end + 1].map(now => phaseOf(window, now))).toEqual([
    'upcoming',
    'active',
    'active',
    'ended',
  ]);
});

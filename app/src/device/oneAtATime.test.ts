import {expect, test} from 'vitest';
import {oneAtATime} from './oneAtATime';

test('a task waits for the one before it, even a failing one, and for no other name', async () => {
  const log: string[] = [];
  let fail = (_: Error): void => undefined;
  const first = oneAtATime('a', () => new Promise((_, reject) => (fail = reject)));
  const second = oneAtATime('a', async () => log.push('second'));
  await oneAtATime('b', async () => log.push('other'));
  expect(log).toEqual(['other']);

  fail(new Error('broken'));
  await expect(first).rejects.toThrow('broken');
  await second;
  expect(log).toEqual(['other', 'second']);
});

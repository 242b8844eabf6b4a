import fc from 'fast-check';
import {expect, test} from 'vitest';
import {excerptOf} from './excerpt';

test('an excerpt is one paragraph without heading or list marks', () => {
  expect(excerptOf('## Ramps\r\n\n  - Gentle\n- Wide - and dry\n-5 cm')).toBe(
    'Ramps Gentle Wide - and dry -5 cm',
  );
});

test('a long body is cut between words', () => {
  expect(excerptOf('റാമ്പ് '.repeat(500))).toMatch(/^(റാമ്പ് )+റാമ്പ്…$/);
});

test('an excerpt is short and never ends in half a character', () => {
  const body = fc.array(fc.constantFrom('a', '🦽', 'ൻ'), {minLength: 300, maxLength: 600});
  fc.assert(
    fc.property(body, letters => {
      const excerpt = excerptOf(letters.join(''));
      expect(excerpt.length).toBeLessThanOrEqual(401);
      expect(excerpt).not.toMatch(/\p{Surrogate}/u);
    }),
    {seed: 1},
  );
});

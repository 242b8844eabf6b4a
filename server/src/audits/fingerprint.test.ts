import {auditSubmissionSchema} from '@audit/core';
import {expect, test} from 'vitest';
import {auditBody} from '../../test/samples';
import {fingerprint} from './fingerprint';

/** What release 0.1.0 stored for `sent`. */
const RELEASED_HASH = 'WkdtW5SApVtEfvKqbVuMxO6dibu4dhs4NOmxjJLf8cE';

const id = (last: string) => `00000000-0000-4000-8000-00000000000${last}`;
const sent = auditBody(id('2'), {
  id: id('1'),
  at: 0,
  notBefore: '2027-03-01T09:00:00+05:30',
  auditorName: ' ആശ ',
  auditorPhone: '0484 123456',
});
Object.assign(sent.answers[0], {
  measurement: {run: 1200, rise: 100},
  photoIds: [id('A')],
  suggestion: 'A ramp',
  note: ' Two steps ',
});
Object.assign(sent.answers[1], {measurement: 0.5, note: '', photoIds: []});
const parsed = auditSubmissionSchema.parse(sent);

test('an audit with every released field keeps its released hash', () => {
  expect(fingerprint(parsed).contentHash).toBe(RELEASED_HASH);
});

test('a new or defaulted field does not change the hash', () => {
  const later = {
    ...parsed,
    spots: [],
    questionSetId: id('3'),
    weather: 'dry',
    answers: parsed.answers.map(answer => ({sure: true, ...answer})),
  };
  expect(fingerprint(later).contentHash).toBe(RELEASED_HASH);
});

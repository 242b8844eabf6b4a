import {randomUUID} from 'node:crypto';
import type {QuestionSet} from '@audit/core';
import {surveyed, type Walk} from '../../core/test/surveyed';
import {ok, type Account} from '../../server/test/client';

/** Submits a walk through a hospital on the active question set, and uploads `photo` for each id it lists. */
export async function submitWalk(
  auditor: Account,
  locationId: string,
  walk: Walk,
  photo?: (index: number) => Promise<Buffer>,
) {
  const set = await ok<QuestionSet>(auditor.get('/question-sets/active'));
  const answered = surveyed(set.categories, walk);
  const receipt = await auditor.submit(locationId, {questionSetVersion: set.version, ...answered});
  const photoIds = answered.answers.flatMap(answer => answer.photoIds ?? []);
  if (photo)
    for (const [index, id] of photoIds.entries())
      await auditor.upload(receipt.id, id, await photo(index));
  return receipt;
}

export function newIds(count: number) {
  return Array.from({length: count}, () => randomUUID());
}

/** Three entrances, two lifts and four toilets of the second edition, with faults of every urgency. */
export function districtHospital(): Walk {
  return {
    spots: {
      entrances: ['Main gate', 'Casualty', 'OP block'],
      restrooms: ['OP block', 'Maternity', 'Ward 3', ''],
      lifts: ['Block A', 'Maternity'],
    },
    answers: {
      'entrances.step_free@Main gate': {
        value: 'no',
        note: 'Six steps, no ramp.',
        photoIds: newIds(2),
      },
      'entrances.step_free@Casualty': {value: 'yes', note: 'Open all night.', photoIds: newIds(1)},
      'entrances.ramp_slope@OP block': {value: 'no', measurement: {rise: 450, run: 2700}},
      'entrances.door_width@Casualty': {value: 'yes', measurement: 880},
      'parking.bay_width': {value: 'no', measurement: 2400, suggestion: 'Repaint two bays as one.'},
      'pathways.surface': 'partial',
      'restrooms.unlocked@OP block': {value: 'no', note: 'The key is at the office.'},
      'restrooms.provided@Ward 3': 'no',
      'restrooms.grab_bars@': 'no',
      'internal_routes.corridor_width': {value: 'partial', measurement: 1000},
      'lifts.provided@Maternity': {value: 'no', note: 'Dead since June.', photoIds: newIds(1)},
      'signage.braille': 'no',
      'hospital.calls_spoken': 'no',
      'hospital.examination_couch': 'no',
    },
  };
}

import {answerKey} from '@audit/core';
import type {DraftEditor} from '../app/src/sync/drafts/DraftEditor';
import {demandEqual, entryOf, type Entry, type Sheet} from './Ledger';
import type {Random} from './Random';

export function sheetOf(editor: DraftEditor): Sheet {
  const sections = editor.sections();
  return {
    spots: sections.flatMap(({spots}) =>
      spots.flatMap(spot =>
        spot ? {id: spot.id, categoryKey: spot.categoryKey, name: spot.name} : [],
      ),
    ),
    entries: sections.flatMap(({category, spots}) =>
      spots.flatMap(spot =>
        category.questions.map(({key}) =>
          entryOf({...editor.answer(answerKey(key, spot?.id)), questionKey: key, spotId: spot?.id}),
        ),
      ),
    ),
  };
}

function filled({entries}: Sheet): Entry[] {
  return entries.filter(({value, note, photoIds}) => value || note || photoIds.length > 0);
}

/** Adds, renames or removes a spot, and demands that exactly that happened. `note` follows each write. */
export function changeSpots(editor: DraftEditor, random: Random, note: () => void): void {
  const category = random.pick(editor.head().categories);
  if (!category.spots) return;
  const before = sheetOf(editor);
  const own = before.spots.filter(({categoryKey}) => categoryKey === category.key);
  const roll = own.length > 0 ? random.next() : 0;

  if (roll < 0.3) {
    editor.addSpot(category);
    const after = sheetOf(editor);
    const listed = after.spots.filter(({categoryKey}) => categoryKey === category.key);
    const atFirst = (entry: Entry): Entry =>
      category.questions.some(({key}) => key === entry.questionKey)
        ? {...entry, spotId: entry.spotId ?? listed[0].id}
        : entry;
    demandEqual(listed.length, Math.max(own.length, 1) + 1, 'The spots after adding one');
    return demandEqual(
      filled(after),
      filled(before).map(atFirst),
      'The answers after adding a spot',
    );
  }

  const {id} = random.pick(own);
  if (roll < 0.55) {
    const name = `വാതിൽ ${random.between(1, 999)}`;
    editor.renameSpot(id, name);
    const spots = before.spots.map(spot => (spot.id === id ? {...spot, name} : spot));
    return demandEqual(sheetOf(editor), {...before, spots}, 'A draft after renaming a spot');
  }

  editor.removeSpot(id);
  const after = sheetOf(editor);
  demandEqual(
    [after.spots, filled(after)],
    [before.spots.filter(spot => spot.id !== id), filled(before).filter(one => one.spotId !== id)],
    'A draft after removing a spot',
  );
  if (random.chance(0.7)) return;
  note();
  editor.restoreSpot(category);
  demandEqual(sheetOf(editor), before, 'A draft after undoing a removal');
}

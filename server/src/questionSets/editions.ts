import {builtInQuestionSet} from '@audit/core/content';
import {secondEdition} from '@audit/core/second-edition';
import type {Context} from '../context';
import type {Database} from '../db/tables';
import {write} from '../db/write';
import {categoryColumns, NEW_ROW, nextVersion} from './rows';

/** How far the built-in questions are published. `first` is for tests that count on version 1. */
export type Edition = 'first' | 'latest';

async function addSecondEdition(trx: Database, now: number): Promise<void> {
  const {id, categories} = secondEdition;
  const published = await trx
    .selectFrom('questionSets')
    .select(['id', 'basedOn'])
    .where('version', 'is not', null)
    .execute();
  if (published.some(set => set.id === id)) return;
  await trx
    .insertInto('questionSets')
    .values({
      ...NEW_ROW,
      id,
      version: await nextVersion(trx),
      // Only an admin's set is based on another. It stays active, and this one waits to be copied.
      offered: published.some(({basedOn}) => basedOn !== null) ? 1 : 0,
      // Listed above version 1, which a new server stores in the same instant.
      updatedAt: now + 1,
      ...categoryColumns(categories),
    })
    .execute();
}

/** Version 1 also ships inside the app, so the server always holds exactly this release's copy. */
export function seedQuestionSets(context: Context, edition: Edition): Promise<void> {
  const {id, version, categories} = builtInQuestionSet;
  const content = categoryColumns(categories);
  return write(context, async trx => {
    await trx
      .insertInto('questionSets')
      .values({...NEW_ROW, id, version, updatedAt: context.now(), ...content})
      .onConflict(conflict => conflict.column('version').doUpdateSet(content))
      .execute();
    if (edition === 'latest') await addSecondEdition(trx, context.now());
  });
}

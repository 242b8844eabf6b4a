import type {Database} from './tables';

const PAGE_ROWS = 100;
/** A table of fewer rows is done in a moment. */
const WORTH_TELLING = 2000;

/** Takes a line for the operator. */
export type Progress = (line: string) => void;

/** Hands a table's ids to `work` a few at a time, for a migration, and reports each twentieth. */
export async function inPages(
  db: Database,
  table: 'audits' | 'locations',
  progress: Progress,
  work: (ids: string[]) => Promise<void>,
): Promise<void> {
  const {total} = await db
    .selectFrom(table)
    .select(({fn}) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const page = db.selectFrom(table).select('id').orderBy('id').limit(PAGE_ROWS);
  let last: string | undefined;
  for (let done = 0, told = 0; done < total; done += PAGE_ROWS) {
    if (total >= WORTH_TELLING && done >= told) {
      progress(`Upgrading the database: ${done} of ${total} ${table}`);
      told += total / 20;
    }
    const ids = (await (last ? page.where('id', '>', last) : page).execute()).map(row => row.id);
    await work(ids);
    last = ids.at(-1);
  }
}

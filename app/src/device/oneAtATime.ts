import type {Exclusive} from './types';

const lastInLine = new Map<string, Promise<unknown>>();

/** Runs the tasks of one name in turn, within this JavaScript runtime. */
export const oneAtATime: Exclusive = (name, task) => {
  const result = (lastInLine.get(name) ?? Promise.resolve()).then(task);
  lastInLine.set(
    name,
    result.catch(() => undefined),
  );
  return result;
};

import {Schedule, type Tally} from './Schedule';
import {World} from './World';

export interface Outcome {
  tally: Tally;
  failure?: {seed: number; error: unknown};
}

/** A fresh server now and then keeps the virtual years, and the log, few. */
const RUNS_PER_SERVER = 200;

/** Runs the schedules of `runs` seeds in a row, and stops at the first violation. */
export async function simulate(firstSeed: number, runs: number): Promise<Outcome> {
  const tally: Tally = {};
  for (let done = 0; done < runs; done += RUNS_PER_SERVER) {
    const world = await World.start();
    const smallSet = await world.publishSmallSet();
    const empty = await world.backUp();
    let seed = firstSeed + done;
    try {
      for (; seed < firstSeed + Math.min(runs, done + RUNS_PER_SERVER); seed++) {
        await empty.restore('folder');
        world.reset(seed);
        await new Schedule(world, smallSet, tally).run();
      }
    } catch (error) {
      return {tally, failure: {seed, error}};
    } finally {
      await world.server.close();
    }
  }
  return {tally};
}

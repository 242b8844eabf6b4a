import {v4} from 'uuid';

/** A seeded source of chance (xorshift32), so that any schedule can be run again. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x9e3779b1) || 1;
    for (let round = 0; round < 8; round++) this.next();
  }

  readonly next = (): number => {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  };

  /** Both ends are included. */
  between(low: number, high: number): number {
    return low + Math.floor(this.next() * (high - low + 1));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('There is nothing to pick from');
    return items[this.between(0, items.length - 1)] as Item;
  }
}

let idsMade = 0;

/** Ids that sort in the order they were made, whatever ran before, and never repeat in a process. */
export function newId(): string {
  const random = new Uint8Array(16);
  new DataView(random.buffer).setUint32(12, ++idsMade);
  return v4({random});
}

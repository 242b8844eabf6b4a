import {z} from 'zod';

/** How one kind of record is stored. Every later release must open each of its formats whole. */
export interface Shape<Value> {
  encode(value: Value): string;
  /** Undefined if the text is missing, damaged or in a format that this release does not know. */
  decode(text: string | undefined): Value | undefined;
}

/** Turns a value of one format into the next. Throws if the value is damaged. */
export type Upgrade = (older: unknown) => unknown;

const envelopeSchema = z.object({format: z.int().positive(), value: z.unknown()});

/**
 * `upgrades[0]` turns format 1 into format 2, and so on; `schema` is the newest format.
 * An upgrade happens in memory, at each read. The stored text is replaced only by the record's next
 * change, in one write, so neither a kill nor a full disk can leave it half upgraded.
 */
export function declareShape<Value>(
  schema: z.ZodType<Value>,
  upgrades: readonly Upgrade[] = [],
): Shape<Value> {
  const newest = upgrades.length + 1;
  return {
    encode: value => JSON.stringify({format: newest, value}),
    decode(text) {
      if (text === undefined) return undefined;
      try {
        const {format, value} = envelopeSchema.parse(JSON.parse(text));
        if (format > newest) return undefined;
        return schema.parse(upgrades.slice(format - 1).reduce((older, step) => step(older), value));
      } catch {
        return undefined;
      }
    },
  };
}

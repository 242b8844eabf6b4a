import fc from 'fast-check';

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

const AWKWARD = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  'constructor',
  "'; --",
  '%',
  '../..',
  '=1+1',
  'കൊ🙂',
  'x'.repeat(5000),
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  '2027-02-30',
  '0000-01-01',
  '999999999999999_00000000-0000-0000-0000-000000000000',
  '-1_x',
  0,
  -1,
  1.5,
  5e-324,
  2 ** 31,
  2 ** 53,
  1e308,
  true,
  null,
  [],
  {},
  [[]],
];

const awkward: fc.Arbitrary<unknown> = fc.constantFrom(...AWKWARD);

function fitting(schema: JsonSchema, ids: string[]): fc.Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(option => fitting(option, ids)));
  if (schema.format === 'uuid') return fc.oneof(fc.constantFrom(...ids), fc.uuid());
  if (schema.format === 'email') return fc.nat(5).map(number => `user${number}@example.org`);
  if (schema.format?.startsWith('date')) {
    const dates = fc.date({
      min: new Date('0000-01-01'),
      max: new Date('9999-12-31'),
      noInvalidDate: true,
    });
    return dates.map(date =>
      date.toISOString().slice(0, schema.format === 'date' ? 10 : undefined),
    );
  }
  const {minimum: min, maximum: max, properties = {}, required = []} = schema;
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(properties).map(([name, field]) => [
        name,
        fromSchema(field, ids),
      ]);
      return fc.record(Object.fromEntries(fields), {requiredKeys: required});
    }
    case 'array':
      return fc.array(fromSchema(schema.items ?? {}, ids), {maxLength: 2});
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({min: Math.max(min ?? 0, 0), max: Math.min(max ?? Infinity, 2 ** 31 - 1)});
    case 'number':
      return fc.double({min, max, noNaN: true});
    case 'string':
      return schema.pattern
        ? fc.stringMatching(new RegExp(schema.pattern))
        : fc.string({unit: 'binary', minLength: 8});
    default:
      return awkward;
  }
}

/** Values that mostly fit the schema, so that they reach the handler, and sometimes do not. */
export function fromSchema(schema: JsonSchema, ids: string[]): fc.Arbitrary<unknown> {
  return fc.oneof({arbitrary: fitting(schema, ids), weight: 7}, {arbitrary: awkward, weight: 1});
}

/** A valid body with one value, at any depth, replaced by an awkward one. */
export function spoiled(valid: unknown): fc.Arbitrary<unknown> {
  if (typeof valid !== 'object' || valid === null || Object.keys(valid).length === 0)
    return awkward;
  return fc
    .constantFrom(...Object.entries(valid))
    .chain(([key, value]) =>
      fc
        .oneof(awkward, spoiled(value), spoiled(value))
        .map(replacement =>
          Object.assign(Array.isArray(valid) ? [...valid] : {...valid}, {[key]: replacement}),
        ),
    );
}

import {z} from 'zod';
import {LIMITS} from '../limits';
import {toAsciiDigits} from '../text/digits';

/** PostgreSQL cannot store NUL or half a surrogate pair; neither is anything a person meant to type. */
function storable(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1');
}

export function textSchema(max: number): z.ZodString {
  return z.string().overwrite(storable).trim().max(max);
}

/** A name that is passed on as it was stored, perhaps before names had to be visible. */
export const storedNameSchema = textSchema(LIMITS.name).min(1);

/** Something that prints: not a space, a control, a mark on its own, or a blank such as U+200B or U+2800. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;
export const nameSchema = storedNameSchema.refine(name => name === '' || VISIBLE.test(name), {
  error: 'A name needs at least one visible character',
});
export const noteSchema = textSchema(LIMITS.note);

export const idSchema = z.uuid().toLowerCase();
export const timeSchema = z.iso.datetime({offset: true});

/** Names a category, a question or an article. */
export const keySchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w.-]{0,79}$/, 'Use up to 80 letters, digits, dots, dashes or underscores')
  .refine(key => !(key in Object.prototype), 'This key is reserved');

/** Stops a huge value before it is tidied: normalising a run of combining marks takes quadratic time. */
export const shortInputSchema = z.string().max(1000, {abort: true});

export const emailSchema = shortInputSchema.trim().toLowerCase().max(LIMITS.email).check(z.email());
export const passwordSchema = shortInputSchema
  .normalize('NFC')
  .min(LIMITS.passwordMin)
  .max(LIMITS.passwordMax);

/** An empty string means no number. */
export const phoneSchema = shortInputSchema
  .overwrite(typed => toAsciiDigits(typed).replace(/[\s().\p{Pd}\p{Cf}]/gu, ''))
  .regex(/^(\+?\d{6,15})?$/, 'A phone number has 6 to 15 digits, and may start with +');

export const languageSchema = z
  .string()
  .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/, 'Use a language tag such as ml');

export interface LocalizedText {
  en: string;
  [language: string]: string;
}

/** Text by language tag. English is required, since it is the fallback. */
export function localizedSchema(max: number): z.ZodType<LocalizedText, LocalizedText> {
  return z
    .object({en: textSchema(max).min(1)})
    .catchall(textSchema(max))
    .refine(
      text => Object.keys(text).every(tag => languageSchema.safeParse(tag).success),
      'Every key must be a language tag such as ml',
    );
}

export const LOCATION_TYPES = [
  'government_office',
  'hospital',
  'school',
  'transport_hub',
  'park',
  'retail',
  'other',
] as const;
export const locationTypeSchema = z.enum(LOCATION_TYPES);
export type LocationType = z.infer<typeof locationTypeSchema>;

export const FEATURES = [
  'ramp',
  'handrail',
  'tactile_paving',
  'high_contrast_signage',
  'stairs',
  'accessible_parking',
  'grab_bar',
  'lift',
] as const;
export type Feature = (typeof FEATURES)[number];

export const scoreSchema = z.int().min(0).max(100).nullable();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

/** A blank query parameter, as in `?type=&cursor=`, counts as left out. */
export function optionalParameter<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema> | undefined> {
  return z
    .preprocess(
      value => (typeof value === 'string' ? value.trim() || undefined : value),
      schema.optional(),
    )
    .optional();
}

import {z} from 'zod';
import {LIMITS} from '../limits';
import {idSchema, keySchema, localizedSchema, locationTypeSchema, timeSchema} from './fields';

const titleSchema = localizedSchema(LIMITS.name);
const bodySchema = localizedSchema(LIMITS.articleBody);

/** Rises at every edit. An update that names an earlier one is refused. */
export const revisionSchema = z.int32().positive();
/** The articles that ship in the app, and copies kept from an older server, have no revision. */
const storedFields = {id: idSchema, revision: revisionSchema.optional()};

/** A body is plain text. A blank line ends a paragraph; a line may start with `## ` or `- `. */
export const articleInputSchema = z.object({
  category: keySchema,
  title: titleSchema,
  body: bodySchema,
});
export const articleSchema = articleInputSchema.extend({...storedFields, updatedAt: timeSchema});
export type ArticleInput = z.infer<typeof articleInputSchema>;
export type Article = z.infer<typeof articleSchema>;

export const newsInputSchema = z.object({title: titleSchema, body: bodySchema});
export const newsItemSchema = newsInputSchema.extend({...storedFields, publishedAt: timeSchema});
export type NewsInput = z.infer<typeof newsInputSchema>;
export type NewsItem = z.infer<typeof newsItemSchema>;

/** An offset can push a four-digit year out of range once the time is written in UTC. */
const dateSchema = timeSchema.refine(time => {
  const year = new Date(time).getUTCFullYear();
  return year >= 0 && year <= 9999;
}, 'Use a year from 0 to 9999');

const challengeFields = z.object({
  title: titleSchema,
  startsAt: dateSchema,
  endsAt: dateSchema,
  goalCount: z.int().min(1).max(100_000),
  locationType: locationTypeSchema.nullish(),
});

export const challengeInputSchema = challengeFields.refine(
  ({startsAt, endsAt}) => Date.parse(startsAt) < Date.parse(endsAt),
  {path: ['endsAt'], message: 'A challenge ends after it starts'},
);
export type ChallengeInput = z.infer<typeof challengeInputSchema>;

/** `joinedAt` and `progress` are the caller's own. */
export const challengeSchema = challengeFields.extend({
  ...storedFields,
  participants: z.array(idSchema),
  joinedAt: timeSchema.nullable(),
  progress: z.int(),
});
export type Challenge = z.infer<typeof challengeSchema>;

import {z} from 'zod';

/** The `details` of a refusal that names fields. A path reads like `categories.0.questions.2.key`. */
export const problemsSchema = z.array(z.object({path: z.string(), message: z.string()}));
export type Problem = z.infer<typeof problemsSchema>[number];

import {ANSWER_VALUES, LENGTH_UNITS, SLOPE_FORMS} from '@audit/core';
import {z} from 'zod';
import {stampSchema} from '../stamp';
import {storedLocation, storedMeasurement, storedSpot} from '../stored/parts';

// Format 2 adds only optional fields, so a draft of format 1 is read as it is.

const valueSchema = z.enum(ANSWER_VALUES).nullable();
const wordsSchema = z.object({en: z.string()}).catchall(z.string());
const fieldsSchema = z.object({amount: z.string(), rise: z.string(), run: z.string()}).partial();

export const SLOPE_CHOICES = ['rise_run', ...SLOPE_FORMS] as const;

/** The measuring fields, readable or not, and the choices beside them. */
const typedSchema = fieldsSchema.extend({
  unit: z.enum(LENGTH_UNITS),
  form: z.enum(SLOPE_CHOICES),
  /** Beside each field of feet, since a number pad has no ′ or ″. */
  inches: fieldsSchema.optional(),
  /** The auditor stands by a value that the app doubted. */
  confirmed: z.boolean().optional(),
});
export type Typed = z.infer<typeof typedSchema>;

/** Text is kept exactly as typed; it is trimmed at Submit. */
const draftAnswerSchema = z.object({
  /** On a folded follow-up it is kept, but does not count. */
  value: valueSchema,
  note: z.string().optional(),
  suggestion: z.string().optional(),
  photoIds: z.array(z.string()).optional(),
  /** Present only while it is readable and not in doubt. One that was copied has no `typed`. */
  measurement: storedMeasurement.optional(),
  typed: typedSchema.optional(),
  /** The auditor's own answer, which returns if the measurement that replaced it is taken away. */
  byHand: valueSchema.optional(),
  /** The offer to answer from a photo was turned down. */
  offerDeclined: z.boolean().optional(),
});
export type DraftAnswer = z.infer<typeof draftAnswerSchema>;

/** By `answerKey`. */
const answersSchema = z.record(z.string(), draftAnswerSchema);

/** What moving to another question set changed. */
const moveSchema = z.object({
  added: z.array(z.string()),
  /** The questions that had something entered and no longer have a place. */
  dropped: z.array(
    z.object({
      text: wordsSchema,
      spotName: z.string().optional(),
      value: valueSchema,
      note: z.string().optional(),
      photos: z.int(),
    }),
  ),
});
export type Move = z.infer<typeof moveSchema>;

/** Photos on their way into the draft. */
const intakeSchema = z.object({
  source: z.enum(['camera', 'gallery']),
  stored: z.int(),
  /** Zero while the picker is open. */
  picked: z.int(),
});
export type Intake = z.infer<typeof intakeSchema>;

export const draftSchema = z.object({
  stage: z.literal('draft'),
  id: z.string(),
  location: storedLocation,
  questionSetVersion: z.int(),
  questionSetId: z.string().optional(),
  categoryKeys: z.array(z.string()),
  /** Of `categoryKeys`, those that are not asked because the site lacks them, and what they count as. */
  absent: z.record(z.string(), z.enum(['no', 'na'])).optional(),
  spots: z.array(storedSpot).optional(),
  /** The spot removed last, until that is undone or made final. */
  removed: z.object({spot: storedSpot, index: z.int(), answers: answersSchema}).optional(),
  previousAuditId: z.string().nullable(),
  /** A re-audit that was started before the earlier spots reached the device. */
  awaitsSpots: z.boolean().optional(),
  started: stampSchema,
  edited: stampSchema,
  progress: z.object({answered: z.int(), total: z.int()}),
  currentKey: z.string().nullable(),
  /** The answer that is taking in photos. Still set at launch, it means that some were lost. */
  cameraKey: z.string().nullable(),
  intake: intakeSchema.optional(),
  /** The refused audit that this draft replaces. */
  replaces: z.string().optional(),
  moved: moveSchema.optional(),
  /** Absent: as the auditor last chose. */
  withPhone: z.boolean().optional(),
  answers: answersSchema,
});
export type Draft = z.infer<typeof draftSchema>;

export function photoIdsIn(answers: Draft['answers'] = {}): string[] {
  return Object.values(answers).flatMap(({photoIds = []}) => photoIds);
}

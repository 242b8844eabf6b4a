import {randomUUID} from 'node:crypto';
import {
  sectionOf,
  type AnswerValue,
  type AuditSubmission,
  type Category,
  type ChallengeInput,
  type NewLocation,
  type SignUp,
  type Spot,
} from '@audit/core';
import {builtInQuestionSet} from '@audit/core/content';
import sharp from 'sharp';

export const PASSWORD = 'correct horse battery';

export function signUpBody(fields: Partial<SignUp> = {}): SignUp {
  return {
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
    displayName: 'Asha',
    language: 'en',
    ...fields,
  };
}

export function locationBody(fields: Partial<NewLocation> = {}): NewLocation {
  return {
    id: randomUUID(),
    name: 'General Hospital',
    type: 'hospital',
    address: '',
    lat: 9.98,
    lng: 76.28,
    ...fields,
  };
}

export function spotsIn(categoryKey: string, ...names: string[]): Spot[] {
  return names.map(name => ({id: randomUUID(), categoryKey, name}));
}

export interface AuditFields extends Partial<AuditSubmission> {
  /** The answer to every question, at every spot. */
  value?: AnswerValue | ((questionKey: string, spotId?: string) => AnswerValue);
  categories?: Category[];
  /** Spread over the first questions, five to each. */
  photoIds?: string[];
  at?: number;
}

/** A complete audit, by default of the built-in set's first category. */
export function auditBody(
  locationId: string,
  {
    value = 'yes',
    categories = builtInQuestionSet.categories.slice(0, 1),
    photoIds = [],
    at = Date.now(),
    ...fields
  }: AuditFields = {},
): AuditSubmission {
  const answers = categories
    .flatMap(category =>
      sectionOf(category, () => null, fields.spots ?? []).spots.flatMap(spot =>
        category.questions.map(({key}) => ({
          questionKey: key,
          categoryKey: category.key,
          value: typeof value === 'function' ? value(key, spot?.id) : value,
          ...(spot && {spotId: spot.id}),
        })),
      ),
    )
    .map((answer, index) => {
      const own = photoIds.slice(index * 5, index * 5 + 5);
      return own.length > 0 ? {...answer, photoIds: own} : answer;
    });
  return {
    id: randomUUID(),
    locationId,
    questionSetVersion: 1,
    categoryKeys: categories.map(({key}) => key),
    answers,
    startedAt: new Date(at).toISOString(),
    submittedAt: new Date(at).toISOString(),
    ...fields,
  };
}

export function plainJpeg(width = 64, height = 48, background = 'teal'): Promise<Buffer> {
  return sharp({create: {width, height, channels: 3, background}})
    .jpeg()
    .toBuffer();
}

export function photoForm(
  fields: {id: string; auditId: string; questionKey?: string},
  file: Buffer,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({questionKey: 'ramp', ...fields}))
    form.set(name, value);
  form.set('file', new Blob([new Uint8Array(file)], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

export const TEXTS = {title: {en: 'Ramps', ml: 'റാമ്പുകൾ'}, body: {en: 'A gentle slope.'}};

export function challengeBody(
  startsAt: number,
  endsAt: number,
  fields: Partial<ChallengeInput> = {},
): ChallengeInput {
  return {
    title: TEXTS.title,
    startsAt: new Date(startsAt).toISOString(),
    endsAt: new Date(endsAt).toISOString(),
    goalCount: 3,
    ...fields,
  };
}

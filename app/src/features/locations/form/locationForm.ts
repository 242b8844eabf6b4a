import {newLocationSchema, readCoordinate, type Axis, type NewLocation} from '@audit/core';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

/** Its error message is the name of the problem, for the screen to translate. */
function typedCoordinate(axis: Axis): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const read = readCoordinate(typed, axis);
    if ('value' in read) return read.value;
    context.addIssue(read.problem);
    return z.NEVER;
  });
}

export const locationFormSchema = newLocationSchema
  .omit({id: true})
  .extend({lat: typedCoordinate('lat'), lng: typedCoordinate('lng')});

export type LocationFields = Omit<NewLocation, 'id'>;
export type LocationForm = UseFormReturn<
  z.input<typeof locationFormSchema>,
  unknown,
  LocationFields
>;

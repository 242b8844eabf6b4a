import {z} from 'zod';
import {storedLocation} from '../stored/parts';
import {declareShape} from '../stored/shape';
import type {Kind} from './Kind';

/** Deleted, or merged `into` another. */
const fateSchema = z.object({into: storedLocation.optional()});

/** What became of a location that this device's audits name. There is nothing to send. */
export const fateKind: Kind<z.infer<typeof fateSchema>> = {
  prefix: 'fate/',
  shape: declareShape(fateSchema),
};

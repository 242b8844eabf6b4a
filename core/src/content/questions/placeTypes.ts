import type {LocationType} from '../../schemas/fields';

/** Listed here in full: a published version must not change when a location type is added. */
export const BUILDINGS: LocationType[] = [
  'government_office',
  'hospital',
  'school',
  'transport_hub',
  'retail',
  'other',
];

export const EVERYWHERE: LocationType[] = [...BUILDINGS, 'park'];

import type {Feature} from '@audit/core';

interface Prompts {
  /** What the API reports. */
  description: string;
  /** Ways in which the feature appears. */
  subjects: string[];
  /** What is easily taken for it. These count against this feature alone, so a photo can show several. */
  lookAlikes: string[];
}

export const FEATURE_PROMPTS: Record<Feature, Prompts> = {
  ramp: {
    description: 'A ramp or a sloped kerb',
    subjects: [
      'a wheelchair ramp',
      'an access ramp leading up to a building entrance',
      'a wheelchair ramp next to steps',
      'a curb ramp sloping down from the sidewalk to the street',
    ],
    lookAlikes: [
      'a flight of stairs',
      'a speed bump',
      'a pedestrian crossing',
      'a sidewalk with a raised curb',
      'a person in a wheelchair',
      'a wheelchair symbol on a sign',
      'a barrier',
    ],
  },
  handrail: {
    description: 'A handrail beside a ramp, steps or a corridor',
    subjects: [
      'a handrail',
      'stairs with handrails',
      'a ramp with handrails',
      'a handrail along a corridor wall',
    ],
    lookAlikes: ['bare steps', 'a threshold ramp', 'a barrier', 'a bicycle rack', 'a door handle'],
  },
  tactile_paving: {
    description: 'Tactile paving with raised dots or bars',
    subjects: [
      'tactile paving for blind people',
      'yellow tactile paving with raised dots',
      'a tactile guiding path with raised bars on the floor',
    ],
    lookAlikes: ['a manhole cover', 'a pedestrian crossing', 'a speed bump', 'a corridor'],
  },
  high_contrast_signage: {
    description: 'A sign whose letters or symbols stand out from their background',
    subjects: [
      'a sign with large clear letters',
      'a direction sign with an arrow',
      'a sign with a white symbol on a dark background',
      'a signboard above an entrance',
      'a wheelchair symbol on a sign',
    ],
    lookAlikes: ['a person in a wheelchair', 'a map', 'a monument'],
  },
  stairs: {
    description: 'Stairs or steps',
    subjects: [
      'a flight of stairs',
      'outdoor steps',
      'steps leading up to a building entrance',
      'stairs with handrails',
      'a wheelchair ramp next to steps',
    ],
    lookAlikes: ['a threshold ramp', 'a sidewalk with a raised curb', 'a ladder'],
  },
  accessible_parking: {
    description: 'A parking space marked for disabled people',
    subjects: [
      'a disabled parking space with a wheelchair symbol painted on the ground',
      'a handicap reserved parking sign',
      'a van parked in a handicap parking space',
    ],
    lookAlikes: ['a car park', 'an accessible entrance sign', 'a wheelchair ramp'],
  },
  grab_bar: {
    description: 'A grab bar in a toilet or shower',
    subjects: ['a toilet with grab bars', 'a grab bar on a bathroom wall'],
    lookAlikes: ['an ordinary toilet', 'a towel rail', 'a door handle', 'a handrail'],
  },
  lift: {
    description: 'A lift',
    subjects: ['elevator doors', 'the inside of an elevator', 'an elevator button panel'],
    lookAlikes: ['a door', 'a corridor', 'a machine', 'metal lockers'],
  },
};

/** What else an auditor's camera sees. These count against every feature. */
export const BACKGROUNDS = [
  'a blank wall',
  'a lawn',
  'trees and plants',
  'a road',
  'paving stones',
  'a concrete surface',
  'a tiled floor',
  'a metal grating',
  'wooden planks',
  'a fence or a gate',
  'a bollard',
  'a bench',
  'parked cars',
  'a building',
  'a room',
  'people',
];

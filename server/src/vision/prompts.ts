import type {Feature} from '@audit/core';

interface Prompts {
  /** What the API reports. */
  description: string;
  /** Ways in which the feature appears. */
  subjects: string[];
  /** What is easily taken for it. These count against this feature alone, so a photo can show several. */
  lookAlikes: string[];
  /** The evidence at which the confidence is one half. */
  threshold: number;
  /** It is usually a small patch of the photo, so one close-up is enough. */
  onTheGround?: true;
}

// After changing a caption, run scripts/embed-captions.ts.
export const FEATURE_PROMPTS: Record<Feature, Prompts> = {
  ramp: {
    description: 'A ramp or a sloped kerb',
    subjects: [
      'a wheelchair ramp',
      'an access ramp leading up to a building entrance',
      'a curb ramp sloping down from the sidewalk to the street',
      'a long sloping ramp with handrails',
      'a portable ramp over a step',
    ],
    lookAlikes: [
      'a flight of stairs',
      'a speed bump',
      'a pedestrian crossing',
      'a sidewalk with a raised curb',
      'a person in a wheelchair',
      'a wheelchair symbol on a sign',
      'a barrier',
      'stairs with handrails',
      'steps leading up to a building entrance',
      'a staircase with handrails and tactile paving',
      'stairs seen from the top',
      'a level entrance with glass doors',
      'tactile paving for blind people',
      'a corridor',
      'a handrail',
      'rubber speed cushions on a road',
      'a gate',
      'an escalator',
    ],
    threshold: -0.5,
  },
  handrail: {
    description: 'A handrail beside a ramp, steps or a corridor',
    subjects: [
      'a handrail',
      'stairs with handrails',
      'a ramp with handrails',
      'a handrail along a corridor wall',
      'a metal handrail beside steps',
    ],
    lookAlikes: [
      'bare steps',
      'a threshold ramp',
      'a barrier',
      'a bicycle rack',
      'a door handle',
      'a balcony railing',
      'a grab bar on a bathroom wall',
      'a flight of stairs without a railing',
    ],
    threshold: -0.8,
  },
  tactile_paving: {
    description: 'Tactile paving with raised dots or bars',
    subjects: [
      'tactile paving for blind people',
      'yellow tactile paving with raised dots',
      'a strip of yellow tactile tiles in front of a door',
      'a tactile guiding path with raised bars on the floor',
    ],
    lookAlikes: [
      'a manhole cover',
      'a pedestrian crossing',
      'a speed bump',
      'a corridor',
      'a doormat',
      'a yellow line painted on the ground',
      'steps with yellow edges',
      'a glass door',
      'elevator doors',
      'a wheelchair ramp',
      'anti-slip strips on stairs',
      'a green mat on brick paving',
    ],
    threshold: -0.6,
    onTheGround: true,
  },
  high_contrast_signage: {
    description: 'A sign whose letters or symbols stand out from their background',
    subjects: [
      'a sign with large clear letters',
      'a direction sign with an arrow',
      'a sign with a white symbol on a dark background',
      'a signboard above an entrance',
      'a wheelchair symbol on a sign',
      'a shop front with its name in large letters',
      'a toilet sign on a wall',
      'a room name sign',
    ],
    lookAlikes: [
      'a person in a wheelchair',
      'a map',
      'a monument',
      'a painting on a wall',
      'a bookshelf',
      'a glass door',
    ],
    threshold: -2.1,
  },
  stairs: {
    description: 'Stairs or steps',
    subjects: [
      'a flight of stairs',
      'outdoor steps',
      'steps leading up to a building entrance',
      'stairs with handrails',
      'stairs seen from the top',
      'a close-up of stair treads',
      'a few steps in front of a door',
    ],
    lookAlikes: [
      'a threshold ramp',
      'a sidewalk with a raised curb',
      'a ladder',
      'a wheelchair ramp',
      'a ramp with handrails',
      'rows of seats',
      'a level entrance with glass doors',
    ],
    threshold: -1.5,
  },
  accessible_parking: {
    description: 'A parking space marked for disabled people',
    subjects: [
      'a disabled parking space with a wheelchair symbol painted on the ground',
      'a handicap reserved parking sign',
      'a van parked in a handicap parking space',
      'a blue disabled parking bay in a parking garage',
      'a wheelchair symbol painted on asphalt',
    ],
    lookAlikes: [
      'a car park',
      'an accessible entrance sign',
      'a wheelchair ramp',
      'an empty parking garage',
      'a wheelchair symbol on a door',
      'a person in a wheelchair',
      'road markings',
      'a pedestrian crossing',
    ],
    threshold: -1.1,
    onTheGround: true,
  },
  grab_bar: {
    description: 'A grab bar in a toilet or shower',
    subjects: [
      'a toilet with grab bars',
      'a grab bar on a bathroom wall',
      'an accessible toilet with support rails',
      'a shower with grab bars',
    ],
    lookAlikes: [
      'an ordinary toilet',
      'a towel rail',
      'a door handle',
      'a handrail',
      'a toilet door',
    ],
    threshold: -0.7,
  },
  lift: {
    description: 'A lift',
    subjects: [
      'elevator doors',
      'the inside of an elevator',
      'an elevator button panel',
      'a lobby with an elevator',
    ],
    lookAlikes: [
      'a door',
      'a corridor',
      'a machine',
      'metal lockers',
      'a glass door',
      'a toilet door',
      'double doors',
    ],
    threshold: 0.5,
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
  'a wall',
  'a floor',
  'a ceiling',
  'a window',
  'furniture',
];

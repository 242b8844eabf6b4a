import type {Answer, NewLocation} from '@audit/core';

/** No Indian number starts with 0 after the country code. */
export const PEOPLE = {
  auditor: {displayName: 'Asha Demo', phone: '+91 00000 00001'},
  colleague: {displayName: 'Ravi Demo', phone: '+91 00000 00002'},
  admin: {displayName: 'Demo Admin'},
};
export type Person = keyof typeof PEOPLE;

/** By question key, followed by `@` and a name at a place that has spots. */
type Findings = Record<string, Pick<Answer, 'value' | 'note' | 'suggestion' | 'measurement'>>;

export interface Visit {
  by: Person;
  daysAgo: number;
  /** Yes, Partial and No as y, p and n, repeated over the questions that have no finding. */
  pattern: string;
  findings?: Findings;
}

const STEPS_ONLY: Findings = {
  'entrances.step_free': {
    value: 'no',
    note: 'Four steps at the door, with no ramp beside them.',
    suggestion: 'There is room for a ramp along the left wall.',
  },
};

const NO_TOILET: Findings = {
  'restrooms.unlocked': {
    value: 'no',
    note: 'The only wide cubicle is locked and used as a store.',
    suggestion: 'Clear the cubicle and keep it unlocked in opening hours.',
  },
};

function at(spot: string, findings: Findings): Findings {
  return Object.fromEntries(Object.entries(findings).map(([key, one]) => [`${key}@${spot}`, one]));
}

const HOSPITAL_SPOTS = {
  entrances: ['Main gate', 'Casualty', 'Outpatients'],
  restrooms: ['Casualty', 'Outpatients', 'Block B, floor 1', 'Maternity'],
  lifts: ['Block A', 'Maternity'],
};

const HOSPITAL_UNMENDED: Findings = {
  ...at('Main gate', STEPS_ONLY),
  ...at('Block B, floor 1', NO_TOILET),
  'entrances.ramp@Outpatients': {value: 'yes'},
  'entrances.ramp_slope@Outpatients': {value: 'no', measurement: {rise: 450, run: 2700}},
  'restrooms.door_width@Maternity': {value: 'no', measurement: 680},
};

const HOSPITAL_BEFORE: Findings = {
  ...HOSPITAL_UNMENDED,
  'entrances.door_width@Casualty': {
    value: 'no',
    measurement: 720,
    note: 'One leaf is bolted shut.',
  },
  'lifts.provided@Maternity': {value: 'no', note: 'Out of order since the monsoon.'},
};

const HOSPITAL_AFTER: Findings = {
  ...HOSPITAL_UNMENDED,
  'entrances.door_width@Casualty': {value: 'yes', measurement: 1440, note: 'Both leaves now open.'},
  'lifts.provided@Maternity': {
    value: 'partial',
    note: 'It runs again, but an attendant holds the key.',
  },
};

const OPEN_DRAIN: Findings = {
  'pathways.drains': {
    value: 'no',
    note: 'Two slabs are missing from the drain beside the gate.',
    suggestion: 'Replace the slabs before the monsoon.',
  },
};

const NEW_RAMP: Findings = {
  'entrances.ramp': {value: 'yes', note: 'Built since the last audit.'},
  'entrances.ramp_handrails': {
    value: 'partial',
    note: 'There is a rail on the open side only.',
    suggestion: 'Fit a second rail along the wall.',
  },
};

/** The towns are real. The places, addresses and findings are invented. */
export const PLACES: (Omit<NewLocation, 'id'> & {
  spots?: Record<string, string[]>;
  visits: Visit[];
})[] = [
  {
    name: 'Demo General Hospital',
    type: 'hospital',
    address: '1 Imaginary Road, Kochi',
    lat: 9.99,
    lng: 76.3,
    spots: HOSPITAL_SPOTS,
    visits: [
      {by: 'auditor', daysAgo: 58, pattern: 'ynpypny', findings: HOSPITAL_BEFORE},
      {by: 'colleague', daysAgo: 4, pattern: 'ypyyypy', findings: HOSPITAL_AFTER},
    ],
  },
  {
    name: 'Demo Village Office',
    type: 'government_office',
    address: '2 Imaginary Road, Thrissur',
    lat: 10.53,
    lng: 76.22,
    visits: [
      {by: 'colleague', daysAgo: 45, pattern: 'ynpnpnp', findings: {...STEPS_ONLY, ...NO_TOILET}},
      {by: 'auditor', daysAgo: 2, pattern: 'yypypnp', findings: {...NEW_RAMP, ...NO_TOILET}},
    ],
  },
  {
    name: 'Demo Bus Station',
    type: 'transport_hub',
    address: '3 Imaginary Road, Kozhikode',
    lat: 11.27,
    lng: 75.8,
    visits: [
      {
        by: 'auditor',
        daysAgo: 9,
        pattern: 'npnynnp',
        findings: {
          ...OPEN_DRAIN,
          ...NO_TOILET,
          'transport_hub.boarding': {
            value: 'no',
            note: 'Every bus has three high steps.',
            suggestion: 'Raise one bay, and run a low-floor bus from it.',
          },
        },
      },
    ],
  },
  {
    name: 'മാതൃകാ ഡെമോ സ്കൂൾ (Demo School)',
    type: 'school',
    address: '4 Imaginary Road, Kottayam',
    lat: 9.6,
    lng: 76.53,
    visits: [
      {
        by: 'colleague',
        daysAgo: 20,
        pattern: 'yypynyp',
        findings: {
          'school.stage': {
            value: 'no',
            note: 'സ്റ്റേജിലേക്ക് പടികൾ മാത്രമേയുള്ളൂ.',
            suggestion: 'സ്റ്റേജിന്റെ ഒരു വശത്ത് റാമ്പ് പണിയുക.',
          },
        },
      },
    ],
  },
  {
    name: 'Demo Lakeside Park',
    type: 'park',
    address: '5 Imaginary Road, Kollam',
    lat: 8.9,
    lng: 76.61,
    visits: [{by: 'auditor', daysAgo: 30, pattern: 'yyyypyy', findings: OPEN_DRAIN}],
  },
  {
    name: 'Demo Health Centre',
    type: 'hospital',
    address: '6 Imaginary Road, Thiruvananthapuram',
    lat: 8.52,
    lng: 76.95,
    visits: [
      {by: 'colleague', daysAgo: 13, pattern: 'pnnnpnn', findings: {...STEPS_ONLY, ...NO_TOILET}},
    ],
  },
  {
    name: 'Demo Market',
    type: 'retail',
    address: '7 Imaginary Road, Palakkad',
    lat: 10.78,
    lng: 76.65,
    visits: [],
  },
  {
    name: 'Demo Library',
    type: 'other',
    address: '8 Imaginary Road, Kannur',
    lat: 11.88,
    lng: 75.39,
    visits: [],
  },
];

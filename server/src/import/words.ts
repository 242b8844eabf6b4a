import {searchKey, type ListField, type LocationType} from '@audit/core';

/** Lower case, with single spaces between words and no punctuation. */
export function wordsOf(text: string): string {
  return searchKey(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[.'’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

function anyOf(list: string): string {
  return `(${list.split(', ').map(wordsOf).join('|')})`;
}

/** Matches a text that holds one of the listed words. */
function holding(list: string): RegExp {
  return new RegExp(`(^| )${anyOf(list)}s?( |$)`);
}

const PLACE = anyOf(
  'facility, institution, location, place, site, building, school, hospital, office, centre, center, health facility',
);

function ofPlace(list: string): RegExp {
  const word = anyOf(list);
  return new RegExp(`^(${PLACE} ?${word}|${word} (of )?(the )?${PLACE})$`);
}

function exactly(list: string): RegExp {
  return new RegExp(`^${anyOf(list)}$`);
}

const POSITION = exactly(
  'coordinates, co ordinates, position, gps, gps coordinates, gps location, lat long, lat lng, lat lon, latitude longitude, geolocation, map link',
);

/** The headings that a field goes by, surest first. "District Name" is never the place's name. */
export const HEADINGS: Record<ListField, RegExp[]> = {
  name: [
    ofPlace('name'),
    exactly('name, नाम, स्थान का नाम, संस्था का नाम, പേര്, സ്ഥാപനം, സ്ഥാപനത്തിന്റെ പേര്'),
    new RegExp(`^${PLACE}$`),
  ],
  type: [
    exactly('type, प्रकार, തരം'),
    ofPlace('type, category'),
    exactly('category, kind, श्रेणी, വിഭാഗം'),
  ],
  address: [
    exactly('address, पता, വിലാസം, മേൽവിലാസം'),
    ofPlace('address'),
    /^((full|postal|street) address|address (line )?1)$/,
  ],
  lat: [/^(lat|latitude|अक्षांश|അക്ഷാംശം)$/, POSITION, holding('lat, latitude'), /^y$/],
  lng: [
    /^(lng|lon|long|longitude|देशांतर|देशान्तर|രേഖാംശം)$/,
    POSITION,
    holding('lng, lon, longitude'),
    /^(x|(gps )?long( deg(rees)?)?)$/,
  ],
};

/** The first that matches wins, so a medical college is a hospital and a bus station office a hub. */
const TYPES: [LocationType, RegExp][] = [
  [
    'hospital',
    holding(
      'hospital, clinic, dispensary, medical college, health centre, health center, sub centre, subcentre, phc, chc, fhc, uphc, अस्पताल, चिकित्सालय, स्वास्थ्य केंद्र, ആശുപത്രി, ആരോഗ്യ കേന്ദ്രം, ആരോഗ്യകേന്ദ്രം',
    ),
  ],
  [
    'school',
    holding(
      'school, college, university, anganwadi, विद्यालय, स्कूल, महाविद्यालय, സ്കൂൾ, വിദ്യാലയം, കോളേജ്, അങ്കണവാടി',
    ),
  ],
  [
    'transport_hub',
    holding(
      'transport, railway station, metro station, bus stand, bus station, bus stop, bus terminal, airport, jetty, परिवहन केंद्र, रेलवे स्टेशन, बस अड्डा, ഗതാഗത കേന്ദ്രം, ബസ് സ്റ്റാൻഡ്, റെയിൽവേ സ്റ്റേഷൻ',
    ),
  ],
  [
    'government_office',
    holding(
      'office, panchayat, collectorate, court, police station, civil station, कार्यालय, दफ़्तर, ഓഫീസ്, കാര്യാലയം',
    ),
  ],
  ['park', holding('park, garden, playground, पार्क, उद्यान, പാർക്ക്')],
  ['retail', holding('retail, shop, store, mall, market, supermarket, दुकान, കട, വ്യാപാര സ്ഥാപനം')],
  ['other', holding('other, अन्य, മറ്റുള്ളവ')],
];

export function typeNamed(text: string): LocationType | undefined {
  const words = wordsOf(text);
  return TYPES.find(([, names]) => names.test(words))?.[0];
}

/** What people and programs write where they have no value. */
export function isBlank(cell: string): boolean {
  return /^(#?n\/?a|n\.a\.?|nan|null|nil|none|not available|unknown|[\p{Pd}.?]*)$/iu.test(cell);
}

/** Apart from the articles, so that loading the questions does not load their bodies. */
export const ARTICLE_IDS = {
  howToAudit: '6b348523-79a3-4361-b924-585a2577b08b',
  scoring: '345dfd24-1da9-46a5-815a-25b564ba97b8',
  entrances: '38fe8147-5df0-4f25-b449-40df215e715f',
  ramps: '05f36ad3-894d-45e9-b0f1-5a5c097d81be',
  parking: '014f4bce-b41b-4ce6-9557-9b8bc7414722',
  pathways: 'af8446b1-eb31-43d4-832f-16bb052e0f6f',
  restrooms: '5cadfb9d-5ef5-4f9c-82f0-33b0215ad627',
  internalRoutes: 'f28509bc-efa5-4d22-9d2d-49ee93ca3c2b',
  lifts: 'cc1f51ee-ea94-4da6-b500-a2b793a39742',
  signage: 'ccfc1fae-04e0-48de-a5b1-c228b9037f08',
  serviceCounters: '1065c486-1b8b-4d45-8c5c-6dfcf7b5fd62',
  emergencyExits: '5cfc6e7d-9b28-403e-b2a5-c5fbd9aa954a',
  hospital: 'e63a9029-17bc-4ca8-85ec-597d3f270be7',
  school: '4c0f3a4a-5a8b-4df9-b6e6-c764cd1484cd',
  transportHub: 'c3ce41b5-8d88-4de9-a83f-42afa1a42cb5',
  park: '9ebf4ab2-8858-41aa-bb03-5fb88c4aefd5',
} as const;

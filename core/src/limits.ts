const MEGABYTE = 1024 * 1024;

/** The app enforces these while typing, so it never queues what the server will refuse. */
export const LIMITS = {
  name: 200,
  address: 500,
  note: 4000,
  sentence: 1000,
  articleBody: 50_000,
  email: 254,
  passwordMin: 8,
  passwordMax: 200,
  categories: 100,
  questions: 2000,
  spotsPerCategory: 30,
  answers: 2000,
  jsonBytes: 5 * MEGABYTE,
  photoBytes: 20 * MEGABYTE,
  photoPixels: 100_000_000,
  photoSide: 20_000,
  photoEdge: 1600,
  photosPerQuestion: 5,
} as const;

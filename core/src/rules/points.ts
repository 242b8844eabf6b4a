const PER_AUDIT = 10;
const PER_PHOTO = 2;
const MAX_PHOTOS = 10;

export function pointsFor(analysedPhotos: number): number {
  return PER_AUDIT + PER_PHOTO * Math.min(analysedPhotos, MAX_PHOTOS);
}

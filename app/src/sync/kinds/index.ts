import {auditKind} from './audit';
import {checkKind} from './check';
import {deletionKind} from './deletion';
import {fateKind} from './fate';
import type {Kind} from './Kind';
import {languageKind} from './language';
import {locationKind} from './location';
import {photoKind} from './photo';

/** Within a lane, earlier kinds go first. */
export const KINDS: readonly Kind<unknown>[] = [
  locationKind,
  auditKind,
  photoKind,
  checkKind,
  languageKind,
  deletionKind,
  fateKind,
];

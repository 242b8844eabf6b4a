import type {Article} from '../../schemas/content';
import {emergencyExits} from './emergencyExits';
import {entrances} from './entrances';
import {hospital} from './hospital';
import {howToAudit} from './howToAudit';
import {internalRoutes} from './internalRoutes';
import {lifts} from './lifts';
import {park} from './park';
import {parking} from './parking';
import {pathways} from './pathways';
import {ramps} from './ramps';
import {restrooms} from './restrooms';
import {school} from './school';
import {scoring} from './scoring';
import {serviceCounters} from './serviceCounters';
import {signage} from './signage';
import {transportHub} from './transportHub';

/** In reading order: the basics, then the categories as the survey asks them. */
export const builtInArticles: Article[] = [
  howToAudit,
  scoring,
  entrances,
  ramps,
  parking,
  pathways,
  restrooms,
  internalRoutes,
  lifts,
  signage,
  serviceCounters,
  emergencyExits,
  hospital,
  school,
  transportHub,
  park,
];

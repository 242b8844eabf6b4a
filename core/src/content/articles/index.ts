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
import {rightsAct} from './rightsAct';
import {school} from './school';
import {scoring} from './scoring';
import {serviceCounters} from './serviceCounters';
import {signage} from './signage';
import {transportHub} from './transportHub';

/**
 * In reading order: the basics, then the categories as the survey asks them. A changed article
 * needs a later `updatedAt`, or servers that already hold it keep the old text.
 */
export const builtInArticles: Article[] = [
  howToAudit,
  scoring,
  rightsAct,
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

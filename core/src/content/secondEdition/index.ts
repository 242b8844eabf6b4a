import type {QuestionSet} from '../../schemas/questionSet';
import {emergencyExits} from './emergencyExits';
import {entrances} from './entrances';
import {hospital} from './hospital';
import {internalRoutes} from './internalRoutes';
import {lifts} from './lifts';
import {park} from './park';
import {parking} from './parking';
import {pathways} from './pathways';
import {restrooms} from './restrooms';
import {school} from './school';
import {serviceCounters} from './serviceCounters';
import {signage} from './signage';
import {transportHub} from './transportHub';

/** Each server gives it its own next version number, so the app gets it from there. */
export const secondEdition: Pick<QuestionSet, 'id' | 'categories'> = {
  id: '7d0b1c52-3e6f-4a89-9b47-52f1e8a6c3d4',
  categories: [
    entrances,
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
  ],
};

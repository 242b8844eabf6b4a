import type {QuestionSet} from '../schemas/questionSet';
import {emergencyExits} from './questions/emergencyExits';
import {entrances} from './questions/entrances';
import {hospital} from './questions/hospital';
import {internalRoutes} from './questions/internalRoutes';
import {lifts} from './questions/lifts';
import {park} from './questions/park';
import {parking} from './questions/parking';
import {pathways} from './questions/pathways';
import {restrooms} from './questions/restrooms';
import {school} from './questions/school';
import {serviceCounters} from './questions/serviceCounters';
import {signage} from './questions/signage';
import {transportHub} from './questions/transportHub';

/** Version 1, which ships in the app and seeds the server. Audits are scored against it for good. */
export const builtInQuestionSet: QuestionSet = {
  id: 'cce8df24-825c-4e10-b65a-4e84c3b1a010',
  version: 1,
  active: true,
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

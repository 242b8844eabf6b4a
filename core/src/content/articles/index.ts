import type {Article} from '../../schemas/content';
import {entrances} from './entrances';

export const builtInArticles: Article[] = [entrances];

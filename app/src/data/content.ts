import {articleSchema, challengeSchema} from '@audit/core';
import {listing} from './resource';

export const articles = {...listing('/articles', articleSchema), resident: true};

/** The last to end comes first. */
export const challenges = listing('/challenges', challengeSchema);

import {
  holdingsQuestionSchema,
  holdingsSchema,
  totalsQuestionSchema,
  totalsSchema,
} from '@audit/core';
import type {Context} from '../context';
import type {Api} from '../http/api';
import {readHoldings} from './holdings';
import {readTotals} from './totals';

/** What a device asks about its own work. Both only read: they are POSTs for the sake of their lists. */
export function refillRoutes(api: Api, context: Context): void {
  api.post(
    '/me/holdings',
    {
      schema: {
        description:
          'Says which of these the server lacks. While the last seal holds, ask only about newer work.',
        body: holdingsQuestionSchema,
        response: {200: holdingsSchema},
      },
    },
    ({actor, body}) => readHoldings(context, actor.id, body),
  );

  api.post(
    '/me/totals',
    {schema: {body: totalsQuestionSchema, response: {200: totalsSchema}}},
    ({actor, body}) => readTotals(context.db, actor.id, body.auditIds),
  );
}

import * as v from 'valibot';
import type { ScreenName, ScreenParamList } from './types';

const MAX_ID_LENGTH = 4000;
const MAX_TEXT_LENGTH = 200;

const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));
const OptionalTextSchema = v.optional(
  v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH)),
);

type DeepLinks = {
  [Name in ScreenName]?: {
    /** A React Navigation path pattern. */
    path: string;
    /** Validates path and query parameters, and drops all others. */
    paramsSchema: v.GenericSchema<unknown, ScreenParamList[Name]>;
  };
};

export const DEEP_LINKS: DeepLinks = {
  AlertDetail: {
    path: 'alert/:alertId',
    paramsSchema: v.object({ alertId: IdSchema }),
  },
  Departures: {
    path: 'stop/:stopId',
    paramsSchema: v.object({ stopId: IdSchema }),
  },
  JourneyDetail: {
    path: 'journey/:journeyId',
    paramsSchema: v.object({
      journeyId: IdSchema,
      fromName: OptionalTextSchema,
      toName: OptionalTextSchema,
    }),
  },
  SearchLink: {
    path: 'search',
    paramsSchema: v.object({
      from: OptionalTextSchema,
      to: OptionalTextSchema,
    }),
  },
  Shop: {
    path: 'product/:productId?',
    paramsSchema: v.object({ productId: OptionalTextSchema }),
  },
  Ticket: {
    path: 'ticket/:ticketId',
    paramsSchema: v.object({ ticketId: IdSchema }),
  },
  Tickets: {
    path: 'tickets',
    paramsSchema: v.pipe(
      v.unknown(),
      v.transform(() => undefined),
    ),
  },
};

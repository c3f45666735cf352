import { JourneyResponseSchema, JourneysResponseSchema } from '@taktline/core';
import type { FastifyReply } from 'fastify';
import * as v from 'valibot';
import { getEpochSeconds } from '../../../clock';
import type { HttpServer } from '../../../http/HttpServer';
import type { ServerContext } from '../../../ServerContext';
import type { Snapshot } from '../../snapshot/Snapshot';
import type { TransitServices } from '../../TransitServices';
import { JourneyIdSchema } from '../journeyIds';
import type { RoutingRequest } from '../routingMessages';
import { TRIM_VALUES, trimJourneyReference } from '../trimJourneyReference';
import {
  createJourneyQuery,
  JourneyParametersSchema,
} from './journeyParameters';
import { RoutingPool } from './RoutingPool';

export function registerJourneyRoutes(
  app: HttpServer,
  context: ServerContext,
  { clock, realtime, snapshots }: TransitServices,
): void {
  async function startPool(snapshot: Snapshot): Promise<RoutingPool> {
    const pool = new RoutingPool(context, snapshot);
    try {
      await Promise.all(
        Array.from({ length: context.settings.ROUTING_WORKERS }, () =>
          pool.runRequest(
            { type: 'prepare', time: getEpochSeconds(clock) },
            realtime.getState(snapshot),
          ),
        ),
      );
    } catch (error) {
      await pool.close();
      throw error;
    }
    return pool;
  }
  const getPool = snapshots.deriveState(startPool, pool => pool.close());

  /** The worker serializes the response, so the route's schema only documents it. */
  async function sendResult(
    reply: FastifyReply,
    request: RoutingRequest,
  ): Promise<void> {
    const body = await getPool().runRequest(request, realtime.getState());
    await reply.type('application/json; charset=utf-8').send(body);
  }

  app.get(
    '/journeys',
    {
      schema: {
        summary: 'One page of journeys between two stations or positions',
        querystring: JourneyParametersSchema,
        response: { 200: JourneysResponseSchema },
      },
    },
    ({ query }, reply) =>
      sendResult(reply, {
        type: 'plan',
        query: createJourneyQuery(query, getEpochSeconds(clock)),
      }),
  );
  app.get(
    '/journeys/:id',
    {
      schema: {
        summary: 'One journey with current predictions',
        params: v.object({ id: JourneyIdSchema }),
        querystring: v.object({ trim: v.optional(v.picklist(TRIM_VALUES)) }),
        response: { 200: JourneyResponseSchema },
      },
    },
    ({ params, query }, reply) =>
      sendResult(reply, {
        type: 'refresh',
        reference: trimJourneyReference(params.id, query.trim),
      }),
  );
}

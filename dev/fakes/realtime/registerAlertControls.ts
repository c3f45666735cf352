import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { getEpochSeconds, type Clock } from '../../../apps/server/src/clock';
import type { HttpServer } from '../../../apps/server/src/http/HttpServer';
import { AlertEffect } from '../../../apps/server/src/transit/realtime/decodeFeedMessage';
import type { FeedScenario } from './FeedScenario';

const IdListSchema = v.pipe(
  v.optional(v.array(v.string()), []),
  v.transform(ids => (ids.length > 0 ? ids : [undefined])),
);

const AlertSchema = v.object({
  header: v.pipe(v.string(), v.nonEmpty()),
  description: v.optional(v.string(), ''),
  lineIds: IdListSchema,
  stopIds: IdListSchema,
  startsInMinutes: v.optional(v.pipe(v.number(), v.integer()), 0),
  durationMinutes: v.optional(
    v.pipe(v.number(), v.integer(), v.minValue(1)),
    120,
  ),
  noService: v.optional(v.boolean(), false),
});

export function registerAlertControls(
  fakeServer: HttpServer,
  scenario: FeedScenario,
  clock: Clock,
): void {
  fakeServer.post(
    '/realtime/alerts',
    { schema: { body: AlertSchema } },
    ({ body }) => {
      const id = randomUUID();
      const start = getEpochSeconds(clock) + 60 * body.startsInMinutes;
      scenario.alerts.push({
        id,
        alert: {
          activePeriod: [{ start, end: start + 60 * body.durationMinutes }],
          informedEntity: body.lineIds.flatMap(routeId =>
            body.stopIds.map(stopId => ({ routeId, stopId })),
          ),
          effect: body.noService
            ? AlertEffect.NO_SERVICE
            : AlertEffect.OTHER_EFFECT,
          headerText: { translation: [{ text: body.header }] },
          descriptionText: { translation: [{ text: body.description }] },
        },
      });
      return { id };
    },
  );
}

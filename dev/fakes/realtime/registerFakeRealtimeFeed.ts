import * as v from 'valibot';
import { getEpochSeconds, type Clock } from '../../../apps/server/src/clock';
import type { HttpServer } from '../../../apps/server/src/http/HttpServer';
import type { TransitServices } from '../../../apps/server/src/transit/TransitServices';
import { encodeFeedMessage } from './encodeFeedMessage';
import { ENTITY_LISTERS } from './entityListers';
import { createFeedScenario, FEED_MODES } from './FeedScenario';
import { registerAlertControls } from './registerAlertControls';
import { registerTripControls } from './registerTripControls';

const ResetSchema = v.nullish(
  v.object({
    seededDelays: v.optional(v.boolean()),
    seededAlerts: v.optional(v.boolean()),
  }),
);

/** Serves GTFS-Realtime messages about the API's active timetable, and the controls that change them. */
export function registerFakeRealtimeFeed(fakeServer: HttpServer, clock: Clock) {
  const scenario = createFeedScenario();
  let transit: TransitServices | undefined;
  const getTimetable = () => transit!.snapshots.getSnapshot().timetable;

  async function waitUntilServed(): Promise<void> {
    if (transit?.snapshots.hasSnapshot()) {
      await transit.realtime.pollSources();
    }
  }

  for (const [kind, listEntities] of Object.entries(ENTITY_LISTERS)) {
    let message = encodeFeedMessage([]);
    fakeServer.get(`/realtime/${kind}.pb`, (_request, reply) => {
      if (scenario.mode === 'normal' && transit?.snapshots.hasSnapshot()) {
        const time = getEpochSeconds(clock);
        message = encodeFeedMessage(
          listEntities(getTimetable(), scenario, time),
          time,
        );
      }
      return scenario.mode === 'failing'
        ? reply.code(503).send()
        : reply
            .type('application/x-protobuf')
            .send(
              scenario.mode === 'corrupt' ? message.subarray(0, -1) : message,
            );
    });
  }

  registerTripControls(fakeServer, scenario, getTimetable);
  registerAlertControls(fakeServer, scenario, clock);
  const getStatus = () => ({
    mode: scenario.mode,
    changeCount: scenario.tripChanges.size + scenario.alerts.length,
  });
  fakeServer.get('/realtime', getStatus);
  fakeServer.post(
    '/realtime/mode',
    { schema: { body: v.object({ mode: v.picklist(FEED_MODES) }) } },
    ({ body }) => {
      scenario.mode = body.mode;
      return getStatus();
    },
  );
  fakeServer.post(
    '/realtime/reset',
    { schema: { body: ResetSchema } },
    ({ body }) => {
      Object.assign(
        scenario,
        createFeedScenario(body?.seededDelays, body?.seededAlerts),
      );
      return getStatus();
    },
  );
  // A control or a clock change is answered only after the API has polled its effect.
  fakeServer.addHook('preSerialization', async request => {
    if (
      request.method === 'POST' &&
      /^\/(realtime\/|clock)/.test(request.url)
    ) {
      await waitUntilServed();
    }
  });

  return {
    /** Returns the region file's three realtime keys. */
    getSources: (fakesUrl: string) =>
      Object.fromEntries(
        Object.keys(ENTITY_LISTERS).map(kind => [
          `${kind}Source`,
          `${fakesUrl}/realtime/${kind}.pb`,
        ]),
      ),
    /** Messages are empty before this call. It resolves when the API serves the first full ones. */
    connectServer(services: TransitServices): Promise<void> {
      transit = services;
      return waitUntilServed();
    },
  };
}

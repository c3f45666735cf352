import { formatInstant, InstantSchema, MINUTE_MS } from '@taktline/core';
import * as v from 'valibot';
import type { HttpServer } from '../../apps/server/src/http/HttpServer';
import type { AdjustableClock } from './createAdjustableClock';

const ClockChangeSchema = v.union([
  v.object({ time: InstantSchema }),
  v.object({ advanceMinutes: v.pipe(v.number(), v.integer()) }),
]);

export function registerClockControls(
  fakeServer: HttpServer,
  clock: AdjustableClock,
): void {
  const getClockState = () => ({ time: formatInstant(clock.getTimeMs()) });
  fakeServer.get('/clock', getClockState);
  fakeServer.post(
    '/clock',
    { schema: { body: ClockChangeSchema } },
    ({ body }) => {
      clock.setTimeMs(
        'time' in body
          ? Date.parse(body.time)
          : clock.getTimeMs() + body.advanceMinutes * MINUTE_MS,
      );
      return getClockState();
    },
  );
}

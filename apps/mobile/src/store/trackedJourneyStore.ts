import { JourneySchema } from '@taktline/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { JourneyEndpointSchema } from '../utils/journeyEndpoint';
import { createPersistedStore } from './createPersistedStore';

const TrackedJourneySchema = v.object({
  journey: JourneySchema,
  from: JourneyEndpointSchema,
  to: JourneyEndpointSchema,
  /** Server time at which `journey` was fetched. */
  updatedAtMs: v.number(),
  /** Server time at which tracking began. */
  startedAtMs: v.number(),
  /** Identifies the interruption that a notification has already announced. */
  notifiedInterruptionKey: v.nullable(v.string()),
});
export type TrackedJourney = v.InferOutput<typeof TrackedJourneySchema>;

export function createTrackedJourneyStore(storage: KeyValueStorage) {
  return createPersistedStore({
    storage,
    key: 'tracked-journey',
    version: 1,
    schema: v.object({ tracked: v.nullable(TrackedJourneySchema) }),
    initialState: { tracked: null },
  });
}

import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { createPersistedStore } from './createPersistedStore';

export function createAlertNotificationStore(storage: KeyValueStorage) {
  return createPersistedStore({
    storage,
    key: 'alert-notifications',
    version: 1,
    schema: v.object({
      isEnabled: v.boolean(),
      /** Null until the first check after opting in, which records the existing alerts. */
      knownAlertIds: v.nullable(v.array(v.string())),
    }),
    initialState: { isEnabled: false, knownAlertIds: null },
  });
}

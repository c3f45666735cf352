import { ProfileSchema } from '@taktline/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { createPersistedStore } from './createPersistedStore';

/** A profile without a token means that the session has expired. */
export function createSessionStore(secureStorage: KeyValueStorage) {
  return createPersistedStore({
    storage: secureStorage,
    key: 'session',
    version: 1,
    schema: v.object({
      token: v.nullable(v.string()),
      profile: v.nullable(ProfileSchema),
      /** Tokens that were signed out on the device and are still valid on the server. */
      unrevokedTokens: v.optional(v.array(v.string()), []),
    }),
    initialState: { token: null, profile: null, unrevokedTokens: [] },
  });
}

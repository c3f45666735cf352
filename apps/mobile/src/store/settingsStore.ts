import { LANGUAGES } from '@taktline/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { createPersistedStore } from './createPersistedStore';

const SettingsSchema = v.object({
  language: v.picklist(['system', ...LANGUAGES]),
  theme: v.picklist(['system', 'light', 'dark']),
  hasTicketNotifications: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export function createSettingsStore(storage: KeyValueStorage) {
  return createPersistedStore({
    storage,
    key: 'settings',
    version: 1,
    schema: SettingsSchema,
    initialState: {
      language: 'system',
      theme: 'system',
      hasTicketNotifications: true,
    },
  });
}

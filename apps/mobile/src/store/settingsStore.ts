import * as v from 'valibot';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '../constants/appearance';
import type { KeyValueStorage } from '../platform/deviceServices';
import { createPersistedStore } from './createPersistedStore';

const SettingsSchema = v.object({
  language: v.picklist(LANGUAGE_SETTINGS),
  theme: v.picklist(THEME_SETTINGS),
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

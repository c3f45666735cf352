import type { KeyValueStorage } from '../../../apps/mobile/src/platform/deviceServices';
import type { PlatformServices } from '../../../apps/mobile/src/platform/PlatformServices';
import { createFakeDevice } from '../../fakes/app/createFakeDevice';
import type { PhoneStore } from '../../fakes/app/phoneStore';
import { createBrowserFileCache } from '../maps/createBrowserFileCache';
import { STORAGE_PREFIXES } from '../storagePrefixes';
import { BROWSER_COMPONENTS } from './browserComponents';

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

/** The services that the browser backs; the others are the in-memory fakes. */
export function createBrowserServices(
  store: PhoneStore,
): Partial<PlatformServices> {
  return {
    components: BROWSER_COMPONENTS,
    device: createFakeDevice(store, () => Date.now(), [...navigator.languages]),
    fileCache: createBrowserFileCache(),
    secureStorage: createLocalStorage(STORAGE_PREFIXES.secureStorage),
    storage: createLocalStorage(STORAGE_PREFIXES.storage),
  };
}

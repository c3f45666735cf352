import type { DeviceService } from '../../../apps/mobile/src/platform/deviceServices';
import type { PhoneStore } from './phoneStore';

export function createFakeDevice(
  store: PhoneStore,
  getTimeMs: () => number,
  defaultLanguageTags: string[],
): DeviceService {
  return {
    getTimeMs,
    getTimeZone: () => store.getState().timeZone,
    getLanguageTags() {
      const { language } = store.getState();
      return language ? [language] : defaultLanguageTags;
    },
  };
}

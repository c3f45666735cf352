import { MINUTE_MS } from '@taktline/core';
import type { ConnectivityService } from '../../../apps/mobile/src/platform/deviceServices';
import type { PlatformServices } from '../../../apps/mobile/src/platform/PlatformServices';
import { createFakeDevice } from './createFakeDevice';
import { createFakeLinks } from './createFakeLinks';
import { createFakeLocation } from './createFakeLocation';
import { createFakeNotifications } from './createFakeNotifications';
import { createMemoryFileCache } from './createMemoryFileCache';
import { createMemoryStorage } from './createMemoryStorage';
import { FAKE_COMPONENTS } from './fakeComponents';
import type { PhoneStore } from './phoneStore';
import { SAMPLE_TIME_MS } from './samples/sampleTime';

export interface FakePlatformOptions extends Partial<PlatformServices> {
  /** The deep link that launches the app. */
  initialUrl?: string | null;
}

function createFakeConnectivity(store: PhoneStore): ConnectivityService {
  return {
    subscribe(listener) {
      listener(!store.getState().isAirplaneMode);
      return store.subscribe((state, previousState) => {
        if (state.isAirplaneMode !== previousState.isAirplaneMode) {
          listener(!state.isAirplaneMode);
        }
      });
    },
  };
}

/** In-memory services that read and write `store`. The default clock is fixed at `SAMPLE_TIME_MS` plus `clockOffsetMinutes`. */
export function createFakePlatform(
  store: PhoneStore,
  { initialUrl = null, ...overrides }: FakePlatformOptions = {},
) {
  const getSampleTimeMs = () =>
    SAMPLE_TIME_MS + store.getState().clockOffsetMinutes * MINUTE_MS;
  const device =
    overrides.device ?? createFakeDevice(store, getSampleTimeMs, ['en']);
  const { links, openLink } = createFakeLinks(store, initialUrl);
  const platform: PlatformServices = {
    backgroundFetch: {
      setEnabled: async isBackgroundFetchEnabled =>
        store.setState({ isBackgroundFetchEnabled }),
    },
    brightness: {
      setMaxBrightness: async isMaxBrightness =>
        store.setState({ isMaxBrightness }),
    },
    components: FAKE_COMPONENTS,
    connectivity: createFakeConnectivity(store),
    device,
    fileCache: createMemoryFileCache(),
    links,
    location: createFakeLocation(store),
    notifications: createFakeNotifications(store, device),
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    widget: {
      setWidgetTimeline: async widgetTimeline =>
        store.setState({ widgetTimeline }),
    },
    ...overrides,
  };
  return { platform, openLink };
}

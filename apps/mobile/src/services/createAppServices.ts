import type { Region } from '@taktline/core';
import { createApiClient } from '../api/createApiClient';
import { createQueryClient } from '../api/createQueryClient';
import { createQueryPersistence } from '../api/createQueryPersistence';
import { createTransitApi } from '../api/createTransitApi';
import { getRegionQuery } from '../api/getRegionQuery';
import { createFormatter } from '../i18n/createFormatter';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/resolveLanguage';
import type { PlatformServices } from '../platform/PlatformServices';
import { createAlertNotificationStore } from '../store/alertNotificationStore';
import { createFavoritesStore } from '../store/favoritesStore';
import { createRecentPlacesStore } from '../store/recentPlacesStore';
import { createRoutingOptionsStore } from '../store/routingOptionsStore';
import { createSettingsStore } from '../store/settingsStore';
import { createTrackedJourneyStore } from '../store/trackedJourneyStore';
import { createServerClock } from './createServerClock';
import { createTicketingApi } from './ticketing/createTicketingApi';
import { createTicketingServices } from './ticketing/createTicketingServices';
import { createTicketingStores } from './ticketing/createTicketingStores';

export interface AppConfig {
  apiBaseUrl: string;
  /** The bundled copy of `GET /region`, used until the server answers. */
  region: Region;
}

/** Independent of React, so that headless tasks share it with `App`. */
export function createAppServices(
  platform: PlatformServices,
  config: AppConfig,
) {
  // Ticket states depend on the clock, so it is stored with the tickets.
  const clock = createServerClock(platform.secureStorage, platform.device);
  const stores = {
    ...createTicketingStores(platform),
    alertNotifications: createAlertNotificationStore(platform.storage),
    favorites: createFavoritesStore(platform.storage),
    recentPlaces: createRecentPlacesStore(platform.storage),
    routingOptions: createRoutingOptionsStore(platform.storage),
    settings: createSettingsStore(platform.storage),
    trackedJourney: createTrackedJourneyStore(platform.storage),
  };

  const getLanguage = () =>
    resolveLanguage(
      stores.settings.getState().language,
      platform.device.getLanguageTags(),
    );
  const i18n = createI18n(getLanguage());
  stores.settings.subscribe(() => i18n.changeLanguage(getLanguage()));

  const apiClient = createApiClient({
    baseUrl: config.apiBaseUrl,
    getLanguage,
    onServerTime: clock.recordServerTime,
  });
  const api = {
    ...createTicketingApi(apiClient, stores),
    transit: createTransitApi(apiClient),
  };
  const queryClient = createQueryClient(platform.connectivity);
  const queryPersistence = createQueryPersistence(
    queryClient,
    platform.storage,
  );
  const getRegion = () =>
    queryClient.getQueryData(getRegionQuery(api.transit).queryKey) ??
    config.region;

  return {
    api,
    clock,
    config,
    i18n,
    platform,
    queryClient,
    queryPersistence,
    stores,
    ticketing: createTicketingServices({ api, clock, stores }),
    getFormatter: () => createFormatter(i18n.t, getLanguage(), getRegion()),
    /** Await it before reading a store. It never rejects, and a later call repeats failed reads. */
    async hydrateStores() {
      await Promise.all(
        [clock, queryPersistence, ...Object.values(stores)].map(store =>
          store.hydrate(),
        ),
      );
    },
  };
}

export type AppServices = ReturnType<typeof createAppServices>;

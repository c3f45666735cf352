import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { getRegionQuery } from '../api/getRegionQuery';
import { UiProviders } from '../components/common/UiProviders';
import { AppServicesContext } from '../hooks/useAppServices';
import type { AppServices } from './createAppServices';
import { useStoreHydration } from './useStoreHydration';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

function ConnectedUiProviders({ services, children }: AppProvidersProps) {
  const { api, config, i18n, platform, stores } = services;
  const { data: region = config.region } = useQuery(
    getRegionQuery(api.transit),
  );
  const themeSetting = useStore(stores.settings, settings => settings.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <UiProviders
      platform={platform}
      region={region}
      i18n={i18n}
      themeName={themeSetting === 'system' ? systemThemeName : themeSetting}
    >
      {children}
    </UiProviders>
  );
}

/** Renders `children` once the stores are read. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const isHydrated = useStoreHydration(services);
  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {isHydrated && (
          <ConnectedUiProviders services={services}>
            {children}
          </ConnectedUiProviders>
        )}
      </QueryClientProvider>
    </AppServicesContext>
  );
}

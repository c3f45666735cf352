import type { Region } from '@taktline/core';
import type { i18n as I18n } from 'i18next';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RegionContext } from '../../hooks/useRegion';
import type { PlatformServices } from '../../platform/PlatformServices';
import { PlatformContext } from '../../platform/usePlatform';
import { ThemeContext, THEMES, type ThemeName } from '../../theme';
import { ToastHost } from '../modals';

interface UiProvidersProps {
  platform: PlatformServices;
  region: Region;
  i18n: I18n;
  themeName: ThemeName;
  children: ReactNode;
}

/** The contexts that a view may use. None of them reaches a store or a query. */
export function UiProviders({
  platform,
  region,
  i18n,
  themeName,
  children,
}: UiProvidersProps) {
  return (
    <PlatformContext value={platform}>
      <RegionContext value={region}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={THEMES[themeName]}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <StatusBar
                  barStyle={
                    themeName === 'dark' ? 'light-content' : 'dark-content'
                  }
                />
                {children}
                <ToastHost />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeContext>
        </I18nextProvider>
      </RegionContext>
    </PlatformContext>
  );
}

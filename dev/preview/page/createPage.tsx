import type { Region } from '@taktline/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { THEMES, type ColorName } from '../../../apps/mobile/src/theme/tokens';
import type { PhoneStore } from '../../fakes/app/phoneStore';
import { PreviewContext } from './PreviewContext';
import { PreviewPage } from './PreviewPage';
import './page.css';
import './panel.css';

function defineColorVariables(): void {
  for (const name of Object.keys(THEMES.light.colors) as ColorName[]) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${THEMES.light.colors[name]}, ${THEMES.dark.colors[name]})`,
    );
  }
}

export function createPage(region: Region, store: PhoneStore) {
  defineColorVariables();
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false } },
  });
  return (
    <QueryClientProvider client={queryClient}>
      <PreviewContext value={{ region, store }}>
        <PreviewPage />
      </PreviewContext>
    </QueryClientProvider>
  );
}

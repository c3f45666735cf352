import type { Region } from '@taktline/core';
import { App } from '../../../apps/mobile/App';
import { findWidgetEntry } from '../../../apps/mobile/src/platform/widgetService';
import { runBackgroundFetch } from '../../../apps/mobile/src/runBackgroundFetch';
import { createAppServices } from '../../../apps/mobile/src/services/createAppServices';
import { createFakePlatform } from '../../fakes/app/createFakePlatform';
import type { PhoneStore } from '../../fakes/app/phoneStore';
import { createBrowserServices } from '../platform/createBrowserServices';
import { API_PATH } from '../proxyPaths';
import { emulateAirplaneMode } from './emulateAirplaneMode';
import { emulateClock } from './emulateClock';
import type { PhoneControls } from './PhoneControls';
import { prepareRenderer } from './prepareRenderer';
import { setForeground } from './setForeground';

/**
 * The app's browser entry point. The query parameter `link` is the deep link
 * that launches it, and `framed` adds the phone frame's safe areas.
 */
export async function createPage(region: Region, store: PhoneStore) {
  const query = new URLSearchParams(location.search);
  document.body.classList.toggle('framed', query.has('framed'));
  prepareRenderer(store);
  emulateAirplaneMode(store);
  const synchronizeClock = emulateClock(store);
  await synchronizeClock();

  const { platform, openLink } = createFakePlatform(store, {
    ...createBrowserServices(store),
    initialUrl: query.get('link'),
  });
  const services = createAppServices(platform, {
    apiBaseUrl: location.origin + API_PATH,
    region,
  });
  window.phoneControls = {
    getState: store.getState,
    getWidgetEntry: () =>
      findWidgetEntry(store.getState().widgetTimeline, Date.now()),
    openLink,
    setForeground,
    synchronizeClock,
    runBackgroundFetch: () => runBackgroundFetch(services),
  } satisfies PhoneControls;
  return <App services={services} />;
}

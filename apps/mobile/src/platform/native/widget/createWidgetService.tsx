import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { THEMES } from '../../../theme/tokens';
import type { KeyValueStorage } from '../../deviceServices';
import type { WidgetService } from '../../widgetService';
import NativeWidgetTimeline from '../specs/NativeWidgetTimeline';
import { AndroidTicketWidget } from './AndroidTicketWidget';
import { loadWidgetEntry, saveWidgetTimeline } from './widgetTimelineStorage';

/** Also registers the headless task that draws the Android widget, so call it at start-up. */
export function createWidgetService(storage: KeyValueStorage): WidgetService {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    const entry = await loadWidgetEntry(storage, Date.now());
    renderWidget({
      light: <AndroidTicketWidget entry={entry} theme={THEMES.light} />,
      dark: <AndroidTicketWidget entry={entry} theme={THEMES.dark} />,
    });
  });
  return {
    async setWidgetTimeline(entries) {
      await saveWidgetTimeline(storage, entries);
      NativeWidgetTimeline.setWidgetTimeline(JSON.stringify(entries));
    },
  };
}

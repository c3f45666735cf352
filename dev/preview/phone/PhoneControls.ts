import type { WidgetEntry } from '../../../apps/mobile/src/platform/widgetService';
import type { PhoneState } from '../../fakes/app/phoneStore';

/** The operating system's events for a running app. The preview page and browser tests call it. */
export interface PhoneControls {
  getState(): PhoneState;
  /** The entry that the widget shows at the device time. */
  getWidgetEntry(): WidgetEntry | undefined;
  openLink(url: string): void;
  setForeground(isForeground: boolean): void;
  /** Reads the server's clock, which the device clock follows. */
  synchronizeClock(): Promise<void>;
  runBackgroundFetch(): Promise<void>;
}

declare global {
  interface Window {
    phoneControls?: PhoneControls;
  }
}

import type { PhoneState } from '../../fakes/app/phoneStore';

/** The operating system's events for a running app. The preview page and browser tests call it. */
export interface PhoneControls {
  getState(): PhoneState;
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

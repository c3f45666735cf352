import type { Coordinates, Language, Region } from '@taktline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '../../../apps/mobile/src/platform/deviceServices';
import type { LocalNotification } from '../../../apps/mobile/src/platform/notificationService';
import type { WidgetEntry } from '../../../apps/mobile/src/platform/widgetService';

/** System settings and sensor values. */
interface PhoneSettings {
  /** Null when the phone gets no fix. */
  position: Coordinates | null;
  /** A request turns `undetermined` into `granted`. */
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  isAirplaneMode: boolean;
  /** How far the device clock is ahead of the true time. */
  clockOffsetMinutes: number;
  timeZone: string;
  /** Null follows the browser. Read at launch. */
  language: Language | null;
  /** Null follows the browser. */
  colorScheme: 'light' | 'dark' | null;
  /** Read at launch. */
  fontScale: number;
}

export interface SystemRequest {
  type: 'openUrl' | 'openSettings' | 'shareText';
  value: string;
}

/** The effects of the app's calls to the operating system. */
interface PhoneOutputs {
  /** Delivered and scheduled. */
  notifications: LocalNotification[];
  widgetTimeline: WidgetEntry[];
  systemRequests: SystemRequest[];
  isMaxBrightness: boolean;
  isBackgroundFetchEnabled: boolean;
}

export type PhoneState = PhoneSettings & PhoneOutputs;
export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(region: Region): PhoneStore {
  return createStore<PhoneState>(() => ({
    position: region.center,
    locationPermission: 'granted',
    notificationPermission: 'undetermined',
    isAirplaneMode: false,
    clockOffsetMinutes: 0,
    timeZone: region.timeZone,
    language: null,
    colorScheme: null,
    fontScale: 1,
    notifications: [],
    widgetTimeline: [],
    systemRequests: [],
    isMaxBrightness: false,
    isBackgroundFetchEnabled: false,
  }));
}

export function isDelivered(
  { triggerTimeMs }: LocalNotification,
  deviceTimeMs: number,
): boolean {
  return triggerTimeMs === null || triggerTimeMs <= deviceTimeMs;
}

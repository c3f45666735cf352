import type { Coordinates } from '@taktline/core';

export type Unsubscribe = () => void;
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  /** Never shows a system dialog. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface LocationService extends PermissionService {
  /** Rejects when the permission is missing or the fix times out. */
  getCurrentPosition(): Promise<Coordinates>;
  watchPosition(listener: (position: Coordinates) => void): Unsubscribe;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  /** Resolves to null for a missing key; rejects when the read fails. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceService {
  /** The device clock, which the user can change. */
  getTimeMs(): number;
  getTimeZone(): string;
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[];
}

export interface BrightnessService {
  /** `false` restores the previous brightness. */
  setMaxBrightness(isEnabled: boolean): Promise<void>;
}

export interface LinkService {
  getInitialUrl(): Promise<string | null>;
  /** Reports `taktline://` URLs opened while the app runs, from notifications too. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

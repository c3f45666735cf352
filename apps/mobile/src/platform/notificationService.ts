import type { PermissionService } from './deviceServices';

export interface LocalNotification {
  /** Scheduling an existing id replaces that notification. */
  id: string;
  /** The Android channel; `name` appears in the system settings. */
  channel: { id: 'tickets' | 'journeys' | 'alerts'; name: string };
  title: string;
  body: string;
  /** Deep link opened by a tap. */
  url: string;
  /** Epoch milliseconds on the device clock; null shows it immediately. */
  triggerTimeMs: number | null;
}

export interface NotificationService extends PermissionService {
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
}

import type * as Notifee from '@notifee/react-native';
import type { PermissionService } from '../deviceServices';
import type { NotificationService } from '../notificationService';

export type NotifeeLibrary = Pick<
  typeof Notifee,
  | 'AlarmType'
  | 'AndroidImportance'
  | 'AndroidNotificationSetting'
  | 'TriggerType'
> & {
  default: Pick<
    typeof Notifee.default,
    | 'cancelNotification'
    | 'createChannel'
    | 'createTriggerNotification'
    | 'displayNotification'
    | 'getNotificationSettings'
    | 'getTriggerNotificationIds'
  >;
};

/** notifee throws for a trigger that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** `escapeText` is needed because notifee renders titles and bodies as HTML on Android. */
export function createNotificationService(
  library: NotifeeLibrary,
  permissionService: PermissionService,
  escapeText: (text: string) => string,
): NotificationService {
  const {
    default: notifee,
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    TriggerType,
  } = library;

  // Android drops an exact alarm unless the user allowed exact alarms.
  async function getAlarmType(): Promise<Notifee.AlarmType> {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  }

  return {
    ...permissionService,
    async scheduleNotification({
      id,
      channel,
      title,
      body,
      url,
      triggerTimeMs,
    }) {
      await notifee.createChannel({
        ...channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      const notification = {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: { url },
        android: {
          channelId: channel.id,
          smallIcon: 'ic_logo',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      };
      const alarmManager = { type: await getAlarmType() };
      if (
        triggerTimeMs === null ||
        triggerTimeMs < Date.now() + MIN_TRIGGER_DELAY_MS
      ) {
        await notifee.cancelNotification(id);
        await notifee.displayNotification(notification);
      } else {
        await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp: triggerTimeMs,
          alarmManager,
        });
      }
    },
    cancelNotification: id => notifee.cancelNotification(id),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
  };
}

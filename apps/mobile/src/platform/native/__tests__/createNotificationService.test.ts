import {
  createNotificationService,
  type NotifeeLibrary,
} from '../createNotificationService';

const NOTIFICATION = {
  id: 'reminder',
  channel: { id: 'tickets', name: 'Tickets' },
  title: 'Title',
  body: 'Body',
  url: 'taktline://ticket/1',
} as const;

function createService(canScheduleExactAlarms: boolean) {
  const notifee = {
    cancelNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getNotificationSettings: jest.fn().mockResolvedValue({
      android: { alarm: Number(canScheduleExactAlarms) },
    }),
    getTriggerNotificationIds: jest.fn(),
  } satisfies NotifeeLibrary['default'];
  const enums = {
    AlarmType: {
      SET_AND_ALLOW_WHILE_IDLE: 1,
      SET_EXACT_AND_ALLOW_WHILE_IDLE: 3,
    },
    AndroidImportance: { HIGH: 4 },
    AndroidNotificationSetting: { DISABLED: 0 },
    TriggerType: { TIMESTAMP: 0 },
  } as Omit<NotifeeLibrary, 'default'>;
  const permissionService = {
    getPermission: jest.fn(),
    requestPermission: jest.fn(),
  };
  return {
    notifee,
    service: createNotificationService(
      { ...enums, default: notifee },
      permissionService,
      text => `[${text}]`,
    ),
  };
}

test.each([
  [true, 3],
  [false, 1],
])(
  'with canScheduleExactAlarms=%s the alarm type is %i',
  async (canScheduleExactAlarms, expectedType) => {
    const { notifee, service } = createService(canScheduleExactAlarms);
    const triggerTimeMs = Date.now() + 3_600_000;
    await service.scheduleNotification({ ...NOTIFICATION, triggerTimeMs });
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: '[Title]',
        body: '[Body]',
        data: { url: NOTIFICATION.url },
      }),
      {
        type: 0,
        timestamp: triggerTimeMs,
        alarmManager: { type: expectedType },
      },
    );
  },
);

test.each([null, 0])(
  'triggerTimeMs=%s replaces a scheduled notification with an immediate one',
  async triggerTimeMs => {
    const { notifee, service } = createService(true);
    await service.scheduleNotification({ ...NOTIFICATION, triggerTimeMs });
    expect(notifee.cancelNotification).toHaveBeenCalledWith('reminder');
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  },
);

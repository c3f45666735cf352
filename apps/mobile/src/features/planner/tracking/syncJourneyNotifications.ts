import type { LocalNotification } from '../../../platform/notificationService';
import type { AppServices } from '../../../services/createAppServices';
import type { TrackedJourney } from '../../../store/trackedJourneyStore';
import { getEndpointName } from '../../../utils/journeyEndpoint';
import { listObsoleteNotificationIds } from '../../../utils/listObsoleteNotificationIds';
import { describeLine, joinLabels } from '../../../utils/transitLabels';
import { createJourneyLink } from '../utils/createJourneyLink';
import { describeInterruption, findInterruption } from '../utils/interruption';
import { getJourneyReminders, REMINDER_ID_PREFIX } from './journeyReminders';
import { getJourneySteps } from './journeySteps';
import { describeBoarding, describeStep } from './stepLabels';

type NotificationContent = Omit<LocalNotification, 'channel' | 'url'>;

function scheduleNotification(
  { i18n, platform }: AppServices,
  tracked: TrackedJourney,
  content: NotificationContent,
) {
  return platform.notifications.scheduleNotification({
    ...content,
    channel: { id: 'journeys', name: i18n.t('tracking.channel') },
    url: createJourneyLink(tracked.journey.id, tracked),
  });
}

function createReminderContents(
  { clock, getFormatter, i18n: { t }, platform }: AppServices,
  { journey, to, startedAtMs }: TrackedJourney,
  isPending: (id: string) => boolean,
): NotificationContent[] {
  const formatter = getFormatter();
  const nowMs = clock.getTimeMs();
  const destination = getEndpointName(t, to);
  return getJourneyReminders(getJourneySteps(journey, destination), {
    nowMs,
    startedAtMs,
    isPending,
  }).map(({ id, step, triggerTimeMs }) => ({
    id,
    title: describeStep(t, formatter, step),
    body: step.nextLeg
      ? `${describeLine(t, step.nextLeg)} ${joinLabels(describeBoarding(t, formatter, step), ' · ')}`
      : t('tracking.reminderBody', { destination }),
    triggerTimeMs:
      triggerTimeMs === null
        ? null
        : platform.device.getTimeMs() + triggerTimeMs - nowMs,
  }));
}

async function announceInterruption(
  services: AppServices,
  tracked: TrackedJourney,
) {
  const { t } = services.i18n;
  const interruption = findInterruption(tracked.journey);
  const interruptionKey =
    interruption && `${interruption.reason}:${interruption.leg.tripId}`;
  if (!interruption || interruptionKey === tracked.notifiedInterruptionKey) {
    return;
  }
  await services.stores.trackedJourney.updateState(state => ({
    tracked: state.tracked && {
      ...state.tracked,
      notifiedInterruptionKey: interruptionKey,
    },
  }));
  await scheduleNotification(services, tracked, {
    id: 'journey-interruption',
    title: describeInterruption(t, interruption),
    body: t('tracking.interruptionHint'),
    triggerTimeMs: null,
  });
}

/** Makes the notifications match the tracked journey, or cancels them when there is none. */
export async function syncJourneyNotifications(
  services: AppServices,
  { isNewJourney = false } = {},
) {
  const { notifications } = services.platform;
  const [permission, scheduledIds] = await Promise.all([
    notifications.getPermission(),
    notifications.getScheduledIds(),
  ]);
  // Every call below starts in the tick of this read, so overlapping runs apply in order.
  const tracked =
    permission === 'granted'
      ? services.stores.trackedJourney.getState().tracked
      : null;
  const reminders = tracked
    ? createReminderContents(
        services,
        tracked,
        id => isNewJourney || scheduledIds.includes(id),
      )
    : [];
  const obsoleteIds = listObsoleteNotificationIds(
    scheduledIds,
    REMINDER_ID_PREFIX,
    reminders,
  );
  await Promise.all([
    ...obsoleteIds.map(id => notifications.cancelNotification(id)),
    ...(tracked
      ? [
          ...reminders.map(reminder =>
            scheduleNotification(services, tracked, reminder),
          ),
          announceInterruption(services, tracked),
        ]
      : []),
  ]);
}

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../../components/modals';
import { useAppServices } from '../../../hooks/useAppServices';
import { usePermissionToast } from '../../../hooks/usePermissionToast';
import type { TrackedJourney } from '../../../store/trackedJourneyStore';
import { syncJourneyNotifications } from '../tracking/syncJourneyNotifications';

export function useJourneyTracking() {
  const { t } = useTranslation();
  const showPermissionToast = usePermissionToast();
  const services = useAppServices();
  const { clock, platform, stores } = services;
  const { tracked } = useStore(stores.trackedJourney);

  async function setTracked(nextTracked: TrackedJourney | null) {
    await stores.trackedJourney.updateState(() => ({ tracked: nextTracked }));
    await syncJourneyNotifications(services, { isNewJourney: true });
  }

  return {
    tracked,
    /** Replaces the tracked journey. */
    async trackJourney(
      details: Omit<TrackedJourney, 'notifiedInterruptionKey' | 'startedAtMs'>,
    ) {
      const permission = await platform.notifications.requestPermission();
      await setTracked({
        ...details,
        startedAtMs: clock.getTimeMs(),
        notifiedInterruptionKey: null,
      });
      if (permission === 'granted') {
        showToast(t('tracking.started'));
      } else {
        showPermissionToast(t('tracking.startedWithoutReminders'));
      }
    },
    async stopTracking() {
      await setTracked(null);
      showToast(t('tracking.stopped'), {
        label: t('common.undo'),
        onPress: () => setTracked(tracked),
      });
    },
  };
}

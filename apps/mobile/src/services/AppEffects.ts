import { useAlertNotifications } from '../features/favorites/hooks/useAlertNotifications';
import { useTrackedJourneyRefresh } from '../features/planner/hooks/useTrackedJourneyRefresh';
import { useBackgroundFetch } from './useBackgroundFetch';

/** Runs the features' hooks that work on every screen, after the stores are read. */
export function AppEffects() {
  useAlertNotifications();
  useBackgroundFetch();
  useTrackedJourneyRefresh();
  return null;
}

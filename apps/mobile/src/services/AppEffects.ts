import { useTokenRevocation } from '../features/account/hooks/useTokenRevocation';
import { useAlertNotifications } from '../features/favorites/hooks/useAlertNotifications';
import { useMapFileUpdates } from '../features/map/hooks/useMapFileUpdates';
import { useTrackedJourneyRefresh } from '../features/planner/hooks/useTrackedJourneyRefresh';
import { useTicketSync } from '../features/tickets/hooks/useTicketSync';
import { updateWidget } from '../features/widget/updateWidget';
import { useTicketDataEffect } from '../hooks/useTicketDataEffect';
import { useBackgroundFetch } from './useBackgroundFetch';

/** Runs the features' hooks that work on every screen, after the stores are read. */
export function AppEffects() {
  useAlertNotifications();
  useBackgroundFetch();
  useMapFileUpdates();
  useTicketDataEffect(updateWidget);
  useTicketSync();
  useTokenRevocation();
  useTrackedJourneyRefresh();
  return null;
}

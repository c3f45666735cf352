import { useTrackedJourneyRefresh } from '../features/planner/hooks/useTrackedJourneyRefresh';

/** Runs the features' hooks that work on every screen, after the stores are read. */
export function AppEffects() {
  useTrackedJourneyRefresh();
  return null;
}

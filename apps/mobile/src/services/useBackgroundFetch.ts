import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../hooks/useAppServices';

/** Requests wake-ups only while `runBackgroundFetch` has work to do. */
export function useBackgroundFetch() {
  const { platform, stores } = useAppServices();
  const isNotifying = useStore(
    stores.alertNotifications,
    state => state.isEnabled,
  );
  const isTracking = useStore(
    stores.trackedJourney,
    state => state.tracked !== null,
  );
  const isSignedIn = useStore(stores.session, state => state.token !== null);
  const isEnabled = isNotifying || isTracking || isSignedIn;
  useEffect(() => {
    // iOS rejects while Background App Refresh is off, as in Low Power Mode.
    platform.backgroundFetch.setEnabled(isEnabled).catch(() => null);
  }, [platform, isEnabled]);
}

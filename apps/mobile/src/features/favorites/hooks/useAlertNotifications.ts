import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAlerts } from '../../../hooks/useAlerts';
import { useAppServices } from '../../../hooks/useAppServices';
import { notifyNewAlerts } from '../utils/notifyNewAlerts';

/** Checks each refresh of the alerts while the app is open. */
export function useAlertNotifications() {
  const services = useAppServices();
  const isEnabled = useStore(
    services.stores.alertNotifications,
    state => state.isEnabled,
  );
  const { data: alerts } = useAlerts();

  useEffect(() => {
    if (isEnabled && alerts) {
      void notifyNewAlerts(services, alerts);
    }
  }, [services, isEnabled, alerts]);
}

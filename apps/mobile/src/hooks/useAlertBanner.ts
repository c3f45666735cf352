import { useEffect } from 'react';
import type { AlertBannerProps } from '../components/common/AlertBanner';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAlerts } from './useAlerts';

export function useAlertBanner(alertIds: string[] = []): AlertBannerProps {
  const navigation = useAppNavigation();
  const { data: allAlerts, refetch } = useAlerts();
  const alerts = allAlerts?.filter(alert => alertIds.includes(alert.id)) ?? [];

  // Journeys and departures refresh more often than the alerts, so they can name a new one first.
  const unknownAlertId =
    allAlerts && alertIds.find(id => !alerts.some(alert => alert.id === id));
  useEffect(() => {
    if (unknownAlertId !== undefined) {
      void refetch({ cancelRefetch: false });
    }
  }, [unknownAlertId, refetch]);

  return {
    alerts,
    onPress: () =>
      alerts.length === 1 && alerts[0]
        ? navigation.push('AlertDetail', { alertId: alerts[0].id })
        : navigation.push('Disruptions', { alertIds }),
  };
}

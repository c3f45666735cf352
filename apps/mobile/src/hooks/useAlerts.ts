import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getAlertsQuery } from '../api/getAlertsQuery';
import { useAppServices } from './useAppServices';

/** The query for all current and upcoming alerts. */
export function useAlerts(options?: { refetchOnMount: 'always' }) {
  const { api } = useAppServices();
  const { i18n } = useTranslation();
  return useQuery({
    ...getAlertsQuery(api.transit, i18n.language),
    ...options,
  });
}

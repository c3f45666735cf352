import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTicketLabels } from '../utils/ticketLabels';
import { useFormatter } from './useFormatter';

export function useTicketLabels() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createTicketLabels(t, formatter), [t, formatter]);
}

import type { Journey } from '@taktline/core';
import { useStore } from 'zustand';
import { getJourneyFare } from '../utils/journeyFare';
import { useAppServices } from '../../../hooks/useAppServices';
import { useProducts } from '../../../hooks/useProducts';
import { useRegion } from '../../../hooks/useRegion';

/** Returns the function that gives a journey's price and ticket coverage at the current time. */
export function useJourneyFares() {
  const { clock, stores } = useAppServices();
  const { timeZone } = useRegion();
  const { data: products = [] } = useProducts();
  const storedTickets = useStore(stores.tickets);
  return (journey: Journey) =>
    getJourneyFare(journey, {
      ...storedTickets,
      products,
      timeZone,
      nowMs: clock.getTimeMs(),
    });
}

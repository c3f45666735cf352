import { useStore } from 'zustand';
import { groupTickets } from '../utils/groupTickets';
import { useAppServices } from './useAppServices';
import { useServerTime } from './useServerTime';

/** The stored tickets by state, reevaluated every `intervalMs`. */
export function useTicketGroups(intervalMs?: number) {
  const { clock, stores } = useAppServices();
  const tickets = useStore(stores.tickets, stored => stored.tickets);
  // The last tick can precede the start of a ticket that has just been issued.
  const nowMs = Math.max(useServerTime(intervalMs), clock.getTimeMs());
  const groups = groupTickets(tickets, nowMs);
  const unexpiredTickets = [...groups.valid, ...groups.upcoming];
  return { groups, tickets, unexpiredTickets, nowMs };
}

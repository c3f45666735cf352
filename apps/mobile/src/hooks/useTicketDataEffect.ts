import { useEffect } from 'react';
import type { AppServices } from '../services/createAppServices';
import { useAppServices } from './useAppServices';
import { useFormatter } from './useFormatter';
import { useProducts } from './useProducts';

/**
 * Runs `update` at launch and after each change of the tickets, products, language,
 * clock offset or `triggerKey`. The next change repeats a failed run.
 */
export function useTicketDataEffect(
  update: (services: AppServices) => Promise<void>,
  triggerKey?: string,
) {
  const services = useAppServices();
  const formatter = useFormatter();
  const { data: products } = useProducts();

  useEffect(() => {
    const runUpdate = () => update(services).catch(() => null);
    void runUpdate();
    const subscriptions = [
      services.stores.tickets.subscribe(runUpdate),
      services.clock.subscribeToJumps(runUpdate),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [formatter, products, services, triggerKey, update]);
}

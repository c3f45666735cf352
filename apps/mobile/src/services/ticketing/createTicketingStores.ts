import type { PlatformServices } from '../../platform/PlatformServices';
import { createCartStore } from '../../store/cartStore';
import { createCheckoutStore } from '../../store/checkoutStore';
import { createSessionStore } from '../../store/sessionStore';
import { createTicketStore } from '../../store/ticketStore';

export function createTicketingStores({
  secureStorage,
  storage,
}: Pick<PlatformServices, 'secureStorage' | 'storage'>) {
  return {
    cart: createCartStore(storage),
    checkout: createCheckoutStore(secureStorage),
    session: createSessionStore(secureStorage),
    tickets: createTicketStore(secureStorage),
  };
}

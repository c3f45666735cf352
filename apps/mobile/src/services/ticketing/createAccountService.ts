import type { ProfileUpdate } from '@taktline/core';
import type { OrderTracker } from './createOrderTracker';
import type { TicketingContext } from './TicketingContext';

export function createAccountService(
  { api, stores }: TicketingContext,
  tracker: OrderTracker,
) {
  async function clearAccountData() {
    await Promise.all([
      stores.session.updateState(stores.session.getInitialState),
      stores.tickets.updateState(stores.tickets.getInitialState),
      tracker.clearOrders(),
    ]);
  }

  return {
    /** Keeps the stored tickets, also those of another account whose session has expired. */
    async signIn(email: string, code: string) {
      const session = await api.account.verifySignInCode(email, code);
      if (stores.session.getState().profile?.uid !== session.profile.uid) {
        await tracker.clearOrders();
      }
      await stores.session.updateState(() => session);
    },
    async updateProfile(update: ProfileUpdate) {
      const profile = await api.account.updateProfile(update);
      await stores.session.updateState(() => ({ profile }));
    },
    async syncProfile() {
      const previousProfile = stores.session.getState().profile;
      const profile = await api.account.getProfile();
      // An update that finished meanwhile is newer than this response.
      await stores.session.updateState(state =>
        state.profile === previousProfile ? { profile } : {},
      );
    },
    /** Works offline: the token is then deleted without being revoked. */
    async signOut() {
      api.account.revokeSession().catch(() => null);
      await clearAccountData();
    },
    async deleteAccount() {
      await api.account.deleteProfile();
      await clearAccountData();
    },
  };
}

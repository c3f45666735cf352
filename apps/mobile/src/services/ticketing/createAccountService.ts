import type { ProfileUpdate } from '@taktline/core';
import { getErrorCode } from '../../api/ApiError';
import { removeOrderedUnits } from '../../store/cartLines';
import type { OrderTracker } from './createOrderTracker';
import type { TicketingContext } from './TicketingContext';

export function createAccountService(
  { api, stores }: TicketingContext,
  tracker: OrderTracker,
) {
  async function clearAccountData(unrevokedToken: string | null) {
    // These orders are no longer tracked, so the next checkout would order their units again.
    const capturingOrders = stores.checkout
      .getState()
      .trackedOrders.filter(
        order => order.status === 'pending' && order.paymentInProgress,
      );
    await Promise.all([
      stores.session.updateState(({ unrevokedTokens }) => ({
        token: null,
        profile: null,
        unrevokedTokens: unrevokedTokens.concat(unrevokedToken ?? []),
      })),
      stores.tickets.updateState(stores.tickets.getInitialState),
      stores.cart.updateState(cart => ({
        ...capturingOrders.reduce(removeOrderedUnits, cart),
        voucher: null,
      })),
      tracker.clearOrders(),
    ]);
  }

  async function revokeToken(token: string) {
    await api.account.revokeSession(token).catch(error => {
      if (getErrorCode(error) !== 'unauthorized') {
        throw error;
      }
    });
    await stores.session.updateState(({ unrevokedTokens }) => ({
      unrevokedTokens: unrevokedTokens.filter(other => other !== token),
    }));
  }

  return {
    /** Removes the tickets and orders of any other account. */
    async signIn(email: string, code: string) {
      const session = await api.account.verifySignInCode(email, code);
      const userId = session.profile.uid;
      if (stores.session.getState().profile?.uid !== userId) {
        await tracker.clearOrders();
      }
      await stores.tickets.updateState(stored =>
        stored.userId === userId
          ? {}
          : { ...stores.tickets.getInitialState(), userId },
      );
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
    /** Works offline; `revokeTokens` ends the session on the server. */
    signOut: () => clearAccountData(stores.session.getState().token),
    async revokeTokens() {
      await Promise.all(
        stores.session.getState().unrevokedTokens.map(revokeToken),
      );
    },
    async deleteAccount() {
      await api.account.deleteProfile();
      await clearAccountData(null);
    },
  };
}

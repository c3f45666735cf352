import type { OrderRequest } from '@taktline/core';
import { useState } from 'react';
import { getErrorCode } from '../../../api/ApiError';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { useAppServices } from '../../../hooks/useAppServices';
import { useExclusiveMutation } from '../../../hooks/useExclusiveMutation';
import { useProducts } from '../../../hooks/useProducts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getCartItems } from '../../../store/cartLines';
import type { HolderNameForm } from '../components/HolderNameSheet';
import type { PricedCart } from '../utils/priceCart';

const STALE_TARIFF_ERRORS = ['price_changed', 'product_not_found'];

/** Leads from Pay through sign-in and a missing name to the payment page or the result. */
export function useCheckout(cart: PricedCart | null) {
  const { stores, ticketing } = useAppServices();
  const navigation = useAppNavigation();
  const { refetch: refetchProducts } = useProducts();
  const [isNameRequested, setIsNameRequested] = useState(false);
  const requestSignIn = () =>
    navigation.navigate('SignIn', { resumesCheckout: true });

  const submission = useExclusiveMutation({
    mutationFn: (request: OrderRequest) =>
      ticketing.checkout.submitOrder(request),
    async onError(error) {
      if (STALE_TARIFF_ERRORS.includes(getErrorCode(error))) {
        await refetchProducts();
      }
    },
  });

  function submitOrder({ lines, voucherCode, totalCents }: PricedCart) {
    const request = {
      items: getCartItems(lines.map(({ line }) => line)),
      voucherCode,
      expectedTotalCents: totalCents,
    };
    // These callbacks do not run once the rider has left the cart.
    submission.mutate(request, {
      onSuccess: ({ order, approvalUrl }) =>
        approvalUrl
          ? navigation.navigate('Payment', { orderId: order.id, approvalUrl })
          : navigation.navigate('PurchaseResult', {
              orderId: order.id,
              request,
            }),
      onError: error =>
        getErrorCode(error) === 'unauthorized' && requestSignIn(),
    });
  }

  function startCheckout() {
    const { token, profile } = stores.session.getState();
    if (!token) {
      requestSignIn();
    } else if (!profile?.name) {
      setIsNameRequested(true);
    } else if (cart) {
      submitOrder(cart);
    }
  }

  const nameUpdate = useExclusiveMutation({
    mutationFn: (name: string) => ticketing.account.updateProfile({ name }),
  });
  const nameForm: HolderNameForm = {
    isOpen: isNameRequested,
    isSaving: nameUpdate.isPending,
    errorCode: getQueryErrorCode(nameUpdate),
    onSubmit: name =>
      nameUpdate.mutate(name, {
        onSuccess() {
          setIsNameRequested(false);
          startCheckout();
        },
      }),
    onClose() {
      setIsNameRequested(false);
      nameUpdate.reset();
    },
  };

  return {
    startCheckout,
    nameForm,
    isSubmitting: submission.isPending,
    errorCode: getQueryErrorCode(submission),
    clearError: () => submission.isError && submission.reset(),
  };
}

import { matchPaymentRedirect } from '@taktline/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../../hooks/useAppServices';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import type { ScreenProps } from '../../../navigation/types';
import { PaymentView } from './PaymentScreen.view';

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const { orderId, approvalUrl } = route.params;
  const { checkout, orderTracker } = useAppServices().ticketing;
  const openUrl = useOpenUrl();
  const [hasPageError, setHasPageError] = useState(false);
  const isFinishedRef = useRef(false);
  const isApprovalFinished = useStore(
    orderTracker.progress,
    ({ responses }) => responses[orderId]?.approvalUrl === null,
  );

  // The order stays tracked, so a failed request here only postpones the outcome.
  const checkOrder = () => orderTracker.checkOrder(orderId).catch(() => null);
  const abortPayment = () => checkout.abortPayment(orderId).catch(() => null);

  function openResult({ isAborted }: { isAborted: boolean }) {
    // A web view reports one page several times.
    if (isFinishedRef.current) {
      return;
    }
    isFinishedRef.current = true;
    if (isAborted) {
      void abortPayment();
    }
    navigation.replace('PurchaseResult', { orderId });
  }

  const handleApprovalEnd = useEffectEvent(() =>
    openResult({ isAborted: false }),
  );
  useEffect(() => {
    if (isApprovalFinished) {
      handleApprovalEnd();
    }
  }, [isApprovalFinished]);

  const handleSystemBack = useEffectEvent(
    () => !isFinishedRef.current && abortPayment(),
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => handleSystemBack()),
    [navigation],
  );

  return (
    <PaymentView
      approvalUrl={approvalUrl}
      hasPageError={hasPageError}
      onClose={() => openResult({ isAborted: true })}
      onOpenInBrowser={() => openUrl(approvalUrl)}
      onPageError={() => {
        setHasPageError(true);
        void checkOrder();
      }}
      onReload={() => setHasPageError(false)}
      onUrlChange={url => {
        const redirect = matchPaymentRedirect(url, orderId);
        return redirect
          ? openResult({ isAborted: redirect === 'cancel' })
          : checkOrder();
      }}
    />
  );
}

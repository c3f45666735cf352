export const PAYMENT_REDIRECTS = ['return', 'cancel'] as const;
export type PaymentRedirect = (typeof PAYMENT_REDIRECTS)[number];

/** The server page to which PayPal sends the rider. */
export function getPaymentRedirectPath(
  orderId: string,
  redirect: PaymentRedirect,
): string {
  return `/payments/${orderId}/${redirect}`;
}

/** Returns which of the order's pages `url` is, or null for any other page. */
export function matchPaymentRedirect(
  url: string,
  orderId: string,
): PaymentRedirect | null {
  const urlWithoutQuery = url.replace(/[?#].*/, '');
  return (
    PAYMENT_REDIRECTS.find(redirect =>
      urlWithoutQuery.endsWith(getPaymentRedirectPath(orderId, redirect)),
    ) ?? null
  );
}

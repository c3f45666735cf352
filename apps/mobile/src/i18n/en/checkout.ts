export const checkout = {
  paymentTitle: 'Payment',
  openInBrowser: 'Open in browser',
  pageFailed: 'The payment page did not load',
  pageFailedHint:
    'Check your connection and try again, or open the page in your browser.',
  resultTitle: 'Purchase',
  paid_one: 'Your ticket is ready',
  paid_other: 'Your {{count}} tickets are ready',
  paidHint: 'You paid {{price}}. The receipt comes by email.',
  voucherPaidHint: 'Paid with your voucher. The receipt comes by email.',
  confirming: 'Confirming your payment',
  confirmingHint:
    'This usually takes a few seconds. You do not have a ticket yet.',
  unconfirmed: 'Payment not confirmed yet',
  unconfirmedHint:
    'You do not have a ticket yet. If the payment goes through, it appears in My tickets.',
  unapproved: 'Payment not finished',
  unapprovedHint:
    'PayPal has not reported your approval. You do not have a ticket yet.',
  continuePayment: 'Continue payment',
  failed: 'Payment failed',
  cancelled: 'Payment cancelled',
  reasons: {
    payment_refused: 'PayPal refused the payment. You were not charged.',
    expired:
      'The payment was not completed within 30 minutes. You were not charged.',
    amount_mismatch:
      'PayPal charged a wrong amount, which is refunded in full.',
    confirmed_too_late:
      'PayPal confirmed the payment too late for your trip, so it is refunded in full.',
    aborted: 'You were not charged.',
    replaced: 'A newer purchase replaced this one. You were not charged.',
    superseded:
      'You bought again while this payment was open, so any charge for it is refunded in full.',
  },
  cartKept: 'Your cart is kept.',
  backToCart: 'Back to cart',
  cartRemainder_one: '{{count}} ticket in your cart is not paid yet',
  cartRemainder_other: '{{count}} tickets in your cart are not paid yet',
  supersede: 'Buy anyway',
  supersedeQuestion: 'Pay a second time?',
  supersedeHint:
    'PayPal is still processing your first payment. If it goes through as well, it is refunded automatically.',
  enableReminder: 'Remind me before it ends',
  enableNotice: 'Notify me when it is confirmed',
  lateConfirmation: 'Payment confirmed',
  refundNotice: '{{price}} goes back to your PayPal account',
};

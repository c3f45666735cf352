import type { Language } from '@taktline/core';
import { LOCALES } from '../locales';
import { createPayPalMoney } from './money';

const MAX_TEXT_LENGTH = 127;

export interface PaymentRequest {
  orderId: string;
  items: { name: string; quantity: number; unitPriceCents: number }[];
  subtotalCents: number;
  discountCents: number;
  currency: string;
  brandName: string;
  language: Language;
  returnUrl: string;
  cancelUrl: string;
}

function truncateText(text: string): string {
  return [...text].slice(0, MAX_TEXT_LENGTH).join('');
}

/** The body of Orders v2 "create order". Prices include tax. */
export function createOrderRequestBody(payment: PaymentRequest) {
  const createMoney = (cents: number) =>
    createPayPalMoney(cents, payment.currency);
  return {
    intent: 'CAPTURE',
    purchase_units: [
      {
        // PayPal refuses a second capture with the same invoice id.
        invoice_id: payment.orderId,
        custom_id: payment.orderId,
        amount: {
          ...createMoney(payment.subtotalCents - payment.discountCents),
          breakdown: {
            item_total: createMoney(payment.subtotalCents),
            discount: createMoney(payment.discountCents),
          },
        },
        items: payment.items.map(item => ({
          name: truncateText(item.name),
          quantity: String(item.quantity),
          unit_amount: createMoney(item.unitPriceCents),
        })),
      },
    ],
    payment_source: {
      paypal: {
        experience_context: {
          brand_name: truncateText(payment.brandName),
          locale: LOCALES[payment.language],
          return_url: payment.returnUrl,
          cancel_url: payment.cancelUrl,
          user_action: 'PAY_NOW',
          shipping_preference: 'NO_SHIPPING',
          payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
        },
      },
    },
  };
}

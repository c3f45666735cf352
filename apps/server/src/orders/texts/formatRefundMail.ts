import type { OrderRow } from '../../database/models/orderModel';
import type { RefundRow } from '../../database/models/refundModel';
import type { MailContent } from '../../mail/createMailer';
import { createTimeFormat, formatMoney } from './textFormats';

const EXPLANATIONS = {
  en: {
    rider_request: 'You returned a ticket. It is no longer valid.',
    operator_request:
      'Customer service has refunded your order. Its tickets are no longer valid.',
    payment_reversed:
      'PayPal has reported a refund. If the whole payment went back, its tickets are no longer valid.',
    superseded:
      'This payment was confirmed after you had started a new purchase, so no ticket was issued for it.',
    amount_mismatch:
      'The amount charged did not match your order, so no ticket was issued.',
    confirmed_too_late:
      'Your payment was confirmed too late for your trip, so no ticket was issued.',
  },
  de: {
    rider_request:
      'Sie haben ein Ticket zurückgegeben. Es ist nicht mehr gültig.',
    operator_request:
      'Der Kundenservice hat Ihre Bestellung erstattet. Die Tickets sind nicht mehr gültig.',
    payment_reversed:
      'PayPal hat eine Rückzahlung gemeldet. Ging die ganze Zahlung zurück, sind die Tickets nicht mehr gültig.',
    superseded:
      'Diese Zahlung wurde erst bestätigt, nachdem Sie einen neuen Kauf begonnen hatten. Deshalb wurde dafür kein Ticket ausgestellt.',
    amount_mismatch:
      'Der abgebuchte Betrag passte nicht zu Ihrer Bestellung. Deshalb wurde kein Ticket ausgestellt.',
    confirmed_too_late:
      'Ihre Zahlung wurde für Ihre Fahrt zu spät bestätigt. Deshalb wurde kein Ticket ausgestellt.',
  },
};

export function formatRefundMail(
  { id, createdAt, language, timeZone }: OrderRow,
  refund: RefundRow,
): MailContent {
  const amount = formatMoney(refund.amountCents, refund.currency, language);
  const orderTime = createTimeFormat(timeZone, language).format(createdAt);
  const explanation = EXPLANATIONS[language][refund.reason];
  const mails = {
    en: {
      subject: `Your Taktline refund of ${amount}`,
      text:
        `${explanation}\n\n` +
        `${amount} is on its way back to you through PayPal. This can take a few days.\n\n` +
        `Order ${id} of ${orderTime}\n`,
    },
    de: {
      subject: `Ihre Taktline-Erstattung über ${amount}`,
      text:
        `${explanation}\n\n` +
        `Sie erhalten ${amount} über PayPal zurück. Das kann einige Tage dauern.\n\n` +
        `Bestellung ${id} vom ${orderTime}\n`,
    },
  };
  return mails[language];
}

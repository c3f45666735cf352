import type { OrderRow } from '../../database/models/orderModel';
import type { TicketRow } from '../../database/models/ticketModel';
import { LOCALES } from '../../locales';
import type { MailContent } from '../../mail/createMailer';
import type { RegionConfig } from '../../region/regionConfigSchema';
import { calculateIncludedTaxCents } from '../../tickets/calculateIncludedTaxCents';
import {
  createTimeFormat,
  formatMoney,
  formatProductTitle,
} from './textFormats';

const TEXTS = {
  en: {
    subject: 'Your Taktline receipt',
    introduction:
      'Thank you for your purchase. Your tickets are in the Taktline app; this receipt is not a ticket.',
    receipt: 'Receipt',
    date: 'Date',
    holder: 'Ticket holder',
    order: 'Order',
    subtotal: 'Subtotal',
    voucher: 'Voucher',
    total: 'Total',
    net: 'Net amount',
    tax: 'Included VAT',
    transaction: 'Paid with PayPal, transaction',
    taxId: 'Tax ID',
  },
  de: {
    subject: 'Ihr Taktline-Beleg',
    introduction:
      'Vielen Dank für Ihren Kauf. Ihre Tickets finden Sie in der Taktline-App; dieser Beleg ist kein Fahrschein.',
    receipt: 'Beleg',
    date: 'Datum',
    holder: 'Ausgestellt auf',
    order: 'Bestellung',
    subtotal: 'Zwischensumme',
    voucher: 'Gutschein',
    total: 'Gesamtbetrag',
    net: 'Nettobetrag',
    tax: 'Enthaltene MwSt.',
    transaction: 'Bezahlt mit PayPal, Transaktion',
    taxId: 'Steuernummer',
  },
};

function joinLines(...lines: (string | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** `tickets` are the order's tickets by unit index. */
export function formatReceiptMail(
  order: OrderRow,
  tickets: TicketRow[],
  { name: regionName, operator }: RegionConfig,
): MailContent {
  const { language, taxRate, totalCents, voucherCode } = order;
  const texts = TEXTS[language];
  const formatCents = (cents: number) =>
    formatMoney(cents, order.currency, language);
  const formatTime = createTimeFormat(order.timeZone, language).format;
  const taxCents = calculateIncludedTaxCents(totalCents, taxRate);
  const taxPercent = taxRate.toLocaleString(LOCALES[language], {
    style: 'percent',
    maximumFractionDigits: 4,
  });

  let unitIndex = 0;
  const itemParagraphs = order.lines.map(line => {
    const { validFrom, validTo } = tickets[unitIndex];
    unitIndex += line.quantity;
    return joinLines(
      formatProductTitle(line, language),
      `${formatTime(validFrom)} – ${formatTime(validTo)}`,
      `${line.quantity} × ${formatCents(line.unitPriceCents)} = ${formatCents(line.quantity * line.unitPriceCents)}`,
    );
  });
  const paragraphs = [
    texts.introduction,
    joinLines(
      `${texts.receipt}: ${order.receiptNumber}`,
      `${texts.date}: ${formatTime(tickets[0].issuedAt)}`,
      `${texts.holder}: ${tickets[0].holderName}`,
      `${texts.order}: ${order.id}`,
    ),
    ...itemParagraphs,
    joinLines(
      voucherCode && `${texts.subtotal}: ${formatCents(order.subtotalCents)}`,
      voucherCode &&
        `${texts.voucher} ${voucherCode}: −${formatCents(order.discountCents)}`,
      `${texts.total}: ${formatCents(totalCents)}`,
      `${texts.net}: ${formatCents(totalCents - taxCents)}`,
      `${texts.tax} (${taxPercent}): ${formatCents(taxCents)}`,
      order.captureId && `${texts.transaction} ${order.captureId}`,
    ),
    joinLines(
      operator?.name ?? regionName,
      operator?.address,
      operator?.taxId && `${texts.taxId}: ${operator.taxId}`,
      operator?.email,
      operator?.phone,
    ),
  ];
  return {
    subject: `${texts.subject} ${order.receiptNumber}`,
    text: `${paragraphs.join('\n\n')}\n`,
  };
}

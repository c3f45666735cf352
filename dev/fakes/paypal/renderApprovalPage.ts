import escapeHtml from 'escape-html';
import { parseMoneyCents, type LedgerOrder } from './ledger';

const STYLES = `
  :root { color-scheme: light; font: 1rem/1.4 system-ui, sans-serif; color: #1c1c1e; background: #f2f3f5 }
  body { margin: 0 }
  header { padding: .75rem 1rem; background: #fff3c4; color: #5c4400; font-size: .875rem; text-align: center }
  main { max-width: 26rem; margin: 0 auto; padding: 1.25rem 1rem }
  h1 { margin: 0 0 1rem; font-size: 1.25rem }
  table { width: 100%; padding: .5rem 1rem; border-radius: 1rem; border-spacing: 0; background: #fff }
  th, td { padding: .5rem 0; font-weight: inherit; text-align: left; vertical-align: top }
  td { padding-left: 1rem; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
  tfoot { font-weight: 700 }
  tfoot tr > * { border-top: 1px solid #dcdfe4 }
  form { display: grid; gap: .5rem; margin-top: 1.25rem }
  button { min-height: 3rem; border: 1px solid #c4c9d2; border-radius: .75rem; background: #fff;
           color: inherit; font: inherit; font-weight: 600; cursor: pointer }
  button:first-child { border-color: #1c1c1e; background: #1c1c1e; color: #fff }
  button:active { opacity: .7 }`;

/** Self-contained, and its form posts to its own URL, so it also works behind the preview's proxy. */
export function renderApprovalPage(order: LedgerOrder): string {
  const [{ amount, items }] = order.request.purchase_units;
  const experience = order.request.payment_source.paypal.experience_context;
  const moneyFormat = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: order.currency,
  });
  const renderRow = (label: string, cents: number) =>
    `<tr><th scope="row">${escapeHtml(label)}</th><td>${moneyFormat.format(cents / 100)}</td></tr>`;
  const itemRows = items.map(item =>
    renderRow(
      `${item.quantity} × ${item.name}`,
      Number(item.quantity) * parseMoneyCents(item.unit_amount),
    ),
  );
  const discountCents = parseMoneyCents(amount.breakdown.discount);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test payment</title>
<style>${STYLES}</style>
<header><strong>Test payment.</strong> This is not PayPal, and no money moves.</header>
<main>
  <h1>Pay ${escapeHtml(experience.brand_name)}</h1>
  <table>
    <tbody>${itemRows.join('')}${discountCents > 0 ? renderRow('Voucher', -discountCents) : ''}</tbody>
    <tfoot>${renderRow('Total', order.amountCents)}</tfoot>
  </table>
  <form method="post">
    <button name="outcome" value="paid">Pay</button>
    <button name="outcome" value="refused">Refuse payment</button>
    <button name="outcome" value="pending">Leave pending</button>
    <button name="outcome" value="cancelled">Cancel</button>
  </form>
</main>
</html>
`;
}

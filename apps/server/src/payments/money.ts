/** PayPal accepts only whole amounts in these. */
const ZERO_DECIMAL_CURRENCIES = ['HUF', 'JPY', 'TWD'];

export function hasCentAmounts(currency: string): boolean {
  return !ZERO_DECIMAL_CURRENCIES.includes(currency);
}

/** `282` gives `"2.82"`. */
export function formatDecimalAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

export function parseDecimalAmount(amount: string): number {
  return Math.round(Number(amount) * 100);
}

export function createPayPalMoney(cents: number, currency: string) {
  return { currency_code: currency, value: formatDecimalAmount(cents) };
}

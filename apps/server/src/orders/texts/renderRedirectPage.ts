import type { Language, Order } from '@taktline/core';

const TEXTS = {
  en: {
    paid: ['Payment complete', 'Your tickets are in the app.'],
    pending: ['Payment not confirmed yet', 'The app will show you the result.'],
    failed: [
      'Payment not completed',
      'The app shows why and has kept your cart.',
    ],
    cancelled: ['Payment cancelled', 'The app has kept your cart.'],
    action: 'Back to Taktline',
  },
  de: {
    paid: ['Zahlung abgeschlossen', 'Ihre Tickets finden Sie in der App.'],
    pending: [
      'Zahlung noch nicht bestätigt',
      'Die App zeigt Ihnen das Ergebnis.',
    ],
    failed: [
      'Zahlung nicht abgeschlossen',
      'Die App nennt den Grund. Ihr Warenkorb bleibt erhalten.',
    ],
    cancelled: ['Zahlung abgebrochen', 'Ihr Warenkorb bleibt erhalten.'],
    action: 'Zurück zu Taktline',
  },
};

/** Seen by a rider who pays in the browser. It holds fixed texts only. */
export function renderRedirectPage(
  status: Order['status'],
  language: Language,
): string {
  const [heading, message] = TEXTS[language][status];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
<style>
  :root { color-scheme: light dark; font: 1rem/1.5 system-ui, sans-serif }
  main { max-width: 22rem; margin: 25vh auto 0; padding: 0 1rem; text-align: center }
  h1 { margin: 0; font-size: 1.375rem }
  a { display: block; margin-top: 2rem; padding: .875rem; border-radius: 1rem;
      background: #1344ff; color: #fff; font-weight: 600; text-decoration: none }
</style>
<main>
  <h1>${heading}</h1>
  <p>${message}</p>
  <a href="taktline://">${TEXTS[language].action}</a>
</main>
</html>
`;
}

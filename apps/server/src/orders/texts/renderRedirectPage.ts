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
  body { margin: 20vh 1rem 1rem; background: #f1f3f5; color: #1a1a1a }
  main { max-width: 22rem; margin: auto; padding: 1.5rem; border-radius: 1.5rem;
         background: #fff; text-align: center; overflow-wrap: break-word }
  header { color: #1344ff; font-weight: 700 }
  h1 { margin: 1rem 0 .5rem; font-size: 1.375rem; line-height: 1.3 }
  p { margin: 0; color: #5f6673 }
  a { display: block; margin-top: 1.5rem; padding: .875rem; border-radius: 1rem;
      background: #1344ff; color: #fff; font-weight: 600; text-decoration: none }
  @media (prefers-color-scheme: dark) {
    body { background: #0e1014; color: #f3f4f6 }
    main { background: #1a1d23 }
    header { color: #93abff }
    p { color: #a3aab8 }
  }
</style>
<main>
  <header>Taktline</header>
  <h1>${heading}</h1>
  <p>${message}</p>
  <a href="taktline://">${TEXTS[language].action}</a>
</main>
</html>
`;
}

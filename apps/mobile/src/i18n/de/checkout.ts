export const checkout = {
  paymentTitle: 'Zahlung',
  openInBrowser: 'Im Browser öffnen',
  pageFailed: 'Die Zahlungsseite wurde nicht geladen',
  pageFailedHint:
    'Prüfen Sie Ihre Internetverbindung und versuchen Sie es erneut, oder öffnen Sie die Seite im Browser.',
  resultTitle: 'Kauf',
  paid_one: 'Ihr Ticket ist da',
  paid_other: 'Ihre {{count}} Tickets sind da',
  paidHint: 'Sie haben {{price}} bezahlt. Der Beleg kommt per E-Mail.',
  voucherPaidHint: 'Mit Ihrem Gutschein bezahlt. Der Beleg kommt per E-Mail.',
  confirming: 'Ihre Zahlung wird geprüft',
  confirmingHint:
    'Das dauert meist wenige Sekunden. Sie haben noch kein Ticket.',
  unconfirmed: 'Zahlung noch nicht bestätigt',
  unconfirmedHint:
    'Sie haben noch kein Ticket. Geht die Zahlung durch, erscheint es unter „Meine Tickets“.',
  unapproved: 'Zahlung noch offen',
  unapprovedHint:
    'PayPal hat Ihre Freigabe nicht gemeldet. Sie haben noch kein Ticket.',
  continuePayment: 'Zahlung fortsetzen',
  failed: 'Zahlung nicht erfolgt',
  cancelled: 'Zahlung abgebrochen',
  reasons: {
    payment_refused:
      'PayPal hat die Zahlung abgelehnt. Es wurde nichts abgebucht.',
    expired:
      'Die Zahlung wurde nicht innerhalb von 30 Minuten abgeschlossen. Es wurde nichts abgebucht.',
    amount_mismatch:
      'PayPal hat einen falschen Betrag abgebucht. Er wird vollständig erstattet.',
    confirmed_too_late:
      'PayPal hat die Zahlung zu spät für Ihre Fahrt bestätigt. Sie wird vollständig erstattet.',
    aborted: 'Es wurde nichts abgebucht.',
    replaced: 'Ein neuerer Kauf hat diesen ersetzt. Es wurde nichts abgebucht.',
    superseded:
      'Sie haben erneut gekauft, während diese Zahlung offen war. Eine Abbuchung wird vollständig erstattet.',
  },
  cartKept: 'Ihr Warenkorb bleibt erhalten.',
  backToCart: 'Zurück zum Warenkorb',
  cartRemainder_one: '{{count}} Ticket im Warenkorb ist noch nicht bezahlt',
  cartRemainder_other: '{{count}} Tickets im Warenkorb sind noch nicht bezahlt',
  supersede: 'Trotzdem kaufen',
  supersedeQuestion: 'Ein zweites Mal bezahlen?',
  supersedeHint:
    'PayPal bearbeitet Ihre erste Zahlung noch. Geht auch sie durch, wird sie automatisch erstattet.',
  enableReminder: 'Vor Ablauf erinnern',
  enableNotice: 'Bei Bestätigung benachrichtigen',
  lateConfirmation: 'Zahlung bestätigt',
  refundNotice: '{{price}} gehen zurück auf Ihr PayPal-Konto',
};

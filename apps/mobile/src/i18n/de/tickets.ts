export const tickets = {
  title: 'Meine Tickets',
  ticket: 'Ticket',
  states: {
    valid: 'Gültig',
    upcoming: 'Künftig',
    expired: 'Abgelaufen',
  },
  refunded: 'Erstattet',
  periods: {
    valid: 'Gültig bis {{time}}',
    upcoming: 'Gültig ab {{time}}',
    expired: 'Endete {{time}}',
  },
  empty: {
    valid: 'Kein gültiges Ticket',
    upcoming: 'Keine künftigen Tickets',
    expired: 'Keine abgelaufenen Tickets',
  },
  emptyHints: {
    valid:
      'Kaufen Sie eines vor dem Einstieg. Es funktioniert dann auch offline.',
    upcoming:
      'Tagestickets und Zeitkarten können Sie bis zu 30 Tage im Voraus kaufen.',
    expired: 'Tickets erscheinen hier, sobald sie enden.',
  },
  restore: 'Anmelden und Ihre Tickets laden',
  sessionExpired: 'Erneut anmelden, um Tickets zu aktualisieren',
  syncFailed: 'Ihre Tickets konnten nicht aktualisiert werden',
  storedHint: 'Die Tickets auf diesem Telefon gelten weiter.',
  notValidYet: 'Noch nicht gültig',
  timeLeft: 'noch {{duration}}',
  age: 'Vor {{seconds}} s gekauft',
  securityHint: 'Reagiert auf Berührung',
  barcode: 'Ticket-Barcode',
  enlargeHint: 'Zeigt den Barcode bildschirmfüllend',
  closeBarcode: 'Vollbild-Barcode schließen',
  tapToClose: 'Zum Schließen tippen',
  page: '{{number}} von {{total}} · {{passenger}}',
  previous: 'Vorheriges Ticket',
  next: 'Nächstes Ticket',
  oneDirection: '{{name}}, eine Richtung',
  passengers: {
    adult: '1 Erwachsene/r',
    child: '1 Kind',
  },
  price: 'Preis',
  stored: 'Gespeichert. Funktioniert auch offline.',
  clockWarning: 'Die Uhr dieses Telefons scheint falsch zu gehen',
  clockWarningHint:
    'Stellen Sie sie auf automatisch oder gehen Sie online. Der Barcode gilt weiter.',
  missing: 'Dieses Ticket ist nicht auf diesem Telefon',
  missingHint: 'Melden Sie sich mit dem Konto an, mit dem es gekauft wurde.',
  refund: 'Ticket erstatten',
  refundQuestion: 'Dieses Ticket erstatten?',
  refundHint:
    'Sie erhalten {{price}} über PayPal zurück, und das Ticket wird ungültig. Ein mit Gutschein bezahlter Anteil verfällt.',
  voucherRefundHint:
    'Dieses Ticket wurde ganz mit einem Gutschein bezahlt. Sie erhalten weder Geld noch den Gutschein zurück, und das Ticket wird ungültig.',
  keepTicket: 'Ticket behalten',
  reminder: 'Ihr Ticket endet {{time}}',
  crashTitle: 'Etwas ist schiefgelaufen',
  crashHint: 'Ihre Tickets, Ihr Warenkorb und Ihre Favoriten sind sicher.',
};

export const account = {
  title: 'Konto',
  signIn: 'Anmelden',
  signInOrRegister: 'Anmelden oder registrieren',
  guestTitle: 'Ihre Tickets auf jedem Telefon',
  guestHint:
    'Ein Konto brauchen Sie nur für den Ticketkauf. Eine E-Mail-Adresse genügt.',
  expiredTitle: 'Bitte melden Sie sich erneut an',
  emailIntro:
    'Wir senden Ihnen einen 6-stelligen Code. Wenn Sie neu sind, entsteht dabei Ihr Konto.',
  email: 'E-Mail-Adresse',
  sendCode: 'Code senden',
  codeTitle: 'Sehen Sie in Ihr Postfach',
  codeIntro:
    'Wir haben einen Code an {{email}} gesendet. Er gilt {{minutes}} Minuten.',
  code: '6-stelliger Code',
  resendCode: 'Neuen Code senden',
  codeResent: 'Ein neuer Code ist unterwegs',
  changeEmail: 'Andere Adresse verwenden',
  switchWarning:
    'Die Tickets eines anderen Kontos werden von diesem Telefon entfernt',
  switchWarningHint: 'Nach einer Anmeldung als {{email}} sind sie wieder da.',
  profileTitle: 'Profil',
  profile: 'Name und Geburtstag',
  nameMissing: 'Noch kein Name',
  name: 'Vor- und Nachname',
  nameHint: 'Steht auf neuen Tickets. Schreiben Sie ihn wie im Ausweis.',
  nameInvalid: 'Geben Sie {{min}} bis {{max}} Zeichen ein.',
  birthDate: 'Geburtsdatum (optional)',
  birthDateHint: 'Tag, Monat, Jahr: 31.12.1990',
  birthDateInvalid: 'Geben Sie ein vergangenes Datum ein: 31.12.1990',
  saved: 'Gespeichert',
  discardQuestion: 'Änderungen verwerfen?',
  discardHint: 'Ihre Eingaben sind noch nicht gespeichert.',
  discard: 'Verwerfen',
  keepEditing: 'Weiter bearbeiten',
  signOut: 'Abmelden',
  signOutQuestion: 'Abmelden?',
  signOutHint:
    'Ihre Tickets werden von diesem Telefon und aus dem Widget entfernt. Nach der nächsten Anmeldung sind sie wieder da; dafür brauchen Sie Internet.',
  delete: 'Konto löschen',
  deleteQuestion: 'Konto löschen?',
  deleteHint:
    'Ihr Profil, Ihre E-Mail-Adresse und Ihre Tickets werden endgültig entfernt. Kaufbelege bleiben wie gesetzlich vorgeschrieben gespeichert.',
  unexpiredTickets_one:
    'Sie haben {{count}} Ticket, das noch nicht abgelaufen ist.',
  unexpiredTickets_other:
    'Sie haben {{count}} Tickets, die noch nicht abgelaufen sind.',
  orders: 'Meine Käufe',
  noOrders: 'Noch keine Käufe',
  noOrdersHint: 'Ihre Käufe erscheinen hier.',
  olderOrders: 'Ältere Käufe anzeigen',
  orderStatuses: {
    pending: 'Offen',
    paid: 'Bezahlt',
    failed: 'Fehlgeschlagen',
    cancelled: 'Abgebrochen',
  },
  receipt: 'Beleg {{number}}',
  refundStatuses: {
    pending: '{{price}} werden erstattet',
    completed: '{{price}} erstattet',
  },
};

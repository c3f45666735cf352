export const shop = {
  network: 'Netz',
  allZones: 'Alle',
  kinds: {
    single: 'Einzeltickets',
    day: 'Tagestickets',
    time: 'Zeitkarten',
  },
  terms: {
    single: '{{minutes}} Minuten, eine Richtung',
    day: 'Bis 03:00 Uhr am Folgetag',
    time: 'Beliebige Richtung',
  },
  dayEndsSoon: 'Nur noch {{duration}}, bis 03:00 Uhr',
  selectNextServiceDay: 'Stattdessen für den kommenden Tag kaufen',
  regularPrice: 'statt {{price}}',
  spokenDiscount: '{{percent}} Prozent günstiger',
  offlineHint:
    'Zum Kaufen brauchen Sie eine Internetverbindung. Ihre Tickets und Ihr Warenkorb bleiben auf diesem Telefon.',
  noTariff: 'Keine Tickets im Verkauf',
  noTariffHint:
    'Dieser Verbund verkauft keine Tickets in der App. Bitte kaufen Sie an der Haltestelle oder im Fahrzeug.',
  noMatch: 'Keine Tickets für diese Auswahl',
  noMatchHint: 'Wählen Sie mehr Zonen oder einen anderen Fahrgast.',
  zonesHint:
    'Unsicher, welches Ticket passt? Suchen Sie Ihre Verbindung unter „Planen“ und kaufen Sie es dort.',
  forJourney: 'Für Ihre Verbindung',
  unknownZones:
    'Die Zonen dieser Verbindung sind nicht bekannt. Ein Ticket für das Gesamtnetz gilt immer.',
  start: 'Beginn',
  now: 'Jetzt',
  later: 'Datum wählen',
  startDate: 'Startdatum',
  startTime: 'Startzeit',
  quantity: 'Anzahl',
  validityFromNow: 'Gültig ab Kauf bis {{end}}',
  validity: 'Gültig von {{start}} bis {{end}}',
  endsBeforeArrival: 'Dieses Ticket würde vor Ihrer Ankunft enden',
  startsAfterBoarding: 'Dieses Ticket würde erst nach dem Einstieg beginnen',
  journeyPeriod: 'Sie fahren {{period}}.',
  singleStartsNow: 'Ein Einzelticket gilt sofort ab Kauf.',
  addToCart: 'In den Warenkorb',
  buyNow: 'Jetzt kaufen',
  added: 'Im Warenkorb',
  viewCart: 'Ansehen',
  cartLimit:
    'In den Warenkorb passen höchstens {{quantity}} Stück je Ticket und {{lines}} verschiedene Tickets.',
  deferred: {
    title: 'Für Ihre Fahrt {{time}}',
    hint: 'Kaufen Sie kurz vor dem Einstieg.',
    dismiss: 'Diesen Vorschlag entfernen',
    reminder: 'Zeit, Ihr Ticket zu kaufen',
    saved: 'Für später im Shop vorgemerkt',
  },
  cheapest: {
    passengers: {
      adult: 'Erwachsene',
      child: 'Kinder',
    },
    tripType: 'Fahrt',
    oneWay: 'Einfache Fahrt',
    roundTrip: 'Hin und zurück',
    returnAt: 'Rückfahrt',
    returnDate: 'Datum der Rückfahrt',
    returnTime: 'Uhrzeit der Rückfahrt',
    scopes: {
      outbound: 'Hinfahrt',
      return: 'Rückfahrt',
      both: 'Hin und zurück',
    },
    buyLater: 'Später kaufen',
    deferredHint:
      'Tickets mit „Später kaufen“ gibt es für diese Fahrt noch nicht. Sie zählen zur Summe und werden im Shop vorgemerkt.',
    saving: {
      singles: 'Sie sparen {{price}} gegenüber Einzeltickets',
      regular: 'Sie sparen {{price}} gegenüber dem Normalpreis',
    },
    saveForLater: 'Für später vormerken',
    errors: {
      no_passengers: 'Fügen Sie mindestens einen Fahrgast hinzu.',
      return_too_early: 'Wählen Sie eine Rückfahrt nach Ihrer Ankunft.',
      no_combination:
        'Kein Ticket gilt für die ganze Fahrt. Wählen Sie Ihre Tickets im Shop.',
    },
  },
};

export const planner = {
  from: 'Von',
  to: 'Nach',
  placeholders: { from: 'Start wählen', to: 'Ziel wählen' },
  swap: 'Start und Ziel tauschen',
  equalEndpoints: 'Start und Ziel sind gleich. Ändern Sie eines von beiden.',
  modes: 'Verkehrsmittel',
  lastModeRequired: 'Mindestens ein Verkehrsmittel muss gewählt bleiben.',
  search: 'Suchen',
  time: {
    direction: 'Abfahrt oder Ankunft',
    depart: 'Abfahrt',
    arrive: 'Ankunft',
    button: 'Zeit: {{time}}',
    departureTitle: 'Abfahrt ab',
    arrivalTitle: 'Ankunft bis',
    now: 'Jetzt',
    offset: 'In {{duration}}',
    date: 'Datum',
    time: 'Uhrzeit',
    last: 'Letzte Verbindung',
    lastHint: 'Die späteste, mit der Sie bis 03:00 Uhr nachts ankommen',
    lastTonight: 'Letzte heute Nacht',
    lastOnDay: '{{day}}, letzte',
    fromNow: 'Ab jetzt',
    departAt: '{{day}}, ab {{time}}',
    arriveBy: '{{day}}, Ankunft bis {{time}}',
  },
  options: {
    title: 'Optionen',
    walkSpeed: 'Gehtempo',
    walkSpeeds: { slow: 'Langsam', normal: 'Normal', fast: 'Schnell' },
    walkSummaries: { slow: 'Langsam gehen', fast: 'Schnell gehen' },
    extraTime: 'Mehr Zeit zum Umsteigen',
    noExtraTime: 'Keine',
    extraTimeSummary: '+{{minutes}} Min. zum Umsteigen',
    transfers: 'Umstiege',
    noTransferLimit: 'Egal',
    transferLimit_zero: 'Direkt',
    transferLimit_one: 'Max. {{count}}',
    transferLimit_other: 'Max. {{count}}',
    transferLimitSummary_zero: 'Nur direkt',
    transferLimitSummary_one: 'Höchstens {{count}} Umstieg',
    transferLimitSummary_other: 'Höchstens {{count}} Umstiege',
    stepFree: 'Stufenfrei',
    stepFreeHint:
      'Meidet Treppen sowie Haltestellen und Fahrzeuge ohne Zugang für Rollstühle. Wo das nicht bekannt ist, sagen wir es Ihnen.',
    excludedModes: 'Ohne {{modes}}',
  },
};

export const placeSearch = {
  titles: { from: 'Start', to: 'Ziel', stop: 'Haltestelle' },
  fields: {
    place: 'Haltestelle, Adresse oder Ort',
    stop: 'Name der Haltestelle',
  },
  prompts: {
    from: 'Wo starten Sie?',
    to: 'Wohin möchten Sie?',
    stop: 'Welche Haltestelle?',
  },
  hints: {
    place:
      'Geben Sie mindestens 2 Buchstaben einer Haltestelle, einer Adresse oder eines Ortes ein.',
    stop: 'Geben Sie mindestens 2 Buchstaben des Namens ein.',
  },
  types: { stop: 'Haltestelle', address: 'Adresse', poi: 'Ort' },
  clearText: 'Text löschen',
  noMatch: 'Nichts gefunden für „{{text}}“',
  noMatchHint: 'Prüfen Sie die Schreibweise oder versuchen Sie weniger Wörter.',
  recents: 'Zuletzt',
  clearRecents: 'Leeren',
  recentsCleared: 'Letzte Orte gelöscht',
};

export const results = {
  title: 'Verbindungen',
  spokenRoute: 'Von {{from}} nach {{to}}',
  previousPage: 'Früher',
  nextPage: 'Später',
  empty: 'Keine Verbindung gefunden',
  emptyHint:
    'Versuchen Sie einen anderen Tag oder eine Haltestelle in der Nähe.',
  emptyStepFreeHint:
    'Der Fahrplan kennt mit Ihren Optionen keinen stufenfreien Weg. Versuchen Sie eine andere Haltestelle in der Nähe.',
  emptyWithOptionsHint:
    'Ihre Optionen schließen vielleicht alle Verbindungen aus.',
  resetOptions: 'Optionen zurücksetzen',
  changeSearch: 'Suche ändern',
};

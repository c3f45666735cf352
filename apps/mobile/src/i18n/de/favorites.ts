export const favorites = {
  title: 'Favoriten',
  all: 'Alle',
  showAll: 'Alle Favoriten',
  journeys: {
    title: 'Verbindungen',
    emptyTitle: 'Noch keine Verbindungen',
    emptyHint:
      'Suchen Sie eine Verbindung und tippen Sie auf den Stern, um sie hier zu speichern.',
    emptyAction: 'Fahrt planen',
    duplicate: 'Diese Verbindung ist bereits in Ihren Favoriten.',
    limitReached:
      'Sie können {{limit}} Verbindungen speichern. Löschen Sie zuerst eine.',
  },
  stations: {
    title: 'Haltestellen',
    emptyTitle: 'Noch keine Haltestellen',
    emptyHint:
      'Tippen Sie unter Abfahrten auf den Stern neben einer Haltestelle, um sie hier zu speichern.',
    emptyAction: 'Abfahrten öffnen',
    duplicate: 'Diese Haltestelle ist bereits in Ihren Favoriten.',
    limitReached:
      'Sie können {{limit}} Haltestellen speichern. Löschen Sie zuerst eine.',
  },
  from: 'Start: {{from}}',
  fromTo: '{{from}} nach {{to}}',
  add: 'Zu Favoriten hinzufügen',
  remove: 'Aus Favoriten entfernen',
  added: 'Zu Favoriten hinzugefügt',
  saved: 'In Favoriten gespeichert',
  removed: '{{name}} aus Favoriten entfernt',
  options: 'Optionen für {{name}}',
  rename: 'Umbenennen',
  name: 'Name',
  nameHint: 'Ohne Eingabe gilt der ursprüngliche Name.',
  moveUp: 'Nach oben',
  moveDown: 'Nach unten',
  delete: 'Löschen',
  gestureHint: 'Zum Sortieren am Griff ziehen, zum Löschen nach links wischen.',
  stripHint:
    'Verbindungen und Haltestellen, die Sie mit dem Stern markieren, erscheinen hier.',
  offline: 'Offline',
  showTimes: 'Zeiten anzeigen',
  nextDeparture: 'nächste Abfahrt: {{line}}, {{time}}',
  notify: 'Störungen mitteilen',
  notifyHint: 'Eine Mitteilung für jede neue Störung bei einem Favoriten.',
  channelName: 'Störungen bei Favoriten',
};

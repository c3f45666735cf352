export const departures = {
  searchStop: 'Haltestelle suchen',
  showNearest: 'Nächste Haltestelle anzeigen',
  nearestStops: 'Haltestellen in der Nähe',
  chooseTitle: 'Haltestelle wählen',
  chooseHint:
    'Suchen Sie eine Haltestelle, um die nächsten Abfahrten zu sehen.',
  noStopNearby:
    'In Ihrer Nähe liegt keine Haltestelle. Suchen Sie eine, um ihre Abfahrten zu sehen.',
  emptyTitle: 'Keine Abfahrten in den nächsten 2 Stunden',
  emptyHint:
    'Wählen Sie eine andere Haltestelle oder planen Sie eine spätere Fahrt.',
  nextDeparture: 'Nächste Abfahrt',
  filterByLine: 'Nach Linie filtern',
  allLines: 'Alle Linien',
  closeFilter: 'Linienfilter schließen',
  now: 'jetzt',
  spokenIn: 'in {{duration}}',
  spokenPlanned: 'geplant {{time}}',
  lineTo: '{{line}} nach {{destination}}',
};

export const trip = {
  title: 'Fahrtverlauf',
  earlierStops_one: '{{count}} früheren Halt anzeigen',
  earlierStops_other: '{{count}} frühere Halte anzeigen',
  startsAt: 'Start: {{stop}}',
  nextStop: 'Nächster Halt: {{stop}}',
  arrived: 'Ziel erreicht: {{stop}}',
  nextStopBadge: 'Nächster Halt',
  boardHere: 'Einstieg',
  alightHere: 'Ausstieg',
  skipped: 'Halt entfällt',
  openStopHint: 'Zeigt die Abfahrten dieser Haltestelle',
};

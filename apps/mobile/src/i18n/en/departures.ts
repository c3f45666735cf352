export const departures = {
  searchStop: 'Search for a stop',
  showNearest: 'Show the nearest stop',
  nearestStops: 'Nearest stops',
  chooseTitle: 'Choose a stop',
  chooseHint: 'Search for a stop to see its next departures.',
  noStopNearby:
    'There is no stop near you. Search for one to see its departures.',
  emptyTitle: 'No departures in the next 2 hours',
  emptyHint: 'Try another stop, or plan a journey for later.',
  nextDeparture: 'Next departure',
  filterByLine: 'Filter by line',
  allLines: 'All lines',
  closeFilter: 'Close the line filter',
  now: 'now',
  spokenIn: 'in {{duration}}',
  spokenPlanned: 'planned {{time}}',
  lineTo: '{{line}} to {{destination}}',
};

export const trip = {
  title: 'Trip',
  earlierStops_one: 'Show {{count}} earlier stop',
  earlierStops_other: 'Show {{count}} earlier stops',
  startsAt: 'Starts at {{stop}}',
  nextStop: 'Next stop: {{stop}}',
  arrived: 'Arrived at {{stop}}',
  nextStopBadge: 'Next stop',
  boardHere: 'Get on',
  alightHere: 'Get off',
  skipped: 'Does not stop',
  openStopHint: 'Shows the departures of this stop',
};

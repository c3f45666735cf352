export const tabs = {
  Planner: 'Planen',
  Departures: 'Abfahrten',
  Map: 'Karte',
  Shop: 'Shop',
  Tickets: 'Tickets',
};

export const tabs = {
  Planner: 'Plan',
  Departures: 'Departures',
  Map: 'Map',
  Shop: 'Shop',
  Tickets: 'Tickets',
};
